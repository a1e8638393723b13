import { CLOZE_NOTE_TYPE, REVERSE_NOTE_TYPE } from '../../dev/anki-package/build-collection';

export const HEART_NOTE = { guid: 'heart', fields: ['Heart', 'Pumps blood'] };
export const LUNG_NOTE = { guid: 'lung', fields: ['Lung', 'Exchanges gas'] };
export const REVIEW_CARD = { type: 2, queue: 2, due: 10, ivl: 3, factor: 2450, reps: 6, lapses: 1 };

const RHYTHM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="120">
  <path d="M5 70h25q6-14 12 0h8l5 10 7-55 7 65 4-20h10q9-20 18 0h14" fill="none" stroke="#b91c1c" stroke-width="4"/></svg>`;

/** Options for `buildAnkiPackage`: 8 cards in three decks, of which 2 cards have been studied. */
export const NURSING_PACKAGE = {
  notes: [
    {
      deck: 'Nursing::Cardiology',
      fields: ['Name this rhythm <img src="rhythm.svg">', 'Normal sinus rhythm'],
      cards: [REVIEW_CARD],
    },
    {
      deck: 'Nursing::Cardiology',
      noteType: CLOZE_NOTE_TYPE,
      fields: ['The {{c1::SA node}} fires at {{c2::60–100}} bpm', ''],
      cards: [REVIEW_CARD, {}],
    },
    { deck: 'Nursing::Pharmacology', fields: ['Antidote for heparin', 'Protamine sulfate'] },
    { deck: 'Nursing::Pharmacology', fields: ['Half-life', '\\(t_{1/2} = \\frac{\\ln 2}{k}\\)'] },
    { deck: 'Nursing::Pharmacology', fields: ['Loop diuretics lower', 'K<sup>+</sup>'] },
    {
      deck: 'Spanish',
      noteType: REVERSE_NOTE_TYPE,
      fields: ['el corazón [sound:a.mp3]', 'the heart'],
    },
  ],
  media: { 'rhythm.svg': RHYTHM_SVG, 'a.mp3': 'sound' },
};

/** Has no media, and one more card, which is too long. */
export const INCOMPLETE_PACKAGE = {
  notes: [
    ...NURSING_PACKAGE.notes,
    { deck: 'Nursing::Cardiology', fields: ['Describe the cardiac cycle', 'systole '.repeat(600)] },
  ],
};
