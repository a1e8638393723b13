import type { ReactNode } from 'react';

import { FittedSide } from '@/components/study/card/FittedSide';
import type { Question } from '@/lib/questions/question';

type Props = { question: Question };

/** The images and sounds of an answer whose text is shown elsewhere. */
export function AnswerMedia({ question: { answer, isAnswerInline } }: Props): ReactNode {
  if (isAnswerInline || answer.media.length === 0) return null;
  return <FittedSide side={{ ...answer, text: '', segments: [] }} />;
}
