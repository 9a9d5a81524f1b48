const CLEANUP_INTERVAL_MS = 3_600_000;

/** A sign-in lasts two years unused, since some phones are opened only for calving season. */
export async function deleteExpiredRows(pool) {
  await pool.query(`
    DELETE FROM mail_codes WHERE expires_at < now();
    DELETE FROM invitations WHERE expires_at < now();
    DELETE FROM sessions WHERE used_at < now() - interval '2 years';
    DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000;
  `);
}

export function scheduleCleanup(server) {
  const timer = setInterval(
    () => deleteExpiredRows(server.services.pool).catch((error) => server.log.error(error)),
    CLEANUP_INTERVAL_MS,
  ).unref();
  server.addHook('preClose', async () => clearInterval(timer));
}
