import { formatRangeError, formatTemperature } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { getLengthError, getNameError } from '@/i18n/text-errors';
import { parseAmount } from '@/lib/brew/parse-amount';
import { TEMPERATURE_RANGE_C } from '@/lib/brew/ranges';
import { roundToTenth } from '@/lib/brew/round-to-tenth';
import { convertTemperature, convertToCelsius, type UnitSystem } from '@/lib/brew/units';
import { parseDecimal } from '@/lib/number/parse-decimal';
import type { Range } from '@/lib/number/range';

/** Seconds, `m:ss` or `h:mm:ss`. */
const DURATION_PATTERN = /^\d{1,4}(:[0-5]\d){0,2}$/;

/** While `error` is set, `value` is only a fallback for previews and must not be saved. */
export type ParsedField<Value> = { value: Value; error?: string };

export function hasFieldErrors(fields: Record<string, ParsedField<unknown>>): boolean {
  return Object.values(fields).some(({ error }) => error !== undefined);
}

export function parseNameField(text: string, maxLength: number): ParsedField<string> {
  const value = text.trim();
  return { value, error: getNameError(value, maxLength) };
}

export function parseTextField(text: string, maxLength: number): ParsedField<string> {
  const value = text.trim();
  return { value, error: getLengthError(value, maxLength) };
}

/** Parses a number within `range`, rounded to 0.1. */
export function parseNumberField(text: string, range: Range, error: string): ParsedField<number> {
  const value = parseDecimal(text);
  if (value === null || value < range.min || value > range.max) return { value: range.min, error };
  return { value: roundToTenth(value) };
}

/** Parses optional grams. Blank text is `null`. */
export function parseWeightField(text: string, range: Range): ParsedField<number | null> {
  if (text.trim() === '') return { value: null };
  // These weights reach four digits, so "1,000" is parsed as it is for milliliters.
  const weightG = parseAmount(text, 'ml', range);
  if (weightG === undefined) return { value: null, error: formatRangeError(range, 'g') };
  return { value: roundToTenth(weightG) };
}

export function formatTemperatureInput(tempC: number | null, unitSystem: UnitSystem): string {
  return tempC === null ? '' : String(convertTemperature(tempC, unitSystem));
}

/** Parses optional degrees in the scale of `unitSystem` to °C. Blank text is `null`. */
export function parseTemperatureField(
  text: string,
  unitSystem: UnitSystem,
): ParsedField<number | null> {
  if (text.trim() === '') return { value: null };
  const { min, max } = TEMPERATURE_RANGE_C;
  const degrees = parseDecimal(text);
  const tempC = degrees === null ? null : convertToCelsius(degrees, unitSystem);
  if (tempC !== null && tempC >= min && tempC <= max) return { value: tempC };
  const error = i18n.t('brew.rangeError', {
    min: convertTemperature(min, unitSystem),
    max: formatTemperature(max, unitSystem),
  });
  return { value: null, error };
}

/** Parses an optional duration to seconds. Blank text is `null`. */
export function parseDurationField(text: string): ParsedField<number | null> {
  const duration = text.trim();
  if (duration === '') return { value: null };
  if (!DURATION_PATTERN.test(duration)) {
    return { value: null, error: i18n.t('brew.feedback.durationError') };
  }
  return { value: duration.split(':').reduce((total, part) => total * 60 + Number(part), 0) };
}
