import type { CueId } from '@/lib/ambience/catalog';
import { listUpcomingTransitions } from '@/lib/brew/step-timer';
import type { UnitSystem } from '@/lib/brew/units';
import type { NotificationMessage } from '@/services/notifications/notifier';

import type { CoreRuntime } from '../core-runtime';
import type { StepTimerStore } from './step-timer-store';

const STEP_CUE_ID: CueId = 'chime';

/** Vibrates and plays the cue for each step that ends while the app is in the foreground. */
export function startStepCues<Recipe>(
  { services, lifecycle, settingsStore }: CoreRuntime,
  timerStore: StepTimerStore<Recipe>,
): void {
  const { audio, clock, device, haptics } = services;
  let shouldAlert = device.isForeground();
  let transitionTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextCheck(): void {
    clearTimeout(transitionTimeout);
    const { timer } = timerStore.getState();
    const [transition] = timer ? listUpcomingTransitions(timer, clock.now()) : [];
    if (transition) transitionTimeout = setTimeout(checkStep, transition.startsAt - clock.now());
  }

  function checkStep(): void {
    const hasAdvanced = timerStore.getState().refreshStep();
    if (hasAdvanced && shouldAlert) {
      haptics.play('alert');
      if (settingsStore.getState().settings.brew.isCueEnabled) audio.playCue(STEP_CUE_ID);
    }
    scheduleNextCheck();
  }

  timerStore.subscribe(scheduleNextCheck);
  lifecycle.onTimeChange(checkStep);
  lifecycle.onBackground(() => {
    shouldAlert = false;
  });
  lifecycle.onForeground(() => {
    // Notifications announced the steps that ended in the background, so this check is silent.
    checkStep();
    shouldAlert = true;
  });
  lifecycle.onDispose(() => clearTimeout(transitionTimeout));
  checkStep();
}

/** Keeps one notification pending for the start of each later step and of the overtime. */
export function startStepNotifications<Recipe>(
  { services, notificationStore, settingsStore }: CoreRuntime,
  timerStore: StepTimerStore<Recipe>,
  buildMessage: (recipe: Recipe, stepIndex: number, unitSystem: UnitSystem) => NotificationMessage,
): void {
  const { addSource, syncNotifications } = notificationStore.getState();

  addSource(() => {
    const { timer } = timerStore.getState();
    if (!timer) return [];
    const { brew, units } = settingsStore.getState().settings;
    const cueId = brew.isCueEnabled ? STEP_CUE_ID : undefined;
    return listUpcomingTransitions(timer, services.clock.now()).map(({ stepIndex, startsAt }) => ({
      kind: 'once',
      fireAt: startsAt,
      message: { ...buildMessage(timer.recipe, stepIndex, units), cueId },
    }));
  });

  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    const hasMessageChanged =
      settings.units !== previousSettings.units ||
      settings.brew.isCueEnabled !== previousSettings.brew.isCueEnabled;
    if (hasMessageChanged && timerStore.getState().timer) void syncNotifications();
  });
}
