export const importNotes = {
  title: 'Import',
  notesLabel: 'Notes',
  placeholder: 'Paste or type your notes here, or open a .txt, .md, .csv or .tsv file.',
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
    questions: { title: 'Questions', sample: 'Largest bird?\nThe ostrich' },
    terms: { title: 'Terms', sample: 'nido – nest\nala: wing' },
    verses: { title: 'Lists and verses', sample: '1. First step\n3:16 A verse' },
    tables: { title: 'Tables', sample: 'Spreadsheets,\nAnki, Quizlet' },
  },
  summary: {
    pastedTitle: 'Pasted notes',
    subtitle: '{{length, number}} characters, too long to edit here',
  },
  clearDialog: { title: 'Clear your notes?', confirm: 'Clear' },
  replaceDialog: { title: 'Replace your notes with this file?', confirm: 'Replace' },
  format: {
    label: 'Format',
    auto: 'Auto',
    qa: 'Q/A lines',
    list: 'Numbered list',
    verse: 'Verses',
  },
  destination: {
    label: 'Save to',
    nameButton: 'Set name, {{name}}',
    nameTitle: 'Name the new set',
    folderButton: 'Folder, {{name}}',
    folderTitle: 'Folder for the new set',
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
  errors: {
    pasteTooLarge: {
      title: 'That’s too much text',
      message: 'Notes can be up to {{megabytes}} MB. Paste them in smaller parts.',
    },
    tooLarge: {
      title: 'That file is too large',
      message: 'Notes can be up to {{megabytes}} MB. Split the file and import each part.',
    },
    binary: {
      title: 'That isn’t a text file',
      message:
        'PDFs, pictures and Word or Excel files can’t be read. Copy the text and paste it here, or save the file as .txt or .csv.',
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
    unreadable: {
      title: 'Couldn’t open that file',
      message: 'If it’s stored in the cloud, download it to this device and try again.',
    },
  },
  tooManyCards: {
    title: 'That’s too many cards at once',
    message:
      'One import can hold up to {{limit, number}} cards. Split your notes and import each part.',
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
    message: 'The Verses format turns each stanza or paragraph into a card.',
    action: 'Use Verses',
  },
  duplicates: {
    badge: 'In set',
    label: 'already in this set',
    message_one: '{{count, number}} card is already in this set.',
    message_other: '{{count, number}} cards are already in this set.',
    action_one: 'Leave it out',
    action_other: 'Leave them out',
  },
  partialCount_one: '{{includedCount, number}} of {{count, number}} card',
  partialCount_other: '{{includedCount, number}} of {{count, number}} cards',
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
    count_one: '{{count, number}} line skipped',
    count_other: '{{count, number}} lines skipped',
    line: 'Line {{lineNumber, number}} · {{reason}}',
    reasons: {
      title: 'A title, not a card',
      unrecognized: 'Doesn’t make a card in this format',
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
