import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { ReviewForecastScreen } from '@/components/review/ReviewForecastScreen';

export default function ReviewCalendarScreen(): ReactNode {
  return (
    <ProGuard reason="review">
      <ReviewForecastScreen />
    </ProGuard>
  );
}
