export const search = {
  title: 'Search',
  fieldLabel: 'Search cards and sets',
  placeholder: 'Cards and sets',
  clear: 'Clear search',
  setCount_one: '{{count, number}} set',
  setCount_other: '{{count, number}} sets',
  truncatedCount: 'Best {{count, number}} cards',
  truncatedHint: 'More cards match. Add a word to narrow the search.',
  introduction: {
    title: 'Find any card',
    message: 'Type a few words from a card or a set’s name. Capitals and accents don’t matter.',
  },
  noResults: {
    title: 'No matches',
    message: 'Check the spelling, or try fewer words.',
  },
} as const;
