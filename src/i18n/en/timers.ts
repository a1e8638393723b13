export const timers = {
  off: 'Off',
  duration: {
    underOneMinute: 'Under 1 min',
    minutes: '{{minutes, number}} min',
    hours: '{{hours, number}} h',
    hoursAndMinutes: '{{hours, number}} h {{minutes}} min',
  },
  minutesError: 'Enter a whole number of minutes from {{min}} to {{max}}.',
  countdown: {
    running: '{{name}} · {{countdown}}',
    coffee: 'Coffee',
    coffeeEnded: 'Coffee is ready',
    tea: 'Tea',
    teaEnded: 'Tea is ready',
  },
  history: {
    title: 'Sessions',
    inProgress: 'In progress',
    showCalendar: 'Show calendar',
    hideCalendar: 'Hide calendar',
    emptyTitle: 'No sessions yet',
    emptyMessages: {
      pacer: 'Each time you read, it’s listed here, where you can correct it.',
      focus: 'Each round you focus is listed here, where you can correct it.',
    },
    noneUntilDay: 'No sessions on or before this day.',
    correct: 'Correct session',
    minutes: 'Minutes',
    delete: 'Delete session',
    deleteTitle: 'Delete this session?',
    deleteMessages: {
      pacer: 'Its time and pages are taken out of your stats and streak. This can’t be undone.',
      focus:
        'Its time is taken out of your stats and streak. Your birds stay. This can’t be undone.',
    },
  },
} as const;
