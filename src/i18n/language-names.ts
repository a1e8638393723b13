import { i18n } from './i18n';

type Language = { languageTag: string; name: string };

/** Returns the languages that a side can be spoken in. Hermes has no `Intl.DisplayNames`. */
export function listLanguages(): Language[] {
  const names = i18n.t('study.languages', { returnObjects: true });
  return Object.entries(names).map(([languageTag, name]) => ({ languageTag, name }));
}

/** Falls back to another region of the same language, then to `languageTag` itself. */
export function getLanguageName(languageTag: string): string {
  const languages = listLanguages();
  const prefix = `${languageTag.split('-')[0]}-`;
  const language =
    languages.find((candidate) => candidate.languageTag === languageTag) ??
    languages.find((candidate) => candidate.languageTag.startsWith(prefix));
  return language?.name ?? languageTag;
}
