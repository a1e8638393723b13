// expo-router's test utilities install Reanimated's mock, under which the bottom sheet cannot render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
