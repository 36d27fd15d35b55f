const BYTES_PER_MB = 1024 * 1024;

export const MAX_FILE_MB = 5;
export const MAX_FILE_BYTES = MAX_FILE_MB * BYTES_PER_MB;

/** Above `MAX_LIBRARY_BYTES`, so that a backup of a full library can be restored. */
export const MAX_BACKUP_MB = 32;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * BYTES_PER_MB;

/** Readers stop at this many non-empty rows. It leaves room for headings and note lines. */
export const MAX_ROW_COUNT = 5000;

/** Longer text is never matched against patterns, which keeps reading linear. */
export const MAX_PARSED_TEXT_LENGTH = 300;
