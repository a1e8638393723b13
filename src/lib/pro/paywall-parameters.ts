import * as v from 'valibot';

import { PAYWALL_REASONS } from './paywall-reasons';

/** An absolute path other than the Paywall's. It excludes URLs, including `//host` and `/\host`. */
const IN_APP_PATH_PATTERN = /^\/(?!paywall)([a-z]|$)/;

const parametersSchema = v.object({
  reason: v.fallback(v.picklist(PAYWALL_REASONS), 'general'),
  nextHref: v.fallback(v.nullable(v.pipe(v.string(), v.regex(IN_APP_PATH_PATTERN))), null),
});

/** Replaces each absent or invalid route parameter with its default value. */
export function parsePaywallParameters(parameters: object): v.InferOutput<typeof parametersSchema> {
  return v.parse(parametersSchema, parameters);
}
