import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { findSet, updateSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSpeechLanguages } from '@/hooks/study/use-speech-languages';
import { getLanguageName } from '@/i18n/language-names';

const DEVICE_LANGUAGE_ID = 'device';
const LANGUAGE_KEYS = ['frontLanguage', 'backLanguage'] as const;
type LanguageKey = (typeof LANGUAGE_KEYS)[number];

type Props = {
  setId: string;
  onClose: () => void;
  /** Further sections under the languages. */
  children?: ReactNode;
};

/** Chooses the speech language of each side of a set, open while mounted. */
export function LanguageSheet({ setId, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const set = useQuery(findSet, setId);
  const [editedKey, setEditedKey] = useState<LanguageKey | null>(null);
  const choices = useSpeechLanguages().map(({ languageTag, name, isVoiceMissing }) => ({
    id: languageTag,
    title: name,
    subtitle: isVoiceMissing ? t('study.speech.noVoice') : undefined,
  }));

  function saveLanguage(key: LanguageKey, choiceId: string): void {
    const changes = { [key]: choiceId === DEVICE_LANGUAGE_ID ? null : choiceId };
    const { isCommitted } = commit((transaction) => updateSet(transaction, setId, changes));
    if (isCommitted) setEditedKey(null);
  }

  if (editedKey) {
    return (
      <ChoiceSheet
        title={t(`study.speech.${editedKey}.question`)}
        choices={[{ id: DEVICE_LANGUAGE_ID, title: t('study.speech.deviceLanguage') }, ...choices]}
        selectedId={set?.[editedKey] ?? DEVICE_LANGUAGE_ID}
        onSelect={(choiceId) => saveLanguage(editedKey, choiceId)}
        onClose={() => setEditedKey(null)}
      />
    );
  }
  return (
    <Sheet title={t('study.speech.title')} onClose={onClose}>
      <ListSection footnote={t('study.speech.footnote')}>
        {LANGUAGE_KEYS.map((key) => (
          <ListRow
            key={key}
            title={t(`study.speech.${key}.label`)}
            subtitle={choices.find(({ id }) => id === set?.[key])?.subtitle}
            symbol={icons.speaker}
            value={set?.[key] ? getLanguageName(set[key]) : t('study.speech.deviceLanguage')}
            onPress={() => setEditedKey(key)}
          />
        ))}
      </ListSection>
      {children}
    </Sheet>
  );
}
