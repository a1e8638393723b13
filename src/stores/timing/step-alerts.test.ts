import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { flushPromises } from '../../../test/support/test-runtime';
import {
  advanceSeconds,
  restartStepTimerRuntime,
  startStepTimerRuntime,
} from '../../../test/support/timer-runtime';

async function listScheduledSeconds({ services }) {
  await flushPromises();
  return services.notifier.scheduled.map(({ date }) => (date - TEST_START_TIME) / 1000);
}

describe('cues', () => {
  test('plays one cue at each step boundary', async () => {
    const runtime = await startStepTimerRuntime();

    advanceSeconds(runtime, 300);

    expect(runtime.services.audio.playedCueIds).toHaveLength(7);
  });

  test('vibrates even when muted', async () => {
    const runtime = await startStepTimerRuntime({ getCueId: () => undefined });

    advanceSeconds(runtime, 48);

    expect(runtime.services.haptics.play.mock.calls).toEqual([['alert'], ['alert']]);
  });

  test('plays no cue when muted', async () => {
    const runtime = await startStepTimerRuntime({ getCueId: () => undefined });

    advanceSeconds(runtime, 48);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('plays no cue for a skipped step', async () => {
    const runtime = await startStepTimerRuntime();

    runtime.timerStore.getState().skipStep(-1);
    advanceSeconds(runtime, 10);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('plays no cue while timers run in the background', async () => {
    const runtime = await startStepTimerRuntime();

    runtime.services.device.setForeground(false);
    advanceSeconds(runtime, 80);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('plays only the cues that fall due after a return', async () => {
    const runtime = await startStepTimerRuntime();
    runtime.services.device.setForeground(false);
    runtime.services.clock.advance(80_000);

    runtime.services.device.setForeground(true);
    advanceSeconds(runtime, 13);

    expect(runtime.services.audio.playedCueIds).toEqual(['chime']);
  });

  test('replays nothing after a killed process', async () => {
    const runtime = await restartStepTimerRuntime(await startStepTimerRuntime(), 80_000);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });
});

describe('notifications', () => {
  test('schedules one at each step boundary', async () => {
    const runtime = await startStepTimerRuntime();

    expect(await listScheduledSeconds(runtime)).toEqual([3, 48, 73, 93, 113, 123, 183]);
  });

  test('describes the step that starts', async () => {
    const { services } = await startStepTimerRuntime();

    expect(services.notifier.scheduled[1].message).toMatchObject({
      title: 'Step 1',
      cueId: 'chime',
    });
  });

  test.each(['pauseTimer', 'discardTimer'])('removes them on %s', async (actionName) => {
    const runtime = await startStepTimerRuntime();

    runtime.timerStore.getState()[actionName]();

    expect(await listScheduledSeconds(runtime)).toEqual([]);
  });

  test('delays them by the length of a pause', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 115);

    runtime.timerStore.getState().pauseTimer();
    advanceSeconds(runtime, 10);
    runtime.timerStore.getState().resumeTimer();

    expect(await listScheduledSeconds(runtime)).toEqual([133, 193]);
  });

  test('advances them by the skipped time', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 115);

    runtime.timerStore.getState().skipStep(4);

    expect(await listScheduledSeconds(runtime)).toEqual([175]);
  });

  test('schedules those of a second timer too', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 130);

    runtime.focusStore.getState().startFocus(2);

    expect(await listScheduledSeconds(runtime)).toEqual([250, 183]);
  });
});
