jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./ModalMock'));
// jest-expo's mock of the native module lacks Android's `performHapticsAsync`.
jest.mock('expo-haptics');
jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The phone of every test: British English, Celsius and a 24-hour clock, in Rome.
jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'GB', temperatureUnit: 'celsius' }];
  const calendars = [{ timeZone: 'Europe/Rome', uses24hourClock: true }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});

// Reanimated's own mock, which expo-router/testing-library also installs, lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
