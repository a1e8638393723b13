/** The IndexedDB key of the SQLite file. */
export const DATABASE_KEY = 'nuthatch.db';

/** The `localStorage` key of the simulated notification permission. */
export const NOTIFICATION_PERMISSION_KEY = 'notificationPermission';

/** The `localStorage` key of the simulated system text scale. */
export const FONT_SCALE_KEY = 'fontScale';

/** While this `localStorage` key is set, commits are not saved to IndexedDB. */
export const IN_MEMORY_DATABASE_KEY = 'inMemoryDatabase';
