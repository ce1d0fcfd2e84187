import 'expo-router/entry';
// Starts reading the device's storage now, and not at the router's first render.
import '@/features/shell/use-start-up';
