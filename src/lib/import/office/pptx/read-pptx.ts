import { groupItems } from '@/lib/collection/group-items';
import { formatImageReference } from '@/lib/import/office/images';
import { formatHeading, joinLines } from '@/lib/import/office/markdown';
import type { OfficePackage } from '@/lib/import/office/office-package';
import type { NotesSection } from '@/lib/import/office/read-office-file';
import { NotesFileError } from '@/lib/import/read-notes-error';

import { readSlide, type Slide } from './read-slide';

const MIN_LOGO_SLIDE_COUNT = 3;

/** The end of the title of a slide that continues the previous one: "Causes (cont’d)". */
const CONTINUATION_SUFFIX = /[\s,–-]{1,3}\(?cont(?:inued|['’.]?d)?[.…]{0,3}\)?$/i;

/** Returns the images that most of `slides` show, which decorate instead of teach. */
function findLogoPartNames(slides: Slide[]): Set<string | undefined> {
  const partNames = slides.flatMap((slide) => [...new Set(slide.imagePartNames)]);
  const logoGroups = [...groupItems(partNames, (partName) => partName)].filter(
    ([, uses]) => uses.length >= MIN_LOGO_SLIDE_COUNT && uses.length > slides.length / 2,
  );
  return new Set(logoGroups.map(([partName]) => partName));
}

/** The subtitle and the images of a cover name the author and the school, not the subject. */
function omitCoverDetails(slides: Slide[]): Slide[] {
  const [firstSlide, ...otherSlides] = slides;
  // A deck of only title slides uses each subtitle as the answer to its title.
  const hasCover = firstSlide?.isTitleSlide && otherSlides.some((slide) => !slide.isTitleSlide);
  if (!hasCover) return slides;
  return [{ ...firstSlide, subtitleItems: [], imagePartNames: [] }, ...otherSlides];
}

function formatSlides(slides: Slide[]): string {
  const logoPartNames = findLogoPartNames(slides);
  const blocks: string[][] = [];
  let previousTitle = '';

  for (const slide of slides) {
    const title = slide.title.replace(CONTINUATION_SUFFIX, '');
    if (title !== '' && title !== previousTitle) {
      blocks.push(formatHeading(title, slide.isTitleSlide ? 1 : 2));
      previousTitle = title;
    }
    const imageItems = slide.imagePartNames
      .filter((partName) => !logoPartNames.has(partName))
      .map((partName) => `- ${formatImageReference(partName)}`);
    blocks.push(slide.subtitleItems, slide.listItems, imageItems, slide.tableLines);
  }
  return joinLines(blocks.flat());
}

/** Converts a presentation to one section of Markdown, with a heading per slide in slide order. */
export async function readPptx(
  officePackage: OfficePackage,
  presentationPartName: string,
): Promise<NotesSection[]> {
  const { byId } = await officePackage.readRelationships(presentationPartName);
  const slides: Slide[] = [];
  for (const { attributes } of await officePackage.readElements(presentationPartName, ['sldId'])) {
    const relationshipId = attributes['r:id'];
    // The section list repeats each slide without a relationship.
    if (relationshipId === undefined) continue;
    const slidePartName = byId.get(relationshipId);
    if (!slidePartName) throw new NotesFileError('damaged', `slide "${relationshipId}" is absent`);
    slides.push(await readSlide(officePackage, slidePartName));
  }
  return [{ name: '', text: formatSlides(omitCoverDetails(slides)) }];
}
