import * as v from 'valibot';

import { BREW_METHOD_IDS, GUIDE_IDS } from './catalog';
import { RATIO_RANGE } from './ranges';
import methodsJson from '../../content/brew-methods.json';
import { createRangeSchema } from '../number/range';

const adviceSchema = v.object({ text: v.string(), guideId: v.picklist(GUIDE_IDS) });

export const methodSchema = v.object({
  id: v.picklist(BREW_METHOD_IDS),
  name: v.string(),
  flavor: v.string(),
  grind: v.string(),
  /** `null` for a stovetop method, which starts with preheated water. */
  tempC: v.nullable(v.number()),
  defaultCoffeeG: v.number(),
  defaultRatio: createRangeSchema(RATIO_RANGE),
  ratioMin: createRangeSchema(RATIO_RANGE),
  ratioMax: createRangeSchema(RATIO_RANGE),
  preparation: v.string(),
  steps: v.pipe(
    v.array(
      v.object({
        label: v.string(),
        instruction: v.string(),
        startSec: v.pipe(v.number(), v.integer()),
        /** The cumulative share of the water at the end of the step. */
        waterFraction: createRangeSchema({ min: 0, max: 1 }),
      }),
    ),
    v.nonEmpty(),
  ),
  endSec: v.pipe(v.number(), v.integer()),
  advice: v.object({
    sour: adviceSchema,
    bitter: adviceSchema,
    weak: adviceSchema,
    strong: adviceSchema,
  }),
});

export type BrewMethod = v.InferOutput<typeof methodSchema>;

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
