import type { CoffeePlan } from '@/lib/brew/coffee-plan';
import type { TeaPlan } from '@/lib/brew/tea-plan';
import type { StepTimerStore } from '@/stores/timing/step-timer-state';

import type { CoreRuntime } from '../core-runtime';
import { createCoffeeTimerStore } from './coffee-timer';
import { createTeaTimerStore } from './tea-timer';

export type BrewStores = {
  coffeeTimerStore: StepTimerStore<CoffeePlan>;
  teaTimerStore: StepTimerStore<TeaPlan>;
};

export function createBrewStores(core: CoreRuntime): BrewStores {
  return {
    coffeeTimerStore: createCoffeeTimerStore(core),
    teaTimerStore: createTeaTimerStore(core),
  };
}
