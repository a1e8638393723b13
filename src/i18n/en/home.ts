export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  importBanner: { title: 'Paste your notes', caption: 'They turn into flashcards' },
} as const;
