const reactNative = jest.requireActual('react-native');

// Babel inlines this variable, but precompiled packages such as expo-router read it at run time.
const { env } = process;
env.EXPO_OS = reactNative.Platform.OS;

// React, worklets and `expect` capture stacks. This restores Node's default depth from Jest's 100.
Error.stackTraceLimit = 10;

// React reads this clock for each component, and the preset's `jest.fn` would record every call.
// React also captures up to 10,000 element stacks per second of this clock, so it stays constant.
performance.now = () => 0;

// Each export is a getter that calls `require`, which Jest resolves again on every render.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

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
jest.spyOn(reactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);
