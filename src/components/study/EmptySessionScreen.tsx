import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import type { CardSet } from '@/db/schema/library';

import { StudyHeader } from './StudyHeader';

type Props = ComponentProps<typeof EmptyState> & { set: CardSet };

export function EmptySessionScreen({ set, ...emptyStateProps }: Props): ReactNode {
  return (
    <Screen header={<StudyHeader set={set} />}>
      <ScrollContent>
        <EmptyState {...emptyStateProps} />
      </ScrollContent>
    </Screen>
  );
}
