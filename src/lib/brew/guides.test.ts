import { GUIDE_IDS } from './catalog';
import { GUIDES } from './guides';

test('bundles one guide per identifier', () => {
  expect(GUIDES.map(({ id }) => id)).toEqual(GUIDE_IDS);
});

test.each(GUIDES)('$title has 250 to 450 words', ({ introduction, sections, fixes }) => {
  const texts = [
    introduction,
    ...sections.flatMap(({ paragraphs }) => paragraphs),
    ...fixes.flatMap(Object.values),
  ];

  const wordCount = texts.join(' ').split(' ').length;

  expect(wordCount).toBeGreaterThanOrEqual(250);
  expect(wordCount).toBeLessThanOrEqual(450);
});
