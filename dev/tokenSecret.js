import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const SECRET_URL = new URL('.token-secret', import.meta.url);

/** Random for each checkout, and kept so that a restart signs no one out. */
export function loadTokenSecret() {
  if (!existsSync(SECRET_URL))
    writeFileSync(SECRET_URL, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(SECRET_URL, 'utf8');
}
