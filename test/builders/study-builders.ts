import { seedSet } from './library-builders';

const VERSE_CARDS = [
  { front: 'Winter Song 1:1', back: 'The wood is my shelter; I shall not hurry.' },
  {
    front: 'Winter Song 1:2',
    back: 'It keeps my seeds in the folded bark: it leads me beside the frozen river.',
  },
  {
    front: 'Winter Song 1:3',
    back: 'Though the snow lies deep on every branch, I will say, “Morning isn’t far.”',
  },
];

export function buildLongText(length) {
  const sentence = 'A nuthatch walks down the trunk and finds what other birds have missed. ';
  return sentence.repeat(Math.ceil(length / sentence.length)).slice(0, length - 9) + ' The end.';
}

/** Returns the options of `renderApp` or `openApp` for `path` on a device with the set `set-1`. */
export function buildStudyDevice(path, { options = {}, ...setOptions } = {}) {
  return {
    path,
    seed: (transaction) =>
      seedSet(transaction, { name: 'Winter Song', cards: VERSE_CARDS, ...options, ...setOptions }),
  };
}
