// What the phone and the server agree on about a herd copy. See docs/herd-copy.md.

export const HERD_COPY_FORMAT = 'calfside-herd-copy';
export const HERD_COPY_VERSION = 1;

// 5,000 cows with ten seasons are about 215,000 records and 70 MB.
export const MAX_HERD_COPY_BYTES = 120_000_000;
export const MAX_HERD_COPY_RECORDS = 400_000;

export const HERD_COPY_TOO_LARGE_MESSAGE =
  'This file is too large. A herd copy can have at most 120 MB and 400,000 records.';

/** Fields of the herd's own row that belong to the account, so a copy never carries them. */
export const ACCOUNT_FIELD_NAMES = ['id', 'plan', 'ownerId', 'createdAt', 'deleted'];

/** Tables whose rows only the server creates. */
export const ACCOUNT_TABLES = ['herds', 'members'];
