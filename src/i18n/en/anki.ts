export const anki = {
  title: 'Anki import',
  opening: 'Opening your deck',
  importing_one: 'Importing {{count, number}} card',
  importing_other: 'Importing {{count, number}} cards',
  needsSpace: 'Not enough storage. Free some up, or choose fewer decks.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  pickFailed: 'Couldn’t open that file. Save it to this device and try again.',
  idle: {
    title: 'Bring your Anki decks',
    message: 'In Anki, choose Export and save an .apkg or .colpkg file. Then open it here.',
  },
  mediaCount_one: '{{count, number}} media file',
  mediaCount_other: '{{count, number}} media files',
  schedule: {
    title: 'Keep review schedule',
    on_zero: 'None of these cards has been studied',
    on_one: '{{count, number}} studied card keeps its due date',
    on_other: '{{count, number}} studied cards keep their due dates',
    off: 'Every card starts as new',
  },
  decks: {
    selected: '{{selectedCount, number}} of {{total, number}} decks',
    selectAll: 'Select all',
    selectNone: 'Clear',
    wholeFolder: 'All decks in {{name}}',
    partlyImported: '{{newCount, number}} new · {{importedCount, number}} already imported',
    imported: 'Already imported',
    showSamples: 'Show sample cards of {{name}}',
    hideSamples: 'Hide sample cards of {{name}}',
  },
  samples: {
    title: 'Sample cards',
    none: 'The first cards of this deck can’t be shown.',
    image: 'Picture',
    sound: 'Sound',
    reverse: 'Both ways',
    occlusion_one: '{{count, number}} hidden part',
    occlusion_other: '{{count, number}} hidden parts',
  },
  upToDate: {
    title: 'Nothing new',
    message: 'Every card in this file is already in your library.',
  },
  overLimit: {
    fewerDecks_one:
      'The free plan has room for {{count, number}} more card. Choose fewer decks, or get Pro.',
    fewerDecks_other:
      'The free plan has room for {{count, number}} more cards. Choose fewer decks, or get Pro.',
    noDeckFits_zero: 'The free plan is full. Delete some cards, or get Pro.',
    noDeckFits_one: 'The free plan has room for {{count, number}} more card. Pro has no limit.',
    noDeckFits_other: 'The free plan has room for {{count, number}} more cards. Pro has no limit.',
  },
  import_zero: 'Choose a deck',
  import_one: 'Import {{count, number}} card',
  import_other: 'Import {{count, number}} cards',
  result: {
    title_zero: 'No cards were added',
    title_one: '{{count, number}} card imported',
    title_other: '{{count, number}} cards imported',
    complete: 'Nothing was left out.',
    partial: 'Some things were left out.',
    sets: 'Added to',
    moreSets_one: 'And {{count, number}} more set in your library.',
    moreSets_other: 'And {{count, number}} more sets in your library.',
    leftOut: 'Left out',
    moreExamples: 'and {{count, number}} more',
    openLibrary: 'Open library',
  },
  skippedCards: {
    unreadableTemplate: {
      title_one: '{{count, number}} card with an unreadable template',
      title_other: '{{count, number}} cards with an unreadable template',
      advice: 'Check the card type in Anki, then export again.',
    },
    emptyFront: {
      title_one: '{{count, number}} card with nothing to ask',
      title_other: '{{count, number}} cards with nothing to ask',
      advice: 'The front is empty, or its blank is gone.',
    },
    textTooLong: {
      title_one: '{{count, number}} card that is too long',
      title_other: '{{count, number}} cards that are too long',
      advice: 'A front holds {{frontLimit, number}} characters and a back {{backLimit, number}}.',
    },
    missingMedia: {
      title_one: '{{count, number}} card without its picture or sound',
      title_other: '{{count, number}} cards without their picture or sound',
      advice: 'One side would have been empty.',
    },
  },
  skippedMedia: {
    missing: {
      title_one: '{{count, number}} missing picture or sound',
      title_other: '{{count, number}} missing pictures or sounds',
      advice: 'Anki only exports these with “Include media” on.',
    },
    remote: {
      title_one: '{{count, number}} picture or sound on the web',
      title_other: '{{count, number}} pictures or sounds on the web',
      advice: 'Nuthatch works offline and downloads nothing.',
    },
    unsupported: {
      title_one: '{{count, number}} unsupported file',
      title_other: '{{count, number}} unsupported files',
      advice: 'Cards take common picture and sound formats, but no video.',
    },
    tooLarge: {
      title_one: '{{count, number}} file that is too large',
      title_other: '{{count, number}} files that are too large',
      advice: 'A picture or sound can be up to {{megabytes, number}} MB.',
    },
  },
  failures: {
    damaged: {
      title: 'This deck can’t be read',
      message:
        'The file is damaged, incomplete or not from Anki. Nothing was imported. Download or export it again.',
    },
    encrypted: {
      title: 'This file has a password',
      message: 'Export the deck from Anki again, and open that file as it is.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'An Anki file can be up to {{gigabytes, number}} GB, with {{megabytes, number}} MB of card data. Export a few decks at a time.',
    },
    tooManyCards: {
      title: 'This file has too many cards',
      message: 'One import holds up to {{cardLimit, number}} cards. Export a few decks at a time.',
    },
    newerVersion: {
      title: 'This deck is from a newer Anki',
      message: 'Export it again with “Support older Anki versions” on, or update Nuthatch.',
    },
    noCards: {
      title: 'This deck has no cards',
      message: 'In Anki, pick a deck that has cards and export it again.',
    },
    noSpace: {
      title: 'Not enough storage',
      message: 'Nothing was imported. Free up some storage, then open the file again.',
    },
  },
} as const;
