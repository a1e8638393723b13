import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 150;

/** Returns the last `value` that stayed unchanged for `DEBOUNCE_MS`. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return;
    const timeout = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [value, debouncedValue]);

  return debouncedValue;
}
