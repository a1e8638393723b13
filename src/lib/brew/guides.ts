import * as v from 'valibot';

import guidesJson from '../../content/brew-guides.json';
import { GUIDE_IDS } from './catalog';

const guideSchema = v.object({
  id: v.picklist(GUIDE_IDS),
  title: v.string(),
  summary: v.string(),
  introduction: v.string(),
  /** The caption of the drawing, which is also its text alternative. */
  figureCaption: v.string(),
  sections: v.array(v.object({ heading: v.string(), paragraphs: v.array(v.string()) })),
  fixes: v.pipe(v.array(v.object({ symptom: v.string(), fix: v.string() })), v.nonEmpty()),
});

export type Guide = v.InferOutput<typeof guideSchema>;

export const GUIDES = v.parse(v.array(guideSchema), guidesJson);

export function findGuide(guideId: string): Guide | undefined {
  return GUIDES.find((guide) => guide.id === guideId);
}
