import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StudyHeader } from '@/components/study/StudyHeader';
import { isNamedAfterFirstLine, type Part } from '@/lib/memorization/parts';

type Props = ComponentProps<typeof StudyHeader> & { parts: Part[] };

/** A `StudyHeader` that omits a set name that would reveal the words under test. */
export function PassageHeader({ set, parts, ...headerProps }: Props): ReactNode {
  const { t } = useTranslation();
  const name = isNamedAfterFirstLine(set.name, parts) ? t('memorize.title') : set.name;
  return <StudyHeader set={{ ...set, name }} {...headerProps} />;
}
