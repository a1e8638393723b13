/** A device with English and Spanish voices. `utterances` records what it has spoken. */
export function createFakeSpeech() {
  const utterances = [];
  const hasVoice = (languageTag) => /^(en|es)\b/.test(languageTag);
  return {
    utterances,
    filterSupportedLanguages: async (languageTags) => languageTags.filter(hasVoice),
    async speakText(text, languageTag) {
      if (!hasVoice(languageTag)) return 'missingVoice';
      utterances.push({ text, languageTag });
      return 'finished';
    },
    stopSpeaking: jest.fn(),
  };
}
