import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { HOUR_MS } from '@/lib/time/units';

import { insertSampleTimers } from '../../dev/sample-data/insert-sample-timers';
import { seedFocusSession, seedFocusTimer } from '../../test/builders/timer-builders';
import { interruptPlayback, recordAudioElements, waitForPlayback } from '../support/audio-elements';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

/** A Friday, so that the week has had time to collect birds. */
const now = new Date(2027, 2, 5, 16).getTime();
const { cycle } = DEFAULT_SETTINGS.focus;
const cycleSettings = { ...DEFAULT_SETTINGS.focus, isCycleEnabled: true, dailyGoalMin: 100 };
const sampleOptions = { path: '/focus', now, seed: insertSampleTimers };

/** Opens a running `timer` after `earlierRoundCount` rounds, one every `spacingHours`. */
function buildOptions(timer, { earlierRoundCount = 0, spacingHours = 7 } = {}) {
  return {
    path: '/focus',
    now,
    settings: timer.cycle ? { themeId: 'forest', focus: cycleSettings } : {},
    seed(transaction) {
      for (let index = earlierRoundCount; index > 0; index -= 1) {
        seedFocusSession({ ...transaction, now: now - index * spacingHours * HOUR_MS });
      }
      seedFocusTimer(transaction, timer);
    },
  };
}

defineScreen('focus-setup', { path: '/focus' });

defineScreen('focus-setup-with-birds', sampleOptions);

defineScreen('focus-label-dialog', sampleOptions, clickButtons('Label, None'));

defineScreen('focus-options', { path: '/focus-options', settings: { focus: cycleSettings } });

defineScreen('focus-running', buildOptions({ cycle, firstPhaseIndex: 2, label: 'Pharmacology' }));

defineScreen(
  'focus-paused',
  buildOptions({ roundMin: 180, elapsedMin: 40 }),
  clickButtons('Pause'),
);

defineScreen('focus-permission-denied', { ...buildOptions({}), notificationPermission: 'denied' });

defineScreen('focus-cancel-dialog', buildOptions({}), clickButtons('Cancel'));

defineScreen(
  'focus-silent-ambience',
  { path: '/focus', settings: { focus: { ...DEFAULT_SETTINGS.focus, ambienceId: 'rain' } } },
  async (page) => {
    await recordAudioElements(page);
    await clickButtons('Start')(page);
    await waitForPlayback(page, 'silence');
    await waitForPlayback(page, 'rain');
    await interruptPlayback(page);
  },
);

defineScreen('focus-completion', buildOptions({ elapsedMin: 26 }));

defineScreen(
  'focus-round-done',
  buildOptions(
    { cycle, firstPhaseIndex: 4, label: 'Pharmacology', elapsedMin: 26 },
    { earlierRoundCount: 5 },
  ),
);

defineScreen(
  'focus-break',
  buildOptions(
    { cycle: { ...cycle, shouldAutoStartBreaks: true }, elapsedMin: 27 },
    { earlierRoundCount: 3 },
  ),
);

defineScreen(
  'focus-break-over',
  buildOptions({ cycle, firstPhaseIndex: 1 }, { earlierRoundCount: 30, spacingHours: 3 }),
);

defineScreen('focus-history', { ...sampleOptions, path: '/sessions/focus' });

defineScreen('focus-countdown', { ...buildOptions({}), path: '/library' });

defineScreen('focus-countdown-ended', { ...buildOptions({ elapsedMin: 26 }), path: '/settings' });

defineScreen('focus-stats', { ...sampleOptions, path: '/stats' }, (page) =>
  page.getByText('Books finished').scrollIntoViewIfNeeded(),
);
