// What a phone provides, in memory. Everything above it is the app's own code.

jest.mock('@react-native-async-storage/async-storage', () => require('./fake-phone').asyncStorage);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./fake-phone').appState,
}));
jest.mock('expo-secure-store', () => require('./fake-phone').secureStore);
jest.mock('expo-location', () => require('./fake-phone').location);
jest.mock('expo-keep-awake', () => require('./fake-phone').keepAwake);
jest.mock('expo-file-system', () => require('./fake-phone').fileSystem);
jest.mock('expo-sharing', () => require('./fake-phone').sharing);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Europe/Helsinki' }],
}));

jest.mock('@/backend/http-backend', () => {
  const standIn = new (require('@/backend/stand-in/stand-in-server').StandInServer)();
  const { withOffice } = require('./fake-office');
  return { standIn, createHttpBackend: (options) => withOffice(standIn.connect(options), standIn) };
});
