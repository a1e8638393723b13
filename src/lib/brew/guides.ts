import * as v from 'valibot';

import { GUIDE_IDS } from './catalog';
import guidesJson from '../../content/brew-guides.json';

const guideSchema = v.object({
  id: v.picklist(GUIDE_IDS),
  title: v.string(),
  summary: v.string(),
  introduction: v.string(),
  /** The caption of the drawing, which is also its text alternative. */
  figureCaption: v.string(),
  legend: v.pipe(v.array(v.object({ label: v.string(), detail: v.string() })), v.length(3)),
  sections: v.array(v.object({ heading: v.string(), paragraphs: v.array(v.string()) })),
  fixes: v.pipe(v.array(v.object({ symptom: v.string(), fix: v.string() })), v.nonEmpty()),
});

export type Guide = v.InferOutput<typeof guideSchema>;

export const GUIDES = v.parse(v.array(guideSchema), guidesJson);

export function findGuide(guideId: string): Guide | undefined {
  return GUIDES.find((guide) => guide.id === guideId);
}
