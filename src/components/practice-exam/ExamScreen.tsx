import { useState, type ReactNode } from 'react';

import type { CardScope } from '@/db/library/card-scope';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { deferRender } from '@/hooks/runtime/defer-render';
import type { ExamOptions } from '@/lib/practice-exam/exam-options';

import { ExamSession } from './ExamSession';
import { ExamSetup } from './ExamSetup';

type Props = { scope: CardScope };

/** Alternates between the setup form and one exam with the chosen options. */
export function ExamScreen({ scope }: Props): ReactNode {
  const [options, setOptions] = useState<ExamOptions | null>(null);
  const goBack = useGoBack(scope.kind === 'set' ? `/sets/${scope.id}` : '/library');

  if (!options)
    return <ExamSetup scope={scope} onStart={deferRender(setOptions)} onClose={goBack} />;
  return (
    <ExamSession
      scope={scope}
      options={options}
      onRestart={() => setOptions(null)}
      onClose={goBack}
    />
  );
}
