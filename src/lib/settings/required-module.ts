import type { ModuleId } from './settings';

/** Returns the module that must stay enabled: the last one, or the last one that is not locked. */
export function findRequiredModule(
  enabledModules: ModuleId[],
  isPro: boolean,
): ModuleId | undefined {
  const unlockedModules = enabledModules.filter((moduleId) => isPro || moduleId !== 'brew');
  if (unlockedModules.length > 1) return undefined;
  return unlockedModules[0] ?? enabledModules[0];
}
