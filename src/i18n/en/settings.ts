export const settings = {
  theme: {
    title: 'Theme',
    scene: 'Scene',
    palette: 'Bird palette',
    scenes: { aurora: 'Aurora', mountains: 'Mountains', forest: 'Forest', coast: 'Coast' },
    plain: 'Plain',
    plainHint: 'No picture behind your work',
    palettes: {
      snowyOwl: 'Snowy owl',
      kingfisher: 'Kingfisher',
      cardinal: 'Cardinal',
      goldfinch: 'Goldfinch',
      blueJay: 'Blue jay',
      hummingbird: 'Hummingbird',
    },
  },
  reminders: {
    title: 'Reminders',
    daily: 'Daily reminder',
    time: 'Remind me at',
    roastMode: 'Roast mode',
    roastSample: '“{{message}}”',
    roastHint: 'Tap the preview for another.',
    roastPreviewHint: 'Shows another message',
  },
  timePicker: { hour: 'Hour', minute: 'Minute', period: 'AM or PM', am: 'AM', pm: 'PM' },
  reminderMessage: {
    title: 'Time for Nuthatch',
    body: 'A few minutes today keeps it all fresh.',
    roastTitle: 'A word from the bird',
  },
  notifications: {
    title: 'Notifications',
    statuses: { granted: 'Allowed', denied: 'Turned off', undetermined: 'Not set up' },
    deniedMessage:
      'Reminders and timer alerts can’t reach you. Allow notifications for Nuthatch in your device’s settings.',
    undeterminedMessage: 'Your reminder needs your permission before it can appear.',
    allow: 'Allow notifications',
    reminderChannel: 'Daily reminder',
    timerChannel: 'Timer alerts: {{cueName}}',
    noCue: 'No sound',
  },
  modules: {
    title: 'On your Home screen',
    footnote: 'Hidden tools keep all your data.',
    lastModule: 'Home needs at least one tool.',
    lastFreeModule: 'Home needs at least one free tool.',
    lastModuleToast: 'Turn on another tool first.',
  },
  preferences: {
    title: 'Preferences',
    units: 'Units',
    unitSystems: { g_ml: 'Grams and ml', oz: 'Fluid ounces' },
    mixAudio: 'Play alongside my music',
    mixAudioHint: 'Readrunner and Ambiance won’t stop your music.',
    mixAudioAndroidHint:
      'Readrunner and Ambiance won’t stop your music. On Android, a call then won’t pause them.',
  },
  pro: {
    title: 'Your plan',
    name: 'Nuthatch Pro',
    active: 'Active',
    freePlan: 'Free plan',
    seePro: 'See Pro',
    cardsUsed: 'Cards used',
    limitedUsage: '{{cardCount, number}} of {{limit, number}}',
    unlimitedUsage: '{{cardCount, number}}, no limit',
    limitReached: 'Every card is still yours to study. To add more, delete some or get Pro.',
    restore: 'Restore purchases',
  },
  more: {
    title: 'Data and help',
    backup: 'Backup and restore',
    backupHint: 'Keep a copy of your work',
  },
  guide: {
    title: 'Guide',
    notes: {
      title: 'Turn notes into cards',
      tips: [
        'Open Study and paste your notes. Outlines, questions, quizzes, verses and tables become cards.',
        'You can also open an Anki deck, or a Word, PowerPoint or Excel file. Check the preview, then save.',
      ],
    },
    cards: {
      title: 'Add blanks and pictures',
      tips: [
        'Tap a card in a set to edit it. Blanks hides words of a sentence, and Formula typesets math and chemistry.',
        'Add a picture, then tap Hide parts to get a card for each label.',
      ],
    },
    study: {
      title: 'Study in flocks',
      tips: [
        'The slider splits a set into flocks small enough for one sitting.',
        'Learn asks until you know every card. Weak gathers the ones you keep missing.',
      ],
    },
    exam: {
      title: 'Plan for an exam',
      tips: [
        'Choose Exam date in a set’s menu. Each day, one button starts the new and weak cards.',
        'The plan ends with a Test, a mock exam that you can also take any time.',
      ],
    },
    memorization: {
      title: 'Learn a text by heart',
      tips: [
        'Paste a poem, a speech or a scene, then tap By heart in its set.',
        'Read each part, let Fade out hide its words, then Recite it by typing first letters.',
      ],
    },
    review: {
      title: 'Make it stick',
      tips: [
        'Cards you’ve studied come back just before you’d forget them.',
        'Swift Review on Home gathers every due card. Grade each one Again, Hard, Good or Easy.',
      ],
    },
    pacer: {
      title: 'Read at a steady pace',
      tips: [
        'Tell Readrunner how many pages to read in how many minutes. A soft cue marks each step, even with the screen locked.',
        'Add a book, and it keeps its own page and pace.',
      ],
    },
    focus: {
      title: 'Focus on one thing',
      tips: [
        'Pick a length and start. Allow notifications to hear the end while you’re in another app.',
        'The options add rounds and breaks. Each finished round brings a bird.',
      ],
    },
    ambience: {
      title: 'Set the mood',
      tips: [
        'Mix sounds in Ambiance, each at its own volume. Save a mix to use it with either timer.',
      ],
    },
    brew: {
      title: 'Brew a better cup',
      tips: [
        'Choose a brewer or a tea in Brewed. It works out the amounts and times each step.',
        'Add your beans and rate each cup, and their page suggests what to change.',
      ],
    },
    backup: {
      title: 'Keep your work safe',
      tips: [
        'Everything lives on this device. Export a backup from Settings now and then, and keep the file somewhere else.',
        'Deleted something by mistake? Find it in the Library, under Recently deleted.',
      ],
    },
    streak: {
      title: 'Keep your streak',
      tips: [
        'A day counts after one card, or a minute of reading or focus. A daily reminder in Settings helps.',
      ],
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    story: 'Named after a small bird that remembers where it stored its seeds.',
    privacy: 'Our privacy promise',
    statements: {
      local: {
        title: 'It stays on this device',
        subtitle:
          'Nuthatch sends your cards, stats and progress nowhere. They leave only when you export or share them, or as part of an iPhone or iPad’s own backup.',
      },
      anonymous: {
        title: 'No account, no tracking',
        subtitle: 'There’s no sign-in, no ads and no analytics.',
      },
      offline: {
        title: 'It works offline',
        subtitle: 'Only buying, restoring and confirming Pro need a connection.',
      },
    },
    credits:
      'Set in Inter, under the SIL Open Font License. The scenes and sounds were made for Nuthatch.',
  },
} as const;
