const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses an unsigned number with a decimal comma or point. Returns `null` for other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
