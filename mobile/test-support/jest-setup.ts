import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The default of one second is too short for a whole route tree on a busy machine.
configure({ asyncUtilTimeout: 5000 });

// The preset ends a native animation on a timer, after which the tab bar sets state outside `act`.
NativeModules.NativeAnimatedModule.startAnimatingNode = () => {};

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
