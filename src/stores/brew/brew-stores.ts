import type { CoffeeRecipe } from '@/lib/brew/recipe';
import type { TeaRecipe } from '@/lib/brew/tea';
import type { StepTimerStore } from '@/stores/timers/step-timer-state';

import type { CoreRuntime } from '../core-runtime';
import { createCoffeeTimerStore } from './coffee-timer';
import { createTeaTimerStore } from './tea-timer';

export type BrewStores = {
  coffeeTimerStore: StepTimerStore<CoffeeRecipe>;
  teaTimerStore: StepTimerStore<TeaRecipe>;
};

export function createBrewStores(core: CoreRuntime): BrewStores {
  return {
    coffeeTimerStore: createCoffeeTimerStore(core),
    teaTimerStore: createTeaTimerStore(core),
  };
}
