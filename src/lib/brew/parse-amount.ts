import { convertFromMetric, convertRange, convertToMetric, type Unit } from './units';
import { clampNumber } from '../number/clamp-number';
import { parseDecimal } from '../number/parse-decimal';
import type { Range } from '../number/range';

/** In milliliters, "1,600" and "1.600" can only mean 1600. */
const GROUPED_THOUSANDS_PATTERN = /^([1-9])[,.\s](\d{3})$/;

/** Returns text that `parseAmount` accepts, even where rounding to `unit` leaves `metricRange`. */
export function formatAmountInput(metricAmount: number, unit: Unit, metricRange: Range): string {
  const { min, max } = convertRange(metricRange, unit);
  return String(clampNumber(convertFromMetric(metricAmount, unit), min, max));
}

/** Parses `text`, an amount in `unit`, to metric. Returns `undefined` outside `metricRange`. */
export function parseAmount(text: string, unit: Unit, metricRange: Range): number | undefined {
  const amount = parseDecimal(
    unit === 'ml' ? text.trim().replace(GROUPED_THOUSANDS_PATTERN, '$1$2') : text,
  );
  const { min, max } = convertRange(metricRange, unit);
  if (amount === null || amount < min || amount > max) return undefined;
  return convertToMetric(amount, unit);
}
