// Keeps a name of several parts within the 255 bytes that file systems allow.
const MAX_PART_LENGTH = 28;
const NON_ALPHANUMERIC = /[^\p{L}\p{M}\p{N}]+/gu;

function toNamePart(text) {
  const words = text.replace(/['’]/g, '').replace(NON_ALPHANUMERIC, ' ').trim();
  return [...words].slice(0, MAX_PART_LENGTH).join('').trim().replaceAll(' ', '-');
}

/** For example `Willow-Creek_Calf-crop_2025.csv`. Null and empty `parts` are skipped. */
export function buildFileName(parts, extension) {
  return `${parts.filter(Boolean).map(toNamePart).filter(Boolean).join('_')}.${extension}`;
}

/** A report that spans all seasons is named by its day. `tableTitle` is for a breakdown. */
export function buildReportFileName(report, extension, tableTitle) {
  const period = report.season === null ? report.today : report.seasonLabel;
  const parts = [report.herdName, report.title, period, report.sireLabel, tableTitle];
  return buildFileName(parts, extension);
}
