export type Voice = { identifier: string; language: string; quality: string };

/** Android names a voice that sends its text to a server with this suffix. */
const NETWORK_VOICE = /-network$/;
/** iOS lists robotic and novelty voices, such as "Bubbles", beside the natural ones. */
const NOVELTY_VOICE = /^com\.apple\.(?:eloquence|speech\.synthesis\.voice)\./;
/** Obsolete codes that Android reports, with their BCP 47 equivalents. */
const LANGUAGE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb' };

function parseLanguageTag(languageTag: string): { language: string; region?: string } {
  const [language = '', ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  return { language: LANGUAGE_ALIASES[language] ?? language, region: subtags.at(-1) };
}

/**
 * Returns the best offline voice in the language of `languageTag`: a natural voice first, then one
 * of the same region, then an enhanced one.
 */
export function selectVoice(voices: readonly Voice[], languageTag: string): Voice | undefined {
  const { language, region } = parseLanguageTag(languageTag);
  const getScore = (voice: Voice): number =>
    4 * Number(!NOVELTY_VOICE.test(voice.identifier)) +
    2 * Number(parseLanguageTag(voice.language).region === region) +
    Number(voice.quality === 'Enhanced');

  return voices
    .filter((voice) => parseLanguageTag(voice.language).language === language)
    .filter((voice) => !NETWORK_VOICE.test(voice.identifier))
    .sort((first, second) => getScore(second) - getScore(first))[0];
}
