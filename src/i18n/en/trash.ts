export const trash = {
  title: 'Recently deleted',
  retention: 'Deleted items keep their order and review progress for {{days}} days.',
  remainingDays_one: 'Last day',
  remainingDays_other: '{{count, number}} days left',
  moreCards: '{{title}} and {{count, number}} more',
  summary: {
    folder: 'Folder · {{cards}}',
    set: 'Set from {{parentName}} · {{cards}}',
    cards: '{{cards}} from {{parentName}}',
  },
  deleted: {
    folder: 'Folder deleted',
    set: 'Set deleted',
    cards_one: 'Card deleted',
    cards_other: '{{count, number}} cards deleted',
  },
  restored: {
    folder: 'Folder restored',
    set: 'Set restored',
    cards_one: 'Card restored',
    cards_other: '{{count, number}} cards restored',
  },
  undoOverLimit: 'That would go over the free limit. It’s still in Recently deleted.',
  restore: 'Restore',
  restoreLabel: 'Restore {{title}}',
  deleteForever: {
    label: 'Delete {{title}} forever',
    title: 'Delete forever?',
    folder: 'The folder “{{title}}” and everything in it will be gone for good.',
    set: 'The set “{{title}}” and all its cards will be gone for good.',
    cards_one: 'This card from “{{parentName}}” will be gone for good.',
    cards_other: 'These {{count, number}} cards from “{{parentName}}” will be gone for good.',
    confirm: 'Delete forever',
  },
  deleteAll: {
    label: 'Delete all',
    title: 'Empty Recently deleted?',
    message_one: 'The item here will be gone for good.',
    message_other: 'All {{count, number}} items here will be gone for good.',
    confirm: 'Delete all forever',
  },
  empty: {
    title: 'Nothing to restore',
    message:
      'Folders, sets and cards you delete wait here for {{days}} days, in case you change your mind.',
    action: 'Back to Library',
  },
} as const;
