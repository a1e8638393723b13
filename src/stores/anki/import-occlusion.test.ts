import { importOnFreshDevice } from '../../../test/support/anki-support';

const BUILT_IN_TEMPLATE = '<div style="display: none">{{cloze:Occlusion}}</div>{{Image}}';
const BUILT_IN_NOTE_TYPE = {
  isCloze: true,
  fields: ['Occlusion', 'Image'],
  templates: [[BUILT_IN_TEMPLATE, BUILT_IN_TEMPLATE]],
};
const ADD_ON_NOTE_TYPE = {
  fields: ['Image', 'Question Mask', 'Answer Mask'],
  templates: [['{{Question Mask}}{{Image}}', '{{Answer Mask}}{{Image}}']],
};

/** The headers of images that are 200 pixels wide and 100 high. */
const PNG_HEADER = Buffer.from('89504e470d0a1a0a0000000d49484452000000c800000064', 'hex');
const JPEG_HEADER = Buffer.from('ffd8ffe000084a4649460001ffc0001108006400c8030122', 'hex');

function importShapes(occlusion, { image = PNG_HEADER, cards = [{}] } = {}) {
  return importOnFreshDevice({
    notes: [{ noteType: BUILT_IN_NOTE_TYPE, fields: [occlusion, '<img src="a.png">'], cards }],
    media: image ? { 'a.png': image } : {},
  });
}

test.each([
  ['rect:left=.1:top=.2:width=.3:height=.4:oi=1', [0.1, 0.2, 0.3, 0.4]],
  ['ellipse:left=.1:top=.2:rx=.1:ry=.2', [0.1, 0.2, 0.2, 0.4]],
  ['polygon:points=.5,.1 .2,.6 .7,.4', [0.2, 0.1, 0.5, 0.5]],
  ['rect:left=-.1:top=.8:width=.3:height=.4', [0, 0.8, 0.2, 0.2]],
])('converts %s to a box on the image', async (shape, [x, y, width, height]) => {
  const { cards } = await importShapes(`{{c1::image-occlusion:${shape}}}`);

  expect(cards[0].occlusionBoxes).toEqual([{ variant: 1, x, y, width, height }]);
});

test.each([
  ['PNG', PNG_HEADER],
  ['JPEG', JPEG_HEADER],
])('scales a shape in pixels by the size of its %s', async (_format, image) => {
  const { cards } = await importShapes(
    '{{c1::image-occlusion:rect:left=20:top=20:width=50:height=10}}',
    { image },
  );

  expect(cards[0].occlusionBoxes).toEqual([
    { variant: 1, x: 0.1, y: 0.2, width: 0.25, height: 0.1 },
  ]);
});

test('makes one sibling per shape number', async () => {
  const shape = 'image-occlusion:rect:left=.1:top=.1:width=.1:height=.1';

  const { cards } = await importShapes(`{{c1::${shape}}}<br>{{c2::${shape}}}`, { cards: [{}, {}] });

  expect(cards).toMatchObject([
    { kind: 'occlusion', variant: 1, front: '', back: '', backMedia: [] },
    { kind: 'occlusion', variant: 2, occlusionBoxes: cards[0].occlusionBoxes },
  ]);
});

test('skips a note whose image is missing', async () => {
  const { step } = await importShapes(
    '{{c1::image-occlusion:rect:left=0:top=0:width=1:height=1}}',
    { image: null },
  );

  expect(step.report.skippedCards).toMatchObject([{ reason: 'missingMedia' }]);
});

test('reads the asked box from the mask of the Image Occlusion Enhanced add-on', async () => {
  const mask = `<svg width="200" height="100"><g><rect x="0" y="0" width="9" height="9"/>
    <g class="qshape"><rect x="20" y="20" width="50" height="10"/></g></g></svg>`;
  const media = { 'a.png': 'image', '1-Q.svg': mask, '1-A.svg': '<svg/>' };
  const fields = Object.keys(media).map((name) => `<img src="${name}">`);

  const { cards } = await importOnFreshDevice({
    notes: [{ noteType: ADD_ON_NOTE_TYPE, fields }],
    media,
  });

  expect(cards[0]).toMatchObject({
    kind: 'occlusion',
    frontMedia: [expect.stringMatching(/\.png$/)],
    backMedia: [],
    occlusionBoxes: [{ variant: 1, x: 0.1, y: 0.2, width: 0.25, height: 0.1 }],
  });
});

describe('a note of the Closet add-on', () => {
  const TEMPLATE = ['{{Title}}', '<div hidden>{{Boxes}}</div>{{Image}}'];
  const TWO_BOXES = '[#!occlusions [[rect1::20,20,50,10]]\n<br>[[recth2::0,50,100,50]]\n#]';

  async function importBoxes(boxes, { image = '<img src="a.png">', cards = [{}] } = {}) {
    const noteType = { fields: ['Title', 'Image', 'Boxes'], templates: cards.map(() => TEMPLATE) };
    const result = await importOnFreshDevice({
      notes: [{ noteType, fields: ['Wing', image, boxes], cards }],
      media: { 'a.png': PNG_HEADER },
    });
    return result.cards;
  }

  test('hides every box on its only card', async () => {
    const [card] = await importBoxes(TWO_BOXES);

    expect(card.occlusionBoxes).toEqual([
      { variant: 1, x: 0.1, y: 0.2, width: 0.25, height: 0.1 },
      { variant: 1, x: 0, y: 0.5, width: 0.5, height: 0.5 },
    ]);
  });

  test('has its image on the front', async () => {
    expect(await importBoxes(TWO_BOXES)).toMatchObject([
      { kind: 'occlusion', frontMedia: [expect.stringMatching(/\.png$/)], backMedia: [] },
    ]);
  });

  test('shows no box as text', async () => {
    expect(await importBoxes(TWO_BOXES)).toMatchObject([{ front: 'Wing', back: '' }]);
  });

  test('gives each of several cards the boxes of its number', async () => {
    expect(await importBoxes(TWO_BOXES, { cards: [{}, {}] })).toMatchObject([
      { occlusionBoxes: [{ x: 0.1 }] },
      { occlusionBoxes: [{ x: 0 }] },
    ]);
  });

  test.each([
    ['without an image', TWO_BOXES, 'Feathers'],
    ['with a malformed box', '[[rect1::20,20]]', 'Feathers<img src="a.png">'],
  ])('stays a plain card %s', async (_, boxes, image) => {
    expect(await importBoxes(boxes, { image })).toMatchObject([
      { kind: 'basic', back: 'Feathers' },
    ]);
  });
});
