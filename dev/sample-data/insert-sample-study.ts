import { listCards } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import type { Transaction } from '@/db/database';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { createSet, updateSet } from '@/db/library/sets';
import type { CardSet } from '@/db/schema/library';
import { setCardsStarred } from '@/db/study/card-flags';
import { recordAnswer } from '@/db/study/record-answer';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

const CARDIAC_DRUG_LINES = String.raw`Digoxin | Class | cardiac glycoside
Digoxin | Therapeutic range | 0.5–2 ng/mL
Furosemide | Class | loop diuretic
Furosemide | Electrolyte to watch | potassium, which it lowers
Metoprolol | Class | beta blocker
Metoprolol | Check before a dose | pulse and blood pressure
Lisinopril | Class | ACE inhibitor
Lisinopril | Typical side effect | a dry cough
Conduction | The {{c1::SA node}} sets the pace at {{c2::60–100}} beats a minute. |
Formulas | Cardiac output | \(CO = HR \times SV\)
Formulas | Mean arterial pressure | \(MAP = \frac{SBP + 2 \cdot DBP}{3}\)
Warfarin | Antidote | vitamin K
Warfarin | Monitored with | INR
Heparin | Antidote | protamine sulfate
Heparin | Monitored with | aPTT
Amlodipine | Class | calcium channel blocker
Amlodipine | Typical side effect | swollen ankles
Losartan | Class | angiotensin II receptor blocker
Spironolactone | Class | potassium-sparing diuretic
Atorvastatin | Symptom to report | unexplained muscle pain
Nitroglycerin | Typical side effect | headache
Amiodarone | Class | class III antiarrhythmic
Formulas | Ejection fraction | \(EF = \frac{SV}{EDV}\)`;

const SPANISH_LINES = `Animals | the bat | el murciélago
Animals | the squirrel | la ardilla
Animals | the fox | el zorro
Animals | the butterfly | la mariposa
Birds | the owl | el búho
Birds | the sparrow | el gorrión
Birds | the stork | la cigüeña
Birds | the swallow | la golondrina`;

type StudiedSet = {
  folderName: string;
  name: string;
  /** One note per line, as `topic | front | back`. */
  lines: string;
  /** One character per answered card: "+" recalled, "-" missed, "*" missed and starred. */
  results: string;
  settings: Partial<CardSet>;
};

function insertStudiedSet(transaction: Transaction, studiedSet: StudiedSet): void {
  const { folderName, name, lines, results, settings } = studiedSet;
  const folderId = findOrCreateFolder(transaction, { id: null, name: folderName });
  const setId = createSet(transaction, folderId, name);
  updateSet(transaction, setId, { hasReverseCards: settings.hasReverseCards });
  const notes = lines.split('\n').map((line) => {
    const [topic, front = '', back = ''] = line.split('|').map((cell) => cell.trim());
    return { topic, front, back };
  });
  insertCards(transaction, setId, notes);

  const earlierTransaction = { ...transaction, now: transaction.now - DAY_MS };
  listCards(transaction.database, setId, results.length).forEach(({ id }, index) => {
    recordAnswer(earlierTransaction, { kind: 'study', setId }, id, {
      mode: 'study',
      result: results[index] === '+' ? 'recalled' : 'missed',
      durationMs: 6000,
    });
    setCardsStarred(transaction, [id], results[index] === '*');
  });
  updateSet(transaction, setId, settings);
}

/** Inserts a set with an exam plan in progress, and a language set in both directions. */
export function insertSampleStudy(transaction: Transaction): void {
  const { now } = transaction;
  insertStudiedSet(transaction, {
    folderName: 'Nursing',
    name: 'Cardiac drugs',
    lines: CARDIAC_DRUG_LINES,
    results: '+*+++++-+++*++-+++-',
    settings: {
      flockSize: 5,
      examDate: getDayKey(now + 6 * DAY_MS),
      examPlanStartDate: getDayKey(now - 6 * DAY_MS),
      lastStudiedAt: now - 10 * MINUTE_MS,
    },
  });
  insertStudiedSet(transaction, {
    folderName: 'Languages',
    name: 'Spanish animals',
    lines: SPANISH_LINES,
    results: '*++++-+',
    settings: { hasReverseCards: true, frontLanguage: 'en-US', backLanguage: 'es-ES' },
  });
}
