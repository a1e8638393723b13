import { screen } from '@testing-library/react-native';

import { listCards } from '@/db/cards/cards';

import { enterText, pressButtons, pressControl } from '../actions/user-actions';
import { seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const CLOZE_CARD = { kind: 'cloze', variant: 1, front: 'The {{c1::node}} fires' };

function renderCardEditor(card) {
  return renderApp({
    path: '/cards/set-1-card-1',
    seed: (transaction) => seedSet(transaction, { cards: [{ front: '', back: '', ...card }] }),
    configure: ({ mediaStorage }) => mediaStorage.writeFile('word.mp3', Uint8Array.of(1)),
  });
}

async function saveAndListCards({ database }) {
  await pressControl('Save');
  return listCards(database, 'set-1', 10);
}

test('saves a topic', async () => {
  const runtime = await renderCardEditor({ front: 'Class' });

  await enterText('Topic', ' Digoxin ');

  expect(await saveAndListCards(runtime)).toMatchObject([{ topic: 'Digoxin' }]);
});

test('saves a tapped word as a deletion with its hint', async () => {
  const runtime = await renderCardEditor({ front: 'The node fires' });

  await pressControl('Blanks');
  await pressControl('node', 'checkbox');
  await enterText('Hint for node', 'tissue');

  expect(await saveAndListCards(runtime)).toMatchObject([
    { front: 'The {{c1::node::tissue}} fires' },
  ]);
});

test('shows no cloze marks in the text field', async () => {
  await renderCardEditor(CLOZE_CARD);

  await pressControl(/^Edit the front/);

  expect(screen.getByLabelText('Front')).toHaveDisplayValue('The node fires');
});

test('counts the cards of the deletions', async () => {
  await renderCardEditor({ ...CLOZE_CARD, front: '{{c1::a}} or {{c2::b}}' });

  expect(screen.getByText('Makes 2 cards, one for each blank.')).toBeOnTheScreen();
});

test('labels the preview of a formula with words', async () => {
  await renderCardEditor({ front: 'Energy' });

  await enterText('Front', '\\(E = mc^2\\)');

  expect(screen.getByLabelText('E equals mc squared')).toBeOnTheScreen();
});

test('shows the source of an invalid formula', async () => {
  await renderCardEditor({ front: '\\(\\frac{1\\)' });

  expect(screen.getByText('\\(\\frac{1\\)')).toBeOnTheScreen();
});

test('accepts a picture as the whole front', async () => {
  const runtime = await renderCardEditor({});

  await pressButtons(['Picture on the front', 'Choose from your photos']);

  expect(await saveAndListCards(runtime)).toMatchObject([
    { frontMedia: [expect.stringMatching(/\.jpg$/)] },
  ]);
});

test('offers system settings when the camera is denied', async () => {
  const { services } = await renderCardEditor({});
  services.imagePicker.pickImages.mockResolvedValue('denied');

  await pressButtons(['Picture on the back', 'Take a photo', 'Open system settings']);

  expect(services.device.openSystemSettings).toHaveBeenCalled();
});

test('shows a placeholder for a missing picture', async () => {
  await renderCardEditor({ frontMedia: ['cell.png'] });

  expect(screen.getByText('This picture is missing')).toBeOnTheScreen();
});

test('adjusts an occlusion box without a drag', async () => {
  const runtime = await renderCardEditor({ frontMedia: ['cell.png'] });

  await pressButtons(['Hide parts', 'Add a box', 'Move right']);
  await pressControl('Resize', 'radio');
  await pressButtons(['Wider', 'Done']);

  expect(await saveAndListCards(runtime)).toMatchObject([
    { kind: 'occlusion', occlusionBoxes: [{ x: 0.37, width: 0.32 }] },
  ]);
});

test.each([
  ['its Delete button', ['Delete box', 'Done']],
  ['its picture', ['Done', 'Remove the front picture']],
])('removes an occlusion box with %s', async (_, buttonNames) => {
  const runtime = await renderCardEditor({ front: 'Cell', frontMedia: ['cell.png'] });
  await pressButtons(['Hide parts', 'Add a box']);

  await pressButtons(buttonNames);

  expect(await saveAndListCards(runtime)).toMatchObject([{ kind: 'basic', occlusionBoxes: [] }]);
});

test('plays a sound', async () => {
  const { services } = await renderCardEditor({ frontMedia: ['word.mp3'] });

  await pressControl('Play sound');

  expect(services.audio.playedClipUris).toEqual(['file:///media/word.mp3']);
});

test('stops a sound that is removed', async () => {
  const { services } = await renderCardEditor({ frontMedia: ['word.mp3'] });

  await pressButtons(['Play sound', 'Remove sound']);

  expect(services.audio.clip).toBeNull();
});
