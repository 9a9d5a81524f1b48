// Writes the current version's stored formats to test/fixtures/released/<version>/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { createId } from '../../src/herd/ids.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { buildHerdCopy } from '../../src/store/herdCopy.js';
import { openNodePhone } from '../support/nodePhone.js';
import { PASSWORD, startTestServer } from '../support/testServer.js';
import { listCowTags, RELEASES_DIRECTORY } from './releases.js';

/** A phone with a synced herd, one synced edit and one unsent cow. */
async function preparePhone(backend, connection) {
  const sample = generateHerd({ cowCount: 6, seasonCount: 2 });
  const { owner, herd } = await backend.addHerd(sample);
  const phone = await openNodePhone(backend, { user: owner, herd, connection });
  const cow = sample.records.find(({ table }) => table === 'cows');
  await phone.runCommand(saveCow, {
    id: cow.id,
    values: { name: 'Niña', notes: 'Lame,\nleft rear' },
  });
  await phone.syncHerds();
  const syncedRecords = await phone.readRecords();
  await phone.runCommand(saveCow, { id: createId(), values: { tag: '007', status: 'open' } });
  const expected = {
    login: { email: owner.email, password: PASSWORD },
    herdId: herd.id,
    cowTags: await listCowTags(phone),
    syncedRecords,
    phoneRecords: await phone.readRecords(),
  };
  return { phone, expected };
}

function dumpDatabase(databaseUrl) {
  const dump = execFileSync('pg_dump', ['--no-owner', '--no-privileges', databaseUrl], {
    encoding: 'utf8',
  });
  // Older psql versions reject these meta-commands.
  return dump.replace(/^\\(un)?restrict .*\n/gm, '');
}

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const outputDirectory = join(RELEASES_DIRECTORY, version);
// Not recursive, so that a released version's fixtures are never overwritten.
mkdirSync(outputDirectory);

const backend = await startTestServer();
try {
  const connection = openNodeDatabase();
  const { phone, expected } = await preparePhone(backend, connection);
  await connection.runAsync('VACUUM INTO ?', [join(outputDirectory, 'phone.db')]);
  writeFileSync(
    join(outputDirectory, 'server.sql'),
    dumpDatabase(backend.environment.DATABASE_URL),
  );
  writeFileSync(
    join(outputDirectory, 'herd-copy.json'),
    await buildHerdCopy(phone.store, phone.herdId),
  );
  writeFileSync(join(outputDirectory, 'expected.json'), JSON.stringify(expected));
} finally {
  await backend.stop();
}
