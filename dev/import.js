import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { REPORT_TYPES } from '../src/herd/reports/reportTypes.js';
import { ValidationError } from '../src/store/errors.js';
import { getReportWithSeasons } from '../src/store/queries/reports.js';
import { writeCsv } from '../src/transfer/csvWriter.js';
import { checkFileSize, ImportFileError } from '../src/transfer/import/fileLimits.js';
import { importFile } from './importFile.js';
import { createLocalHerd } from './localHerd.js';

const USAGE = `Usage: node dev/import.js cows=A.csv [bulls=B.csv] [calves=C.csv] [--report TYPE --season YEAR]
TYPE is one of: ${Object.keys(REPORT_TYPES).join(', ')}`;

function exitWithError(message, exitCode) {
  console.error(message);
  process.exit(exitCode);
}

function parseFileArgument(argument) {
  const [, table, path] = /^(cows|bulls|calves)=(.+)$/s.exec(argument) ?? [];
  if (!path) throw new Error(`"${argument}" must start with cows=, bulls= or calves=`);
  return { table, path };
}

function parseCommandLine() {
  try {
    const options = { report: { type: 'string' }, season: { type: 'string' } };
    const {
      values: { report, season },
      positionals,
    } = parseArgs({ options, allowPositionals: true });
    if (positionals.length === 0) throw new Error('No file was given');
    if (report && !Object.hasOwn(REPORT_TYPES, report))
      throw new Error(`Unknown report type "${report}"`);
    if (season && !/^\d{4}$/.test(season))
      throw new Error(`--season must be a year, not "${season}"`);
    return {
      files: positionals.map(parseFileArgument),
      type: report,
      season: season && Number(season),
    };
  } catch (error) {
    return exitWithError(`${error.message}\n${USAGE}`, 2);
  }
}

async function importPath(localHerd, { table, path }) {
  try {
    checkFileSize((await stat(path)).size);
    return await importFile(localHerd, { table, bytes: await readFile(path) });
  } catch (error) {
    const isRefusal = error instanceof ImportFileError || error instanceof ValidationError;
    if (!isRefusal && !error.syscall) throw error;
    return exitWithError(`${path}: ${error.message}`, 1);
  }
}

const { files, type, season } = parseCommandLine();
const localHerd = await createLocalHerd();
for (const file of files) {
  const { notes, ...result } = await importPath(localHerd, file);
  if (type) continue;
  console.log(JSON.stringify(result));
  for (const note of notes) console.error(note);
}
if (type) {
  const { report } = await localHerd.runQuery(getReportWithSeasons, { type, season });
  process.stdout.write(writeCsv(report.tables[0]));
}
