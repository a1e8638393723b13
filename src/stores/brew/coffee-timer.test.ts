import { deleteBean } from '@/db/brew/beans';
import { deleteCustomRecipe, saveCustomRecipe } from '@/db/brew/recipes';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { DAY_MS } from '@/lib/time/units';

import { finishBrew, skipLeadIn } from './coffee-timer';
import {
  buildPlan,
  CUSTOM_RECIPE,
  readBrewLogs,
  seedBean,
  seedCoffeeTimer,
  seedCustomRecipe,
  V60_RECIPE,
} from '../../../test/builders/brew-builders';
import { startBrewRuntime } from '../../../test/support/brew-runtime';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';
import { advanceSeconds } from '../../../test/support/timer-runtime';

function finishAndReadLog(runtime) {
  finishBrew(runtime.coffeeTimerStore);
  return readBrewLogs(runtime)[0];
}

describe('finishing', () => {
  test('saves one log for two calls', async () => {
    const runtime = await startBrewRuntime();

    finishBrew(runtime.coffeeTimerStore);
    finishBrew(runtime.coffeeTimerStore);

    expect(readBrewLogs(runtime)).toMatchObject([V60_RECIPE]);
  });

  test('logs the bean, the grind setting and the temperature', async () => {
    const setup = { beanId: 'bean-1', grindSetting: '22 clicks', tempC: 91 };
    const runtime = await startBrewRuntime({ seed: seedBean, plan: buildPlan(setup) });

    expect(finishAndReadLog(runtime)).toMatchObject(setup);
  });

  test('logs a brew whose bean was deleted meanwhile', async () => {
    const runtime = await startBrewRuntime({
      seed: seedBean,
      plan: buildPlan({ beanId: 'bean-1' }),
    });

    runtime.commit((transaction) => deleteBean(transaction, 'bean-1'));

    expect(finishAndReadLog(runtime).beanId).toBeNull();
  });

  test('logs a brew finished 2 days later on its start day', async () => {
    const runtime = await startBrewRuntime();

    runtime.services.clock.advance(2 * DAY_MS);

    expect(finishAndReadLog(runtime).dayKey).toBe('2027-03-01');
  });

  test('does not happen by itself in overtime', async () => {
    const runtime = await startBrewRuntime();

    advanceSeconds(runtime, 600);

    expect(readBrewLogs(runtime)).toEqual([]);
  });

  test('can be retried after a full disk', async () => {
    const runtime = await startBrewRuntime();
    runtime.services.databaseFile.failWrites();
    finishBrew(runtime.coffeeTimerStore);

    runtime.services.databaseFile.allowWrites();

    expect(finishAndReadLog(runtime)).toMatchObject(V60_RECIPE);
  });
});

describe('the brew time', () => {
  test('runs from the end of the lead-in into overtime', async () => {
    const runtime = await startBrewRuntime();

    advanceSeconds(runtime, 203);

    expect(finishAndReadLog(runtime).durationSec).toBe(200);
  });

  test.each(['skipStep', 'rewindStep'])('is unaffected by %s', async (actionName) => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 53);

    runtime.coffeeTimerStore.getState()[actionName](1);

    expect(finishAndReadLog(runtime).durationSec).toBe(50);
  });

  test('excludes a pause', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 53);

    runtime.coffeeTimerStore.getState().pauseTimer();
    advanceSeconds(runtime, 60);

    expect(finishAndReadLog(runtime).durationSec).toBe(50);
  });

  test('starts when the lead-in is skipped', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 1);

    skipLeadIn(runtime.coffeeTimerStore, runtime.services.clock.now());
    advanceSeconds(runtime, 28);

    expect(finishAndReadLog(runtime).durationSec).toBe(28);
  });

  test('is unknown for a timer left running for a day', async () => {
    const runtime = await startBrewRuntime();

    runtime.services.clock.advance(DAY_MS);

    expect(finishAndReadLog(runtime).durationSec).toBeNull();
  });
});

describe.each([
  ['deleting', (transaction) => deleteCustomRecipe(transaction, 'recipe-1')],
  [
    'editing',
    (transaction) =>
      saveCustomRecipe(
        transaction,
        { ...CUSTOM_RECIPE, name: 'Edited', steps: CUSTOM_RECIPE.steps.slice(0, 1) },
        'recipe-1',
      ),
  ],
])('%s a recipe', (_, changeRecipe) => {
  const options = { seed: seedCustomRecipe, plan: buildPlan({ template: CUSTOM_RECIPE }) };

  test('leaves a running timer unchanged after a restart', async () => {
    const runtime = await startBrewRuntime(options);

    runtime.commit(changeRecipe);

    const { coffeeTimerStore } = await restartRuntime(runtime);
    expect(coffeeTimerStore.getState().timer.plan.template.steps).toHaveLength(6);
  });

  test('leaves a past log unchanged', async () => {
    const runtime = await startBrewRuntime(options);
    finishBrew(runtime.coffeeTimerStore);

    runtime.commit(changeRecipe);

    expect(readBrewLogs(runtime)).toMatchObject([{ ...V60_RECIPE, recipeName: 'Weekday mug' }]);
  });
});

describe('alerts', () => {
  const MUTED_SETTINGS = { brew: { ...DEFAULT_SETTINGS.brew, isCueEnabled: false } };

  test.each(['g_ml', 'oz'])('name each target in grams in the %s unit system', async (units) => {
    const { services } = await startBrewRuntime({ settings: { units } });

    expect(services.notifier.scheduled.map(({ message }) => message.title)).toEqual([
      'Bloom · Pour to 64\u00A0g',
      'First pour · Pour to 128\u00A0g',
      'Second pour · Pour to 192\u00A0g',
      'Third pour · Pour to 256\u00A0g',
      'Last pour · Pour to 320\u00A0g',
      'Swirl and drain',
      'Your V60 is ready',
    ]);
  });

  test('play no cue while muted', async () => {
    const runtime = await startBrewRuntime({ settings: MUTED_SETTINGS });

    advanceSeconds(runtime, 50);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('are rescheduled without a cue on muting', async () => {
    const { services, settingsStore } = await startBrewRuntime();

    settingsStore.getState().updateSettings(MUTED_SETTINGS);
    await flushPromises();

    expect(services.notifier.scheduled.map(({ message }) => message.cueId)).toEqual(
      Array(7).fill(undefined),
    );
  });
});

test('ignores a saved timer with an unknown method', async () => {
  const { coffeeTimerStore } = await startTestRuntime({
    seed: (transaction) => seedCoffeeTimer(transaction, 0, { ...V60_RECIPE, methodId: 'siphon' }),
  });

  expect(coffeeTimerStore.getState().timer).toBeNull();
});
