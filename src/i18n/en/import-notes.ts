export const importNotes = {
  title: 'Import',
  notesLabel: 'Your notes',
  placeholder: 'Paste or type your notes here. Cards appear as you go.',
  tabs: {
    label: 'Show',
    notes: 'Notes',
    cards_zero: 'Cards',
    cards_one: '{{count, number}} card',
    cards_other: '{{count, number}} cards',
    includedCards_one: '{{includedCount, number}} of {{count, number}} card',
    includedCards_other: '{{includedCount, number}} of {{count, number}} cards',
  },
  finishTyping: 'Done typing',
  paste: 'Paste',
  reading: 'Reading your file',
  parsing: 'Making cards…',
  saving: 'Saving your cards',
  draftKept: 'Your notes are kept in Import',
  openFile: 'Open a file',
  tryExample: 'Try an example',
  clear: 'Clear notes',
  defaultFolderName: 'My notes',
  defaultSetName: 'Notes, {{date}}',
  example: [
    'Garden birds',
    '',
    'Which bird walks down trees?',
    'The nuthatch',
    '',
    'Cache – a hidden store of seeds',
    'Clutch: the eggs of one nesting',
    '',
    'Why do birds fluff up in winter?',
    'The trapped air keeps them warm',
    '',
    'Fledgling – a chick that has left the nest',
    'Molt – to swap worn feathers for new',
  ].join('\n'),
  guide: {
    chooseFile: 'Choose a file',
    fileTypes: 'Word, PowerPoint, Excel, Anki, CSV, text',
    questions: { title: 'Questions', sample: 'Largest bird?\nThe ostrich' },
    terms: { title: 'Terms', sample: 'nido – nest\nala: wing' },
    verses: { title: 'Lists and verses', sample: '1. First step\n3:16 A verse' },
    outlines: { title: 'Outlines', sample: 'Feather types\n• Down' },
  },
  summary: {
    pastedTitle: 'Pasted notes',
    pastedSubtitle: '{{length, number}} characters, too long to edit here',
    fileSubtitle: 'Tap a card to change it. Your file stays as it is.',
  },
  unsavedMessage: 'The notes here haven’t been saved as cards yet.',
  clearDialog: { title: 'Clear your notes?', confirm: 'Clear' },
  replaceDialog: { title: 'Replace your notes?', confirm: 'Replace', append: 'Keep both' },
  format: {
    label: 'Format',
    auto: 'Auto',
    qa: 'Q/A lines',
    list: 'Numbered list',
    verse: 'Verses',
  },
  destination: {
    title: 'Save to',
    button: 'Save to, {{name}}',
    newSetIn: 'New set in {{name}}',
    rename: 'Rename',
    nameTitle: 'Name the new set',
    folder: 'Folder',
    folderTitle: 'Folder for the new set',
  },
  options: {
    sheet: 'Sheet',
    sheetName: '{{name}} ({{number}} of {{total}})',
    columns: 'Columns',
    column: 'Column {{number}}',
    header: 'First row is a header',
    roles: { front: 'Front', back: 'Back', topic: 'Topic', unused: 'Skip' },
    showCards: 'Show cards',
    swapAll: 'Swap table sides',
    shouldSplitListItems: {
      enable: 'Split into terms and definitions',
      disable: 'Keep as a numbered list',
    },
    shouldJoinListItems: { enable: 'One card for each list', disable: 'One card for each item' },
  },
  entry: {
    picture: 'Picture',
    hint: 'Edit, swap, split or join this card',
    include: 'Include {{front}}',
    edit: 'Edit card',
    addAnswer: 'Add an answer',
    swap: 'Swap front and back',
    split: 'Split in two',
    splitTitle: 'Where should it split?',
    splitHere: 'Split here',
    splitBefore: 'Split here, before {{text}}',
    join: 'Join to the card above',
    revert: 'Undo my changes',
  },
  flagged: {
    count: '{{count, number}} to check',
    noAnswer: 'No answer yet. Tap to add one.',
    repeat: 'Repeats an earlier card',
    existing: 'Already in this set',
  },
  failures: {
    pdf: {
      title: 'PDF files can’t be opened',
      message:
        'Select the text in your PDF reader, copy it and paste it here. If you have the Word or PowerPoint original, open that instead.',
    },
    legacyWord: {
      title: 'That’s an older Word file (.doc)',
      message: 'Open it in Word, Pages or Google Docs, save it as .docx, and open that copy here.',
    },
    legacyExcel: {
      title: 'That’s an older Excel file (.xls)',
      message:
        'Open it in Excel, Numbers or Google Sheets, save it as .xlsx, and open that copy here.',
    },
    legacyPowerPoint: {
      title: 'That’s an older PowerPoint file (.ppt)',
      message:
        'Open it in PowerPoint, Keynote or Google Slides, save it as .pptx, and open that copy here.',
    },
    unsupported: {
      title: 'That kind of file can’t be opened',
      message:
        'Save it as Word (.docx), PowerPoint (.pptx), Excel (.xlsx), CSV or plain text, or copy the text and paste it here.',
    },
    passwordProtected: {
      title: 'That file has a password',
      message:
        'Open it in Word, PowerPoint or Excel, save a copy without the password, and open that copy here.',
    },
    damaged: {
      title: 'That file is damaged',
      message: 'It may not have finished downloading. Download or save it again, then try again.',
    },
    notUtf8: {
      title: 'That file isn’t saved as UTF-8',
      message:
        'Save it again with UTF-8 encoding (“CSV UTF-8” in Excel), or copy the text and paste it here.',
    },
    empty: {
      title: 'That file is empty',
      message: 'Choose another file, or paste your notes here.',
    },
    textTooLarge: {
      title: 'That file is too large',
      message:
        'Notes can be up to {{textMegabytes}} MB of text. Split the file and import each part.',
    },
    officeFileTooLarge: {
      title: 'That file is too large',
      message:
        'Word, PowerPoint and Excel files can be up to {{fileMegabytes}} MB. Remove its videos or split it, then try again.',
    },
    officeXmlTooLarge: {
      title: 'That file holds too much',
      message:
        'Its text and formatting come to over {{xmlMegabytes}} MB once unpacked. Split the file and import each part.',
    },
    pasteTooLarge: {
      title: 'That’s too much text',
      message: 'Notes can be up to {{textMegabytes}} MB. Paste them in smaller parts.',
    },
    clipboardEmpty: {
      title: 'Nothing to paste',
      message: 'Copy your notes in another app first. If your phone asks, allow pasting.',
    },
    storageFull: {
      title: 'Not enough storage',
      message: 'There’s no room for this file’s pictures. Free up some storage and try again.',
    },
    unreadable: {
      title: 'Couldn’t open that file',
      message: 'Save or download it to this device, then choose it with the file button above.',
    },
  },
  tooManyCards: {
    title: 'That’s too many cards at once',
    message:
      'One import can hold up to {{limit, number}} cards. Split your notes and import each part.',
  },
  parseFailed: {
    title: 'Couldn’t make cards',
    message: 'Your notes are still here. Another format may work.',
    action: 'Try again',
  },
  noCards: {
    title: 'No cards yet',
    autoMessage:
      'End a question with “?” and put its answer on the next line, or write “term – meaning”. For a passage to learn by heart, choose the Verses format.',
    formatMessage: 'Nothing here fits the {{formatName}} format.',
    action: 'Use Auto',
  },
  verseSuggestion: {
    title: 'Learning this by heart?',
    message: 'The Verses format splits a text into short parts to learn one by one.',
    action: 'Use Verses',
  },
  existing: {
    message_one: '{{count, number}} card is already in this set.',
    message_other: '{{count, number}} cards are already in this set.',
    action_one: 'Leave it out',
    action_other: 'Leave them out',
  },
  missingMedia_one:
    '{{count, number}} picture or sound couldn’t be brought along. You can add a picture when you edit a card.',
  missingMedia_other:
    '{{count, number}} pictures or sounds couldn’t be brought along. You can add a picture when you edit a card.',
  csv: {
    preparing: 'Preparing your file',
    cardsOmitted_one:
      'A CSV holds only text, so {{count, number}} picture or sound card was left out.',
    cardsOmitted_other:
      'A CSV holds only text, so {{count, number}} picture or sound cards were left out.',
    mediaOmitted: 'A CSV holds only text, so pictures and sounds were left out.',
    onlyMedia:
      'These cards need their pictures or sounds, which a CSV can’t hold. Export a backup instead.',
  },
  skipped: {
    makeCard: 'Make a card',
    makeCardLabel: 'Make a card from line {{lineNumber, number}}',
    count_one: '{{count, number}} line skipped',
    count_other: '{{count, number}} lines skipped',
    line: 'Line {{lineNumber, number}} · {{reason}}',
    reasons: {
      unrecognized: 'No card found',
      unevenColumns: 'The rows have different numbers of columns',
      emptyFront: 'The front is empty',
      frontTooLong: 'The front is over {{maxFrontLength, number}} characters',
      backTooLong: 'The back is over {{maxBackLength, number}} characters',
    },
  },
  save_zero: 'Save cards',
  save_one: 'Save {{count, number}} card',
  save_other: 'Save {{count, number}} cards',
  saved_one: '{{count, number}} card saved',
  saved_other: '{{count, number}} cards saved',
} as const;
