import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPhoneStore } from './phone/phone-store';

export const deviceStorage = createPhoneStore(AsyncStorage);
