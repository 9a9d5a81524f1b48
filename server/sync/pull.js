import { PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { createNotMemberError } from '../herds/membership.js';

// One statement, so that the page and the count of what follows it come from one snapshot.
const PULL_STATEMENT = `
  SELECT page.*, (SELECT count(*) FROM records WHERE herd_id = $1 AND receipt > page.since) AS remaining_count
  FROM members, LATERAL (
    SELECT string_agg(body, ',') AS bodies, coalesce(max(receipt), $3) AS since
    FROM (SELECT * FROM records WHERE herd_id = $1 AND receipt > $3 ORDER BY receipt LIMIT $4) AS page_rows
  ) AS page
  WHERE herd_id = $1 AND user_id = $2`;

/** Returns the reply as JSON text, built from the stored bodies without parsing them. */
export async function pullRecords(pool, { herdId, userId, since, limit = PULL_PAGE_SIZE }) {
  const { rows } = await pool.query({
    name: 'pull-records',
    text: PULL_STATEMENT,
    values: [herdId, userId, since, limit],
  });
  if (rows.length === 0) throw createNotMemberError();
  const [page] = rows;
  const envelope = JSON.stringify({
    since: page.since,
    hasMore: page.remaining_count > 0,
    remainingCount: page.remaining_count,
    serverTime: Date.now(),
  });
  return `{"records":[${page.bodies ?? ''}],${envelope.slice(1)}`;
}
