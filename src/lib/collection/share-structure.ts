function isPlainObject(value: unknown): value is Record<string, unknown> {
  return value instanceof Object && Object.getPrototypeOf(value) === Object.prototype;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  const items = next.map((item, index) => shareStructure(previous[index], item));
  const isEqual =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isEqual ? previous : items;
}

function shareObject(previous: Record<string, unknown>, next: Record<string, unknown>): object {
  const keys = Object.keys(next);
  const properties = { ...next };
  let isEqual = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    properties[key] = shareStructure(previous[key], next[key]);
    isEqual &&= key in previous && properties[key] === previous[key];
  }
  return isEqual ? previous : properties;
}

/** Returns a value equal to `next` that reuses each unchanged array and plain object of `previous`. */
function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (previous === next) return next;
  if (Array.isArray(previous) && Array.isArray(next)) return shareArray(previous, next) as Value;
  if (isPlainObject(previous) && isPlainObject(next)) return shareObject(previous, next) as Value;
  return next;
}

/** Returns a function whose result equals its argument, and shares structure with its last result. */
export function createStructureSharer(): <Value>(value: Value) => Value {
  let previousValue: unknown;
  return (value) => {
    const sharedValue = shareStructure(previousValue, value);
    previousValue = sharedValue;
    return sharedValue;
  };
}
