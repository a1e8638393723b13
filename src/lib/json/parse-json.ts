import * as v from 'valibot';

/** Returns `undefined` when `json` is absent, malformed or invalid under `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
  json: string | null | undefined,
  schema: Schema,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
