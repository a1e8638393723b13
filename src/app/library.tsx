import type { ReactNode } from 'react';

import { DeferredRefresh } from '@/components/library/DeferredRefresh';
import { LibraryScreen } from '@/components/library/LibraryScreen';

export default function LibraryRoute(): ReactNode {
  return (
    <DeferredRefresh>
      <LibraryScreen />
    </DeferredRefresh>
  );
}
