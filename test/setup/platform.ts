import 'expo-router/testing-library';

import './reanimatedMock';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The router's test library installs Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;
