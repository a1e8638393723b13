import { importOnFreshDevice } from '../../../test/support/anki-support';

test('stores only the files that cards use, once each', async () => {
  const fields = ['<img src="a.png">', 'b'];

  const { runtime } = await importOnFreshDevice({
    notes: [{ fields }, { fields }],
    media: { 'a.png': 'a', 'unused.png': 'b' },
  });

  expect(runtime.services.mediaStorage.storedFiles.size).toBe(1);
});

test.each(['caf%C3%A9%201.png', 'cafe\u0301 1.png'])('finds "café 1.png" as "%s"', async (name) => {
  const { cards } = await importOnFreshDevice({
    notes: [{ fields: [`<img src="${name}">`, 'b'] }],
    media: { 'café 1.png': 'a' },
  });

  expect(cards[0].frontMedia).toHaveLength(1);
});

describe.each([
  ['<img src="gone.png">', { reason: 'missing', name: 'gone.png' }],
  [
    '<img src="https://example.org/a.png">',
    { reason: 'remote', name: 'https://example.org/a.png' },
  ],
  ['[sound:clip.mp4]', { reason: 'unsupported', name: 'clip.mp4' }],
])('a card with the unavailable media %s', (html, expected) => {
  const notes = [{ fields: [`Heart ${html}`, 'b'] }];

  test('is imported', async () => {
    const { step } = await importOnFreshDevice({ notes });

    expect(step.report.cardCount).toBe(1);
  });

  test('has that media reported as skipped', async () => {
    const { step } = await importOnFreshDevice({ notes });

    expect(step.report.skippedMedia).toMatchObject([expected]);
  });
});

test.each([
  ['front', ['<img src="gone.png">', 'Heart']],
  ['back', ['Heart', '<img src="gone.png">']],
])('skips a card whose %s is only a missing image', async (_side, fields) => {
  const { step } = await importOnFreshDevice({ notes: [{ fields }] });

  expect(step.report.skippedCards).toEqual([
    { reason: 'missingMedia', cardCount: 1, excerpt: 'Heart' },
  ]);
});
