import { parseDecimal } from '../../number/parse-decimal';

/** One number with optional text around it, such as "22 clicks" or "Ode 4.5". */
const SINGLE_NUMBER_PATTERN = /^([^\d-]*)(\d+(?:[.,](\d+))?)(\D*)$/;

type NumericSetting = { value: number; digits: string; decimalCount: number; scaleName: string };

function parseGrindSetting(setting: string): NumericSetting | null {
  const [, prefix = '', digits = '', decimals = '', suffix = ''] =
    SINGLE_NUMBER_PATTERN.exec(setting) ?? [];
  const value = parseDecimal(digits);
  if (value === null) return null;
  const scaleName = `${prefix}${suffix}`.trim().toLowerCase();
  return { value, digits, decimalCount: decimals.length, scaleName };
}

/** Returns both settings as numbers, or `null` unless they are on one grinder's scale. */
function parseComparableSettings(
  firstSetting: string,
  secondSetting: string,
): [NumericSetting, NumericSetting] | null {
  const first = parseGrindSetting(firstSetting);
  const second = parseGrindSetting(secondSetting);
  if (!first || !second) return null;
  const isSameScale = first.scaleName === second.scaleName || !first.scaleName || !second.scaleName;
  return isSameScale ? [first, second] : null;
}

/** Drops the text that `setting` shares with `referenceSetting`: "26 clicks" becomes "26". */
export function abbreviateGrindSetting(setting: string, referenceSetting: string): string {
  return parseComparableSettings(setting, referenceSetting)?.[0].digits ?? setting;
}

/** Returns `Infinity` for settings that cannot be compared. */
export function getGrindDistance(firstSetting: string, secondSetting: string): number {
  const settings = parseComparableSettings(firstSetting, secondSetting);
  return settings ? Math.abs(settings[0].value - settings[1].value) : Infinity;
}

/** Returns the setting halfway between two others at their precision, or `null` if there is none. */
export function findGrindMidpoint(firstSetting: string, secondSetting: string): string | null {
  const settings = parseComparableSettings(firstSetting, secondSetting);
  if (!settings) return null;
  const [first, second] = settings;
  const decimalCount = Math.max(first.decimalCount, second.decimalCount);
  const digits = ((first.value + second.value) / 2).toFixed(decimalCount);
  if (settings.some(({ value }) => value === Number(digits))) return null;
  return firstSetting.replace(first.digits, digits);
}
