import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { ReviewSettingsScreen } from '@/components/review/settings/ReviewSettingsScreen';

export default function ReviewSettingsRoute(): ReactNode {
  return (
    <ProGuard reason="review">
      <ReviewSettingsScreen />
    </ProGuard>
  );
}
