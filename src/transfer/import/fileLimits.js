export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 500;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

export const REFUSAL_MESSAGES = {
  tooLarge: 'This file is larger than 10 MB. Split it into smaller files and import each one.',
  tooManyRows:
    'This file has more than 5,000 rows. Split it into smaller files and import each one.',
  tooManyColumns:
    'This file has more than 500 columns. Delete the ones you do not need and save it again.',
  empty: 'This file is empty. Save your spreadsheet as CSV again and choose the new file.',
  noRows: 'This file has headings but no animals. Save the sheet that lists them as CSV.',
  workbook:
    'This is a workbook, not a CSV file. In your spreadsheet, use Save As or Export, choose CSV, and import that file.',
  notCsv:
    'This is not a CSV file. In your spreadsheet, use Save As or Export, choose CSV, and import that file.',
};

/** A file that cannot be imported at all. `message` is shown to the user. */
export class ImportFileError extends Error {
  name = 'ImportFileError';
}

export function checkFileSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportFileError(REFUSAL_MESSAGES.tooLarge);
}
