const STORAGE_ADVICE = 'Free up some storage and try again.';

export const backup = {
  title: 'Backup',
  export: 'Export a backup',
  restored: 'Backup restored',
  intro: {
    title: 'Keep your work safe',
    message: 'It lives only on this device. Export it as one file, and keep that somewhere else.',
  },
  counts: { cards: 'Cards', sets: 'Sets', sessions: 'Sessions', brews: 'Brews' },
  number: '{{value, number}}',
  pickFile: { title: 'Restore from a file', subtitle: 'Choose one you exported' },
  local: {
    automatic: {
      title: 'Automatic backups',
      footnote:
        'Made once a day when you leave the app with no timer running. The newest seven stay on this device.',
    },
    beforeRestore: {
      title: 'Saved before a restore',
      footnote: 'Choose one of these to undo a restore.',
    },
    details_one: '{{time}} · {{count, number}} card',
    details_other: '{{time}} · {{count, number}} cards',
    loading: 'Looking for backups…',
    empty: 'None yet',
    failed: 'The backups on this device couldn’t be listed.',
    reload: 'Look again',
  },
  confirmation: {
    title: 'Restore this backup?',
    createdAt: 'Made {{date}} at {{time}}',
    currentColumn: 'Now',
    backupColumn: 'Backup',
    comparedRow: '{{label}}: {{currentCount, number}} now, {{backupCount, number}} in the backup',
    row: '{{label}}: {{backupCount, number}} in the backup',
    restore: {
      consequence: 'It replaces everything, settings too. Your current data is saved first.',
      confirm: 'Replace my data',
    },
    rebuild: {
      consequence: 'The data that won’t open is set aside on this device, not deleted.',
      confirm: 'Restore backup',
    },
    restoring: 'Restoring…',
  },
  failures: {
    export: {
      title: 'Couldn’t export',
      message: 'No backup was shared. {{reason}}',
      advice: STORAGE_ADVICE,
    },
    read: {
      title: 'Can’t restore this file',
      message: '{{reason}}\n\nYour data hasn’t changed, and you can try another backup.',
      advice: 'The file couldn’t be read. If it’s in cloud storage, download it and try again.',
    },
    restore: {
      title: 'Nothing was replaced',
      message: 'A copy of your current data couldn’t be saved first. {{reason}}',
      advice: STORAGE_ADVICE,
    },
    rebuild: {
      title: 'Couldn’t restore',
      message: 'Your backups are safe. {{reason}}',
      advice: 'Free up some storage, then restore again, here or from Settings.',
    },
    reset: {
      title: 'Couldn’t start fresh',
      message: 'Your data couldn’t be set aside. {{reason}}',
      advice: 'Restart this device and try again.',
    },
    retry: {
      title: 'It still won’t open',
      message: '{{reason}} If that doesn’t help, restore a backup.',
      advice: 'Free up some storage and restart this device.',
    },
  },
  validationFailures: {
    fileTooLarge: 'This file is over the {{limitMb}} MB limit for a backup.',
    dataTooLarge:
      'Your data is over the {{limitMb}} MB limit for a backup. Empty Recently deleted, or export some sets and delete them.',
    notUtf8: 'This file isn’t UTF-8 text. Choose the .json file that Nuthatch exported.',
    notJson: 'This file isn’t valid JSON. Choose the .json file that Nuthatch exported.',
    truncated: 'This file is cut short. Download or copy it again.',
    otherApp: 'This file wasn’t made by Nuthatch. Look for one that starts with “nuthatch-backup”.',
    newerFormat:
      'This backup is in format {{formatVersion}}, from a newer Nuthatch. Update the app to restore it.',
    missingValue: '{{record}} is missing its “{{field}}”.',
    wrongType: '{{record}} has the wrong type of value in “{{field}}”.',
    outOfRange: '{{record}} has a value in “{{field}}” that is out of range.',
    duplicateId: '{{record}} repeats the “{{field}}” of an earlier one.',
    danglingReference: '{{record}} has a “{{field}}” that points to something missing.',
    stageMismatch: '{{record}} has a “{{field}}” that doesn’t match its review state.',
  },
  records: {
    root: 'The backup',
    names: {
      folders: 'Folder',
      sets: 'Set',
      cards: 'Card',
      srsStates: 'Review state',
      trashEntries: 'Recently deleted item',
      trashedFolders: 'Deleted folder',
      trashedSets: 'Deleted set',
      trashedCards: 'Deleted card',
      trashedSrsStates: 'Deleted review state',
      answerLogs: 'Answer',
      practiceExams: 'Test score',
      passageProgress: 'By heart part',
      books: 'Book',
      beans: 'Bag of beans',
      customRecipes: 'Recipe',
      customTeas: 'Tea',
      studySessions: 'Study session',
      readingSessions: 'Reading session',
      focusSessions: 'Focus session',
      dayActivities: 'Day',
      brewLogs: 'Brew',
      soundMixes: 'Sound mix',
    },
    numbered: '{{name}} {{number, number}}',
  },
  databaseError: {
    title: 'Your data won’t open',
    message: 'Nothing has been deleted. Try again, or restore a backup.',
    reset: {
      action: 'Start fresh',
      hint: 'If you have no backup',
      title: 'Start with an empty library?',
      message:
        'Nuthatch opens without your cards and history. The data that won’t open is set aside on this device, not deleted. Any backups are kept.',
      confirm: 'Set aside and start fresh',
    },
  },
  recovered: {
    message: 'Your cards, progress and settings are back as they were when it was made.',
    action: 'Open Nuthatch',
  },
} as const;
