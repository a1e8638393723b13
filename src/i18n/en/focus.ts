export const focus = {
  tile: { firstUse: 'One thing at a time', today: '{{minutes, number}} min today' },
  row: {
    running: '{{countdown}} left',
    paused: 'Paused · {{countdown}} left',
    completed: 'Time for a break',
  },
  minutes: '{{minutes, number}} min',
  endsAt: 'Ends at {{time}}',
  setup: {
    title: 'Choose a length',
    message: 'Pick one thing and put your phone down. A cue sounds when time is up.',
    duration: 'Minutes',
    durationCaption_one: 'minute of focus',
    durationCaption_other: 'minutes of focus',
    durationError: 'Enter a whole number of minutes from {{min}} to {{max}}.',
    presets: 'Quick lengths',
  },
  timeLeft: 'Time left',
  paused: 'Paused',
  extend: '+{{minutes}} min',
  saveSession: 'Save session',
  cancelDialog: {
    title: 'End this session early?',
    message: 'The time you’ve focused so far still counts.',
    confirm: 'End session',
    cancel: 'Keep going',
  },
  permissionDenied:
    'The timer still runs, but you may not hear it end if you lock your phone or leave Nuthatch.',
  notification: {
    round: {
      started: 'Round {{number}} has started.',
      ready: 'Round {{number}} is ready when you are.',
    },
    break: {
      started: 'Your {{minutes}}-minute break has started.',
      ready: 'Your {{minutes}}-minute break is ready when you are.',
    },
    cycleEnded: 'That was the whole cycle. Well done.',
  },
  completion: {
    title: 'Focus complete',
    roundTitle: 'Round {{number}} done',
    breakTitle: 'Break’s over',
    message_one: 'You focused for {{count}} minute. Take a break.',
    message_other: 'You focused for {{count}} minutes. Take a break.',
    session: 'This session',
    today: 'Today',
    repeat: 'Go again',
  },
} as const;
