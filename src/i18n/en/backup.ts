const STORAGE_ADVICE = 'Free up some storage and try again.';

export const backup = {
  title: 'Backup',
  export: 'Export a backup',
  restored: 'Backup restored',
  jobs: {
    export: 'Preparing your backup…',
    read: 'Checking the backup…',
    restore: 'Restoring…',
    rebuild: 'Restoring…',
  },
  suggestion: { label: 'Time to export a backup?', dismiss: 'Hide for 30 days' },
  stopped: {
    title: 'Automatic backups stopped',
    causes: {
      insufficientSpace:
        'This device is too full for another. Free up some storage. {{lastSuccess}}',
      damagedDatabase:
        'Part of your data is damaged, so it can’t be copied. Recover it from a backup. {{lastSuccess}}',
      writeFailed: 'The latest couldn’t be saved. Check your free storage. {{lastSuccess}}',
    },
    lastSaved: 'The last good one is from {{date}}.',
    neverSaved: 'There’s no earlier backup.',
    retry: 'Back up now',
    saving: 'Backing up…',
    recover: 'Recover my data',
  },
  repaired: {
    title: 'About this backup',
    message_one:
      'One item had a faulty value, so the backup corrects it or leaves it out. Everything else is complete, and nothing changed on this device.',
    message_other:
      '{{count, number}} items had faulty values, so the backup corrects them or leaves them out. Everything else is complete, and nothing changed on this device.',
  },
  intro: {
    title: 'Keep your work safe',
    message: 'Export it as one file, pictures included, and keep that away from this device.',
  },
  counts: { cards: 'Cards', sets: 'Sets', sessions: 'Sessions', brews: 'Brews' },
  pickFile: { title: 'Restore from a file', subtitle: 'Choose one you exported' },
  local: {
    automatic: {
      title: 'Automatic backups',
      footnote:
        'Made when you leave the app after a change. This device keeps seven daily ones, about a month of weekly ones, and the one with the most cards.',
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
    shortComparedRow: '{{label}}: {{currentCount, number}} → {{backupCount, number}}',
    shortRow: '{{label}}: {{backupCount, number}}',
    missingMedia_one: '1 picture or sound is missing or damaged, and won’t be restored.',
    missingMedia_other:
      '{{count, number}} pictures or sounds are missing or damaged, and won’t be restored.',
    restore: {
      consequence: 'It replaces everything, settings too. Any new work is saved first.',
      confirm: 'Replace my data',
    },
    rebuild: {
      consequence: 'The data that won’t open is set aside on this device, not deleted.',
      confirm: 'Restore backup',
    },
  },
  failures: {
    export: {
      title: 'Couldn’t export',
      message: 'No backup was shared. {{reason}}',
      advice: STORAGE_ADVICE,
    },
    read: {
      title: 'Can’t restore this backup',
      message: '{{reason}}\n\nYour data hasn’t changed, and you can try another backup.',
      advice:
        'The file couldn’t be read. If it’s in cloud storage, download it first. If this device is full, free up some storage.',
    },
    restore: {
      title: 'Nothing was replaced',
      message: 'The restore couldn’t be finished, so your data is as it was. {{reason}}',
      advice: STORAGE_ADVICE,
    },
    rebuild: {
      title: 'Couldn’t restore',
      message: 'Your backups are safe. {{reason}}',
      advice: STORAGE_ADVICE,
    },
    reset: {
      title: 'Couldn’t start fresh',
      message: 'Your data couldn’t be set aside. {{reason}}',
      advice: STORAGE_ADVICE,
    },
    retry: {
      title: 'It still won’t open',
      message: '{{reason}} If that doesn’t help, restore a backup.',
      advice: 'Free up some storage and restart this device.',
    },
  },
  causes: {
    fileTooLarge: 'This file is over the {{limitMb}} MB limit for a backup.',
    insufficientSpace: 'Free up at least {{missingMb, number}} MB on this device and try again.',
    damagedArchive: 'This file is damaged or cut short. Download or copy it again.',
    damagedDatabase: 'Part of the data is damaged.',
    newerDatabase: 'This backup is from a newer Nuthatch. Update the app to restore it.',
    notUtf8: 'This file isn’t UTF-8 text. Choose the .json or .zip file that Nuthatch exported.',
    notJson: 'This file isn’t valid JSON. Choose the .json or .zip file that Nuthatch exported.',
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
      focusBirds: 'Focus bird',
      dayActivities: 'Day',
      brewLogs: 'Brew',
      soundMixes: 'Sound mix',
    },
    numbered: '{{name}} {{number, number}}',
  },
  databaseError: {
    title: 'Your data won’t open',
    message:
      'If your storage is full, free some space and try again. If the data is damaged or missing, restore a backup.',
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
