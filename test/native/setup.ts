// Only modules with native code are replaced. Those with a fake here behave as their source does.

jest.mock('expo-audio', () => jest.requireActual('./expoAudio'));
jest.mock('expo-sqlite', () => jest.requireActual('./expoSqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('react-native-fs', () => jest.requireActual('./fileSystem'));
jest.mock('react-native-zip-archive', () => jest.requireActual('./zipArchive'));
jest.mock('react-native-share', () => jest.requireActual('./systemSheets').Share);
jest.mock('@react-native-documents/picker', () => jest.requireActual('./systemSheets').picker);

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
