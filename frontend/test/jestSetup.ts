/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakes/Modal'));
// The package's CommonJS build fails under the NativeWind Babel preset; its source does not.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 20_000 });
