import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { listLanguages } from '@/i18n/language-names';

type SpeechLanguage = { languageTag: string; name: string; isVoiceMissing: boolean };

/** No voice counts as missing until the device has listed its voices. */
export function useSpeechLanguages(): SpeechLanguage[] {
  const { speech } = useRuntime().services;
  const [supportedTags, setSupportedTags] = useState<string[] | null>(null);

  useEffect(() => {
    const languageTags = listLanguages().map(({ languageTag }) => languageTag);
    void speech.filterSupportedLanguages(languageTags).then(setSupportedTags);
  }, [speech]);

  return listLanguages().map((language) => ({
    ...language,
    isVoiceMissing: supportedTags !== null && !supportedTags.includes(language.languageTag),
  }));
}
