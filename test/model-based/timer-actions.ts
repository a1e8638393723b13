import { createSoundMix } from '@/db/ambience/sound-mixes';
import { insertBrewLog, updateBrewLog } from '@/db/brew/brew-logs';
import { BREW_METHODS } from '@/lib/brew/methods';
import { calculateRecipe, getAmountRange } from '@/lib/brew/recipe';
import { TASTES } from '@/lib/brew/tastes';

import { selectItem } from './action-support';
import { seedFocusSession, seedReadingSession } from '../builders/timer-builders';

/** Returns a recipe at the limits of the calculator. */
function buildRecipe({ target, option }) {
  const { id, ratioMin, ratioMax } = selectItem(BREW_METHODS, target);
  const inputs = [ratioMin, ratioMax].flatMap((ratio) =>
    ['coffee', 'water'].flatMap((basis) =>
      Object.values(getAmountRange(basis, ratio)).map((amount) => ({ basis, amount, ratio })),
    ),
  );
  return calculateRecipe(id, selectItem(inputs, option));
}

/** These change no card. They give the export rows whose values lie at their bounds. */
export const TIMER_ACTIONS = {
  finishSessions({ runtime }, { option: durationMin }) {
    const pace = { startPage: 99_999, pagesPerCue: 10, minutesPerCue: 1.1 };
    runtime.commit((transaction) => {
      seedReadingSession(transaction, { ...pace, durationMin });
      seedFocusSession(transaction, { plannedMin: 180, durationMin });
    });
  },

  logBrew({ runtime }, input) {
    runtime.commit((transaction) => {
      const logId = insertBrewLog(transaction, buildRecipe(input), transaction.now);
      const taste = selectItem(TASTES, input.option);
      updateBrewLog(transaction, logId, { taste, note: input.text });
    });
  },

  saveMix({ runtime }, { option, text }) {
    runtime.commit((transaction) => createSoundMix(transaction, text, { rain: 1 / (option + 1) }));
  },
};
