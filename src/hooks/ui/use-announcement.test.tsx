import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './use-announcement';

function renderAnnouncement(subjectId) {
  return renderHook((id) => useAnnouncement('Class', id), { initialProps: subjectId });
}

test('announces an unchanged message again for a new subject', () => {
  renderAnnouncement('card-1').rerender('card-2');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(2);
});

test('announces a message once for the same subject', () => {
  renderAnnouncement('card-1').rerender('card-1');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});
