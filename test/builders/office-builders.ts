import { strToU8, zipSync } from 'fflate';

import { readNotesFile } from '@/lib/import/read-notes-file';

import { createMemoryFile } from '../fakes/files.fake';

/** Each relationship is `[id, type, target]`. */
function buildRelationships(relationships) {
  const elements = relationships.map(
    ([id, type, target]) => `<Relationship Id="${id}" Type="urn:test/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

function buildPackage(mainPartName, parts) {
  const allParts = {
    '_rels/.rels': buildRelationships([['main', 'officeDocument', mainPartName]]),
    ...parts,
  };
  return zipSync(
    Object.fromEntries(Object.keys(allParts).map((name) => [name, strToU8(allParts[name])])),
  );
}

export function escapeXml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}

export function buildWordRun(text, properties = '') {
  return `<w:r><w:rPr>${properties}</w:rPr><w:t>${escapeXml(text)}</w:t></w:r>`;
}

export function buildWordParagraph(text, properties = '') {
  return `<w:p><w:pPr>${properties}</w:pPr>${buildWordRun(text)}</w:p>`;
}

export function buildWordImage(imageName) {
  return `<w:p><w:r><w:drawing><a:blip r:embed="${imageName}"/></w:drawing></w:r></w:p>`;
}

export function buildDocx(body, { styles = '', numbering = '', imageNames = [] } = {}) {
  return buildPackage('word/document.xml', {
    'word/document.xml': `<w:document><w:body>${body}</w:body></w:document>`,
    'word/styles.xml': `<w:styles>${styles}</w:styles>`,
    'word/numbering.xml': `<w:numbering>${numbering}</w:numbering>`,
    'word/_rels/document.xml.rels': buildRelationships([
      ['styles', 'styles', 'styles.xml'],
      ['numbering', 'numbering', 'numbering.xml'],
      ...imageNames.map((name) => [name, 'image', `media/${name}`]),
    ]),
    ...Object.fromEntries(imageNames.map((name) => [`word/media/${name}`, 'pixels'])),
  });
}

/** Stores `slides` under descending part names, as a reordered presentation does. */
export function buildPptx(slides) {
  const slideNames = slides.map((_, index) => `slide${slides.length - index}.xml`);
  const slideRelationships = buildRelationships([
    ['image', 'image', '../media/image1.png'],
    ['diagram', 'diagramData', '../diagrams/data1.xml'],
  ]);
  const slideParts = slideNames.flatMap((name, index) => [
    [`ppt/slides/${name}`, `<p:sld><p:spTree>${slides[index]}</p:spTree></p:sld>`],
    [`ppt/slides/_rels/${name}.rels`, slideRelationships],
  ]);
  const slideIds = slideNames.map((name) => `<p:sldId id="256" r:id="${name}"/>`);
  return buildPackage('ppt/presentation.xml', {
    'ppt/presentation.xml': `<p:presentation>${slideIds.join('')}</p:presentation>`,
    'ppt/_rels/presentation.xml.rels': buildRelationships(
      slideNames.map((name) => [name, 'slide', `slides/${name}`]),
    ),
    'ppt/media/image1.png': 'pixels',
    'ppt/diagrams/data1.xml':
      '<dgm:ptLst><dgm:pt><dgm:t><a:p><a:r><a:t>Assess</a:t></a:r></a:p></dgm:t></dgm:pt></dgm:ptLst>',
    ...Object.fromEntries(slideParts),
  });
}

/** Each sheet is `{ name, rows, state }`, where `rows` is XML. */
export function buildXlsx(sheets, { styles = '', sharedStrings = '', properties = '' } = {}) {
  const sheetElements = sheets.map(
    ({ name, state = 'visible' }) => `<sheet name="${name}" state="${state}" r:id="${name}"/>`,
  );
  return buildPackage('xl/workbook.xml', {
    'xl/workbook.xml': `<workbook>${properties}${sheetElements.join('')}</workbook>`,
    'xl/styles.xml': `<styleSheet>${styles}</styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings}</sst>`,
    'xl/_rels/workbook.xml.rels': buildRelationships([
      ['styles', 'styles', 'styles.xml'],
      ['strings', 'sharedStrings', '/xl/sharedStrings.xml'],
      ...sheets.map(({ name }) => [name, 'worksheet', `${name}.xml`]),
    ]),
    ...Object.fromEntries(
      sheets.map(({ name, rows }) => [`xl/${name}.xml`, `<sheetData>${rows}</sheetData>`]),
    ),
  });
}

/** Takes the parameters of `createMemoryFile`. Every image is stored as "stored.png". */
export async function readSections(name, content, sizeBytes?) {
  const { sections } = await readNotesFile(createMemoryFile(name, content, sizeBytes), {
    reportProgress: async () => {},
    storeImage: async () => 'stored.png',
  });
  return sections;
}
