export type SpeechResult = 'finished' | 'stopped' | 'missingVoice' | 'failed';

/** Text-to-speech with the device's offline voices. No method rejects. */
export type Speech = {
  /** Returns those of the BCP 47 `languageTags` that have a voice. */
  filterSupportedLanguages: (languageTags: readonly string[]) => Promise<string[]>;
  /** Replaces the current utterance, and resolves when the new one ends. */
  speakText: (text: string, languageTag: string) => Promise<SpeechResult>;
  stopSpeaking: () => void;
};
