import { router } from 'expo-router';

import type { BrewLog } from '@/db/schema/brew';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { selectLoggedRecipe } from '@/stores/brew/select-recipe';

/** Returns a function that opens the calculator with the recipe, amounts and setup of a log. */
export function useRepeatBrew(): (log: BrewLog) => void {
  const runtime = useRuntime();
  return (log) => {
    if (!selectLoggedRecipe(runtime, log)) return;
    router.navigate({
      pathname: '/brew/[methodId]',
      params: { methodId: log.methodId, logId: log.id },
    });
  };
}
