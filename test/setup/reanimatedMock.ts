import { useRef } from 'react';

const { configureReanimatedLogger, isSharedValue, isWorkletFunction, makeMutable } =
  jest.requireActual('react-native-reanimated');

// The mock runs animated styles during render, where strict mode would report each read of a shared value.
configureReanimatedLogger({ strict: false });

// The router's test library installs Reanimated's own mock, which lacks what react-native-sortables needs.
Object.assign(jest.requireMock('react-native-reanimated'), {
  isSharedValue,
  isWorkletFunction,
  makeMutable,
  LayoutAnimationConfig: ({ children }) => children,
  useAnimatedRef: () => useRef(null),
  useReducedMotion: () => false,
  useFrameCallback: () => ({ setActive: () => {} }),
});
