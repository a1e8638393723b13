// expo-router's test utilities install Reanimated's mock, under which the bottom sheet cannot render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns without a scroll view's handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
