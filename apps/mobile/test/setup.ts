import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Under fake timers this is simulated time, which passes while the in-process server does real I/O.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./support/ModalMock').ModalMock,
}));
jest.mock('expo-video', () => jest.requireActual('./attachments/expoVideoMock'));
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
