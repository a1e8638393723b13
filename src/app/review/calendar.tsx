import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { ReviewCalendarScreen } from '@/components/review/ReviewCalendarScreen';

export default function ReviewCalendarRoute(): ReactNode {
  return (
    <ProGuard reason="review">
      <ReviewCalendarScreen />
    </ProGuard>
  );
}
