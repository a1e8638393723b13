import { notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { expoHaptics } from './expo-haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(async () => {}),
}));

if (Platform.OS === 'android') {
  test('plays an alert as two full vibrations', () => {
    const vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockReturnValue();

    expoHaptics.play('alert');

    expect(vibrateSpy).toHaveBeenCalledWith([0, 300, 150, 300]);
  });
} else {
  test('plays an alert as warning feedback', () => {
    expoHaptics.play('alert');

    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });
}
