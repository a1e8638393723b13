// Babel inlines this variable, but precompiled packages such as expo-router read it at run time.
const { env } = process;
env.EXPO_OS = jest.requireActual('react-native').Platform.OS;

// React captures a stack for each element. This restores Node's default depth from Jest's 100.
Error.stackTraceLimit = 10;

// expo-router's test utilities install Reanimated's mock, under which the bottom sheet cannot render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

// Without the native module's initial metrics, `SafeAreaProvider` renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and the bottom sheet warns without a scroll view's handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
