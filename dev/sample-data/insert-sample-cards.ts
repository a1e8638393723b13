import { insertCards } from '@/db/cards/insert-cards';
import type { Transaction } from '@/db/database';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { createSet } from '@/db/library/sets';
import type { NoteDraft } from '@/lib/cards/card-content';

/** The contents of each file that `SAMPLE_NOTES` refers to. Both have a transparent background. */
export const SAMPLE_CARD_MEDIA = {
  'sample-cell.svg': `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="500" viewBox="0 0 600 500">
    <ellipse cx="300" cy="255" rx="200" ry="150" fill="#FBDDBF" stroke="#D6905C" stroke-width="9"/>
    <circle cx="278" cy="243" r="60" fill="#B9A1E6" stroke="#7B5CB8" stroke-width="7"/>
    <circle cx="290" cy="235" r="18" fill="#7B5CB8"/>
    <g transform="rotate(-28 410 298)">
      <rect x="364" y="276" width="92" height="44" rx="22" fill="#F2897D" stroke="#C4504A" stroke-width="5"/>
      <path d="M378 298l10-11 11 22 11-22 11 22 11-22 10 11" fill="none" stroke="#FFF" stroke-width="4"/>
    </g>
    <path d="M140 298q18 44 60 48M150 281q18 44 60 48M162 264q18 44 56 48" fill="none" stroke="#4BA58D" stroke-width="9" stroke-linecap="round"/>
    <path d="M130 78l116 124M478 78l-37 72M122 420l48-84M474 420l-52-100" stroke="#444" stroke-width="2.5"/>
    <g font-family="sans-serif" font-size="26" text-anchor="middle" fill="#222">
      <text x="120" y="66">Nucleus</text><text x="475" y="66">Membrane</text>
      <text x="120" y="450">Golgi body</text><text x="465" y="450">Mitochondrion</text>
    </g>
  </svg>`,
  'sample-ecg.svg': `<svg xmlns="http://www.w3.org/2000/svg" width="630" height="240" viewBox="0 0 630 240">
    <path d="M0 120h630" stroke="#F5C4BE" stroke-width="240" stroke-dasharray="2 40"/>
    <path d="M315 0v240" stroke="#F5C4BE" stroke-width="630" stroke-dasharray="2 40"/>
    <path d="M0 152${'h26q16-28 32 0h16l9 14 10-122 12 148 10-40h20q22-46 44 0h31'.repeat(3)}" fill="none" stroke="#222" stroke-width="4" stroke-linejoin="round"/>
  </svg>`,
};

export const SAMPLE_NOTES = {
  occlusion: {
    topic: 'Animal cell',
    front: '',
    back: '',
    frontMedia: ['sample-cell.svg'],
    occlusionBoxes: [
      { variant: 1, x: 0.6, y: 0.82, width: 0.35, height: 0.12 },
      { variant: 2, x: 0.05, y: 0.055, width: 0.3, height: 0.12 },
      { variant: 3, x: 0.635, y: 0.055, width: 0.315, height: 0.12 },
      { variant: 4, x: 0.05, y: 0.82, width: 0.3, height: 0.12 },
    ],
  },
  cloze: {
    topic: 'Conduction',
    front: 'The {{c1::SA node}} sets the pace at {{c2::60–100::range}} beats a minute.',
    back: 'A P wave comes before every beat.',
    backMedia: ['sample-ecg.svg'],
  },
  formula: {
    topic: 'Quadratics',
    front: String.raw`Solve \(ax^2 + bx + c = 0\) when \(a \ne 0\).`,
    back: String.raw`\[x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}\]`,
  },
  chemistry: {
    topic: 'Cell respiration',
    front: String.raw`\(\ce{C6H12O6 + 6O2 -> {{c1::6CO2}} + 6H2O}\)`,
    back: '',
  },
  furigana: { front: '細胞[さいぼう]を 調[しら]べる', back: 'to examine a cell' },
} satisfies Record<string, NoteDraft>;

/** Inserts a set with each kind of card. The caller stores `SAMPLE_CARD_MEDIA`. */
export function insertSampleCards(transaction: Transaction): void {
  const folderId = findOrCreateFolder(transaction, { id: null, name: 'Science' });
  const setId = createSet(transaction, folderId, 'Diagrams, blanks and formulas');
  insertCards(transaction, setId, Object.values(SAMPLE_NOTES));
}
