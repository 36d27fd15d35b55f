// Limits on what the user adds. They count live songs only and never apply to what sync brings.
// Byte counts are those of the compact storage format.
export const MAX_SETLIST_BYTES = 1024 * 1024;
export const MAX_SETLIST_COUNT = 500;
export const MAX_LIBRARY_SONG_COUNT = 10_000;
export const MAX_LIBRARY_BYTES = 20 * 1024 * 1024;
