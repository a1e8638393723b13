import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StudyHeader } from '@/components/study/StudyHeader';
import { isNamedAfterFirstLine, type Part } from '@/lib/memorization/parts';

type Props = ComponentProps<typeof StudyHeader> & { parts: Part[] };

/** A `StudyHeader` that omits a set name that would reveal the words under test. */
export function PassageHeader({ set, parts, ...headerProps }: Props): ReactNode {
  const { t } = useTranslation();
  const isNameHidden = useMemo(() => isNamedAfterFirstLine(set.name, parts), [set.name, parts]);
  const name = isNameHidden ? t('memorize.title') : set.name;
  return <StudyHeader set={{ ...set, name }} {...headerProps} />;
}
