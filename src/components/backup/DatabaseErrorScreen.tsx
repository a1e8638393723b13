import type { ReactNode } from 'react';

import { CrashScreen } from '@/components/shell/CrashScreen';
import type { Services } from '@/services/services';

type Props = { services: Services; onRetry: () => Promise<void> };

// SKELETON
export function DatabaseErrorScreen({ onRetry }: Props): ReactNode {
  return <CrashScreen error={new Error()} retry={onRetry} />;
}
