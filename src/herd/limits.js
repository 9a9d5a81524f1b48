// Limits of the sync protocol, which the phone stays within and the server enforces.

export const MAX_ACTION_CHANGES = 200;
export const MAX_PUSH_CHANGES = 5000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const PULL_PAGE_SIZE = 5000;
