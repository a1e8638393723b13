import { getTitleLayout } from './get-title-layout';

test.each([
  ['Cardiac drugs', 190, { variant: 'title', numberOfLines: 2 }],
  ['Pharmacokinetics', 242, { variant: 'heading', numberOfLines: 2 }],
  ['Pharmacokinetics', 172, { variant: 'bodyStrong', numberOfLines: 2 }],
  ['Electroencephalography', 172, { variant: 'bodyStrong', numberOfLines: 1 }],
  ['日本語能力試験の漢字と語彙', 172, { variant: 'title', numberOfLines: 2 }],
])('fits %s into %i points', (title, width, expectedLayout) => {
  expect(getTitleLayout(title, width, false)).toEqual(expectedLayout);
});
