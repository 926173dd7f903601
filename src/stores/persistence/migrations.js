/**
 * `MIGRATIONS[0]` converts a state of format version 1 to version 2, and so on.
 * Each receives the persisted slices and returns the converted slices.
 */
export const MIGRATIONS = [];
