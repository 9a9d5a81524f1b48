// Limits of the sync protocol, which the phone stays within and the server enforces.

export const MAX_ACTION_CHANGES = 200;
export const MAX_PUSH_CHANGES = 5000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const PULL_PAGE_SIZE = 2500;
export const PULL_PAGE_BYTES = 4 * 1024 * 1024;

// These two bound the tables and fields of newer app versions, which nothing else validates.
export const MAX_RECORD_CHARACTERS = 65_536;
export const MAX_VALUE_DEPTH = 8;
