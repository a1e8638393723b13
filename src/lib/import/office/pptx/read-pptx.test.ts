import { buildPptx, readSections } from '../../../../../test/builders/office-builders';

const PICTURE = '<p:pic><p:blipFill><a:blip r:embed="image"/></p:blipFill></p:pic>';

async function readSlides(...slides) {
  const [{ text }] = await readSections('a.pptx', buildPptx(slides));
  return text;
}

function buildParagraph(text, properties = '') {
  return `<a:p>${properties}<a:r><a:t>${text}</a:t></a:r></a:p>`;
}

function buildShape(type, ...paragraphs) {
  const placeholder = `<p:nvSpPr><p:nvPr><p:ph type="${type}"/></p:nvPr></p:nvSpPr>`;
  return `<p:sp>${placeholder}<p:txBody>${paragraphs.join('')}</p:txBody></p:sp>`;
}

function buildTextBox(text, topOffset) {
  return `<p:sp><p:spPr><a:xfrm><a:off y="${topOffset}"/></a:xfrm></p:spPr>${buildParagraph(text)}</p:sp>`;
}

function buildTitleSlide(title, subtitle) {
  return (
    buildShape('ctrTitle', buildParagraph(title)) + buildShape('subTitle', buildParagraph(subtitle))
  );
}

function buildSlide(title, ...paragraphs) {
  return buildShape('body', ...paragraphs) + buildShape('title', buildParagraph(title));
}

test('follows the slide order instead of the part names', async () => {
  expect(await readSlides(buildSlide('First'), buildSlide('Second'))).toBe('## First\n\n## Second');
});

test('nests bullets by level', async () => {
  const slide = buildSlide(
    'Signs',
    buildParagraph('Lungs'),
    buildParagraph('Crackles', '<a:pPr lvl="2"/>'),
  );

  expect(await readSlides(slide)).toBe('## Signs\n\n- Lungs\n  - Crackles');
});

test('letters automatically numbered options', async () => {
  const option = buildParagraph('x', '<a:pPr><a:buAutoNum type="alphaUcPeriod"/></a:pPr>');

  expect(await readSlides(buildSlide('Which?', option, option))).toBe('## Which?\n\nA. x\nB. x');
});

test('omits the footer', async () => {
  const slide = buildSlide('Signs') + buildShape('ftr', buildParagraph('NURS 201'));

  expect(await readSlides(slide)).toBe('## Signs');
});

test.each(['Signs', 'Signs (cont’d)', 'Signs, continued'])(
  'continues "Signs" on the slide %j',
  async (title) => {
    const slides = [
      buildSlide('Signs', buildParagraph('a')),
      buildSlide(title, buildParagraph('b')),
    ];

    expect(await readSlides(...slides)).toBe('## Signs\n\n- a\n- b');
  },
);

test('takes the top text box for a missing title', async () => {
  expect(await readSlides(buildTextBox('Crackles', 900) + buildTextBox('Signs', 100))).toBe(
    '## Signs\n\n- Crackles',
  );
});

test('keeps a subscript', async () => {
  const paragraph =
    '<a:p><a:r><a:t>CO</a:t></a:r><a:r><a:rPr baseline="-25000"/><a:t>2</a:t></a:r></a:p>';

  expect(await readSlides(buildSlide('Gas', paragraph))).toBe('## Gas\n\n- CO₂');
});

test('reads the text of a diagram', async () => {
  expect(await readSlides(`${buildSlide('Steps')}<dgm:relIds r:dm="diagram"/>`)).toBe(
    '## Steps\n\n- Assess',
  );
});

test('lists an image under its slide', async () => {
  expect(await readSlides(buildSlide('ECG') + PICTURE)).toBe('## ECG\n\n- ![](media:stored.png)');
});

test('omits an image that every slide repeats', async () => {
  const slides = ['A', 'B', 'C'].map((title) => buildSlide(title) + PICTURE);

  expect(await readSlides(...slides)).toBe('## A\n\n## B\n\n## C');
});

test('omits the subtitle of a cover', async () => {
  expect(await readSlides(buildTitleSlide('Heart', 'Dr. Lee'), buildSlide('Signs'))).toBe(
    '# Heart\n\n## Signs',
  );
});

test('keeps the subtitles of a deck of title slides', async () => {
  const text = await readSlides(buildTitleSlide('nido', 'nest'), buildTitleSlide('ala', 'wing'));

  expect(text).toBe('# nido\n\n- nest\n\n# ala\n\n- wing');
});
