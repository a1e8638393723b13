import {
  findContrastingGrind,
  isGoodBrew,
  selectBestBrew,
  suggestChange,
  type Suggestion,
  type TastedBrew,
} from '@/lib/brew/beans/dial-in';
import { abbreviateGrindSetting } from '@/lib/brew/beans/grind-setting';
import { getBrewMethod } from '@/lib/brew/methods';
import type { Taste } from '@/lib/brew/tastes';
import type { UnitSystem } from '@/lib/brew/units';

import { formatDose, formatRatio, formatTemperature } from './brew-text';
import { i18n } from './i18n';

type BeanAdvice = { title: string; details: string[] };

function formatSuggestedValue(suggestion: Suggestion, unitSystem: UnitSystem): string {
  if ('grindSetting' in suggestion) return suggestion.grindSetting;
  if ('tempC' in suggestion) return formatTemperature(suggestion.tempC, unitSystem);
  return formatRatio(suggestion.ratio);
}

/** Names one change: from the `history` of the brew's bean, or else the method's general advice. */
export function describeNextChange(
  brew: TastedBrew,
  taste: Taste,
  history: TastedBrew[],
  unitSystem: UnitSystem,
): string {
  if (taste === 'balanced') return i18n.t('brew.advice.balanced', { dose: formatDose(brew) });
  const suggestion = brew.beanId === null ? null : suggestChange(brew, history);
  if (!suggestion) return getBrewMethod(brew.methodId).advice[taste].text;
  const value = formatSuggestedValue(suggestion, unitSystem);
  return i18n.t(`brew.advice.suggestions.${suggestion.kind}`, { value });
}

/** Returns a sentence such as "26 was sour and 19 was bitter." */
function describeContrast(best: TastedBrew, history: TastedBrew[]): string | null {
  const [sour, bitter] = (['sour', 'bitter'] as const).map((taste) => {
    const grindSetting = findContrastingGrind(best, history, taste);
    return grindSetting && abbreviateGrindSetting(grindSetting, best.grindSetting ?? '');
  });
  if (sour && bitter) return i18n.t('brew.advice.contrast.both', { sour, bitter });
  if (sour) return i18n.t('brew.advice.contrast.sour', { sour });
  return bitter ? i18n.t('brew.advice.contrast.bitter', { bitter }) : null;
}

/** `history` holds brews of one bean and method, newest first. */
export function describeBeanAdvice(history: TastedBrew[], unitSystem: UnitSystem): BeanAdvice {
  const best = selectBestBrew(history);
  const latest = history.find(({ rating, taste }) => rating !== null || taste !== null);
  const nextChange = latest?.taste && describeNextChange(latest, latest.taste, history, unitSystem);

  if (best && isGoodBrew(best)) {
    const contrast = describeContrast(best, history);
    const isDialedIn = contrast !== null && latest?.taste === 'balanced';
    return {
      title: i18n.t('brew.advice.best', { value: best.grindSetting ?? formatDose(best) }),
      details: isDialedIn ? [contrast] : [contrast, nextChange].flatMap((detail) => detail ?? []),
    };
  }
  if (latest?.taste && nextChange) {
    return { title: i18n.t(`brew.advice.lastTime.${latest.taste}`), details: [nextChange] };
  }
  return { title: i18n.t('brew.advice.none.title'), details: [i18n.t('brew.advice.none.message')] };
}
