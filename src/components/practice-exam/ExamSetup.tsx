import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { FieldError } from '@/components/ui/inputs/FieldError';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { ListSection } from '@/components/ui/lists/ListSection';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { icons } from '@/constants/icons';
import { type CardScope } from '@/db/library/card-scope';
import { countExamCards } from '@/db/practice-exam/exam-cards';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import {
  listQuestionCounts,
  MAX_QUESTION_COUNT,
  TIME_LIMITS_MIN,
  type ExamOptions,
} from '@/lib/practice-exam/exam-options';
import { GENERATED_KINDS, type GeneratedKind } from '@/lib/questions/question';

import { EmptyExamScreen } from './EmptyExamScreen';
import { ScoreHistory } from './ScoreHistory';

const KIND_ICONS = { choice: icons.list, trueFalse: icons.checkCircle, typed: icons.keyboard };

type Props = { scope: CardScope; onStart: (options: ExamOptions) => void; onClose: () => void };

export function ExamSetup({ scope, onStart, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [options, setOptions] = useState(useSetting('practiceExam'));
  const cardCount = useQuery(countExamCards, scope.id, MAX_QUESTION_COUNT + 1);
  if (cardCount === 0) return <EmptyExamScreen scopeName={scope.name} onClose={onClose} />;

  const hasKind = options.kinds.length > 0;
  const questionCounts = listQuestionCounts(cardCount);
  const maxQuestionCount = Math.max(...questionCounts);
  const countOptions = questionCounts.map((value) => ({
    value,
    label:
      value < cardCount
        ? String(value)
        : t('practiceExam.setup.allQuestions', { count: cardCount }),
  }));
  const timeLimitOptions = [null, ...TIME_LIMITS_MIN].map((minutes) => ({
    value: minutes,
    label: minutes
      ? t('practiceExam.setup.minutes', { minutes })
      : t('practiceExam.setup.noTimeLimit'),
  }));

  function setKindEnabled(changedKind: GeneratedKind, isOn: boolean): void {
    const kinds = GENERATED_KINDS.filter((kind) =>
      kind === changedKind ? isOn : options.kinds.includes(kind),
    );
    setOptions({ ...options, kinds });
  }

  function startExam(): void {
    // On a full disk this fails now, instead of after the last question.
    if (updateSettings({ practiceExam: options })) onStart(options);
  }

  return (
    <Screen
      header={
        <SessionHeader title={t('practiceExam.title')} subtitle={scope.name} onClose={onClose} />
      }
      footer={
        <>
          {!hasKind && <FieldError message={t('practiceExam.setup.kindRequired')} />}
          <Button label={t('practiceExam.setup.start')} isDisabled={!hasKind} onPress={startExam} />
        </>
      }
    >
      <ScrollContent>
        <View>
          <SectionCaption title={t('practiceExam.setup.questionCount')} />
          <SegmentedControl
            label={t('practiceExam.setup.questionCount')}
            options={countOptions}
            value={Math.min(options.questionCount, maxQuestionCount)}
            onChange={(questionCount) => setOptions({ ...options, questionCount })}
          />
        </View>
        <ListSection footnote={t('practiceExam.setup.footnote')}>
          {GENERATED_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              title={t(`practiceExam.setup.kinds.${kind}`)}
              symbol={KIND_ICONS[kind]}
              isOn={options.kinds.includes(kind)}
              onChange={(isOn) => setKindEnabled(kind, isOn)}
            />
          ))}
          <PickerRow
            label={t('practiceExam.setup.timeLimit')}
            symbol={icons.clock}
            options={timeLimitOptions}
            value={options.timeLimitMin}
            onChange={(timeLimitMin) => setOptions({ ...options, timeLimitMin })}
          />
        </ListSection>
        <ScoreHistory scopeId={scope.id} />
      </ScrollContent>
    </Screen>
  );
}
