import { createInstance } from 'i18next';

import { adaptive } from './en/adaptive';
import { ambience } from './en/ambience';
import { anki } from './en/anki';
import { backup } from './en/backup';
import { brew } from './en/brew';
import { cards } from './en/cards';
import { common } from './en/common';
import { focus } from './en/focus';
import { home } from './en/home';
import { importNotes } from './en/import-notes';
import { library } from './en/library';
import { memorize } from './en/memorize';
import { pacer } from './en/pacer';
import { paywall } from './en/paywall';
import { practiceExam } from './en/practice-exam';
import { review } from './en/review';
import { search } from './en/search';
import { setDetail } from './en/set-detail';
import { settings } from './en/settings';
import { sounds } from './en/sounds';
import { stats } from './en/stats';
import { study } from './en/study';
import { timers } from './en/timers';
import { trash } from './en/trash';

const translation = {
  adaptive,
  ambience,
  anki,
  backup,
  brew,
  cards,
  common,
  focus,
  home,
  importNotes,
  library,
  memorize,
  pacer,
  paywall,
  practiceExam,
  review,
  search,
  setDetail,
  settings,
  sounds,
  stats,
  study,
  timers,
  trash,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt users' names.
  interpolation: { escapeValue: false },
});
