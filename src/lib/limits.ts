export const FREE_CARD_LIMIT = 2000;

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_SET_NAME_LENGTH = 80;
export const MAX_TOPIC_LENGTH = 300;
export const MAX_FRONT_LENGTH = 2000;
export const MAX_BACK_LENGTH = 4000;
export const MAX_MIX_NAME_LENGTH = 40;
export const MAX_BREW_NOTE_LENGTH = 500;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_NOTES_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_CARD_COUNT = 50_000;
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;
