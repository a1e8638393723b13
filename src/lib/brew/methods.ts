import * as v from 'valibot';

import { BREW_METHOD_IDS, GUIDE_IDS } from './catalog';
import { RATIO_RANGE } from './ranges';
import methodsJson from '../../content/brew-methods.json';
import { createRangeSchema } from '../number/range';

const adviceSchema = v.object({ text: v.string(), guideId: v.picklist(GUIDE_IDS) });

const methodSchema = v.object({
  id: v.picklist(BREW_METHOD_IDS),
  name: v.string(),
  flavor: v.string(),
  ratioMin: createRangeSchema(RATIO_RANGE),
  ratioMax: createRangeSchema(RATIO_RANGE),
  advice: v.object({
    sour: adviceSchema,
    bitter: adviceSchema,
    weak: adviceSchema,
    strong: adviceSchema,
  }),
});

type BrewMethod = v.InferOutput<typeof methodSchema>;

export const BREW_METHODS = v.parse(v.array(methodSchema), methodsJson);

/** Looks up an untrusted `methodId`, such as a route parameter. */
export function findBrewMethod(methodId: string): BrewMethod | undefined {
  return BREW_METHODS.find((method) => method.id === methodId);
}

export function getBrewMethod(methodId: string): BrewMethod {
  const method = findBrewMethod(methodId);
  if (!method) throw new Error(`brew-methods.json has no entry for methodId "${methodId}"`);
  return method;
}
