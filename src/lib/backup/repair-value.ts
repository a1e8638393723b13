import * as v from 'valibot';

const MAX_CORRECTION_COUNT = 20;
const PLACEHOLDER_VALUES = [0, false, '?', [], {}];

/** Returns `value` changed to resolve `issue`, or `undefined` when nothing of it can be kept. */
function resolveIssue(value: unknown, { type, requirement, path }: v.GenericIssue): unknown {
  if (path) {
    return Array.isArray(value) ? value.filter((_, index) => index !== path[0].key) : undefined;
  }
  switch (type) {
    case 'min_value':
    case 'max_value':
      return requirement;
    case 'integer':
      return Math.round(Number(value));
    case 'max_length':
      return (value as string | unknown[]).slice(0, Number(requirement));
    default:
      return undefined;
  }
}

function correctValue(schema: v.GenericSchema, initialValue: unknown): unknown {
  let value = initialValue;
  for (let count = 0; count < MAX_CORRECTION_COUNT && value !== undefined; count++) {
    const { issues } = v.safeParse(schema, value, { abortEarly: true });
    if (!issues) return value;
    value = resolveIssue(value, issues[0]);
  }
  return undefined;
}

/**
 * Returns the first of these that `schema` accepts once clamped: `value`, `defaultValue`, the first
 * option of a picklist, a placeholder. Returns `undefined` when it accepts none.
 */
export function repairValue(
  schema: v.GenericSchema & { options?: readonly unknown[] },
  value: unknown,
  defaultValue: unknown,
): unknown {
  return [value, defaultValue, schema.options?.[0], ...PLACEHOLDER_VALUES]
    .map((candidate) => correctValue(schema, candidate))
    .find((candidate) => candidate !== undefined);
}
