import { buildWebApp } from '../../dev/webBuild.js';

/** Playwright's global setup. SKIP_BUILD=1 reuses the last bundle while only tests change. */
export default async function buildWebAppUnlessSkipped() {
  if (!process.env.SKIP_BUILD) await buildWebApp();
}
