import { buildCsvFileName } from './csv-file-name';

test.each([
  ['Cell structure', 'Cell structure.csv'],
  ['Unit 3/4: "Why?"', 'Unit 3 4 Why.csv'],
  ['../100% #1', '100 1.csv'],
  ['Élève (Москва) हिन्दी', 'Élève (Москва) हिन्दी.csv'],
  ['???', 'cards.csv'],
])('names the file of "%s" "%s"', (setName, expectedFileName) => {
  expect(buildCsvFileName(setName)).toBe(expectedFileName);
});
