import { PULL_PAGE_BYTES, PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { createNotMemberError } from '../herds/membership.js';
import { buildIssuedCondition, createResetError } from './receipts.js';

// One statement, so that the checks, the page and the count of what follows use one snapshot.
const PULL_STATEMENT = `
  SELECT page.*, ${buildIssuedCondition('$1', '$5')} AS is_issued,
    (SELECT max(receipt) FROM records WHERE herd_id = $1) > page.since AS has_more,
    (SELECT count(*) FROM records WHERE NOT $6 AND herd_id = $1 AND receipt > page.since) AS remaining_count
  FROM members, LATERAL (
    SELECT string_agg(body, ',' ORDER BY receipt) AS bodies, coalesce(max(receipt), $3) AS since
    FROM (
      SELECT body, receipt,
        sum(octet_length(body)) OVER (ORDER BY receipt ROWS UNBOUNDED PRECEDING)
          - octet_length(body) AS preceding_bytes
      FROM records WHERE herd_id = $1 AND receipt > $3 ORDER BY receipt LIMIT $4
    ) AS page_rows
    WHERE preceding_bytes < ${PULL_PAGE_BYTES}
  ) AS page
  WHERE herd_id = $1 AND user_id = $2`;

/** Returns the reply as JSON text, built from the stored bodies without parsing them. */
export async function pullRecords(pool, query) {
  const { herdId, userId, since, lastReceipt, limit = PULL_PAGE_SIZE, skipCount = false } = query;
  const { rows } = await pool.query({
    name: 'pull-records',
    text: PULL_STATEMENT,
    values: [herdId, userId, since, limit, lastReceipt, skipCount],
  });
  if (rows.length === 0) throw createNotMemberError();
  const [page] = rows;
  if (!page.is_issued) throw createResetError();
  const envelope = JSON.stringify({
    since: page.since,
    hasMore: page.has_more,
    remainingCount: skipCount ? undefined : page.remaining_count,
    serverTime: Date.now(),
  });
  return `{"records":[${page.bodies ?? ''}],${envelope.slice(1)}`;
}
