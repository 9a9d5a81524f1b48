import { PULL_PAGE_BYTES, PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { authorizeCaller, CALLER_QUERY, listCallerValues } from './callerChecks.js';

// One statement, so that the checks, the page and the count of what follows use one snapshot. $6
// and $7 are subqueries to hide their values from the planner. It would otherwise plan each call
// again, and sort every later row of a herd that it estimates at less than a page.
const PULL_STATEMENT = `
  WITH caller AS MATERIALIZED (${CALLER_QUERY})
  SELECT caller.*, page.*, herd.last_receipt, herd.last_receipt > page.since AS has_more,
    CASE WHEN (SELECT $7::boolean) THEN NULL WHEN page.bodies IS NULL OR herd.last_receipt <= page.since THEN 0
      ELSE (SELECT count(*) FROM records WHERE herd_id = $1 AND receipt > page.since)
    END AS remaining_count
  FROM caller, (SELECT max(receipt) AS last_receipt FROM records WHERE herd_id = $1) AS herd, LATERAL (
    SELECT string_agg(body, ',') AS bodies, coalesce(max(receipt), $5) AS since
    FROM (
      SELECT body, receipt,
        sum(octet_length(body)) OVER (ORDER BY receipt ROWS UNBOUNDED PRECEDING)
          - octet_length(body) AS preceding_bytes
      FROM records WHERE herd_id = (SELECT $1 WHERE has_session AND role IS NOT NULL) AND receipt > $5
      ORDER BY receipt LIMIT (SELECT $6::integer)
    ) AS page_rows
    WHERE preceding_bytes < ${PULL_PAGE_BYTES}
  ) AS page`;

/** Returns the reply as a buffer of JSON, built from the stored bodies without parsing them. */
export async function pullRecords(pool, query) {
  const { since, limit = PULL_PAGE_SIZE, skipCount = false } = query;
  const { rows } = await pool.query({
    name: 'pull-records',
    text: PULL_STATEMENT,
    values: [...listCallerValues(query), since, limit, skipCount],
  });
  const [page] = rows;
  authorizeCaller(page);
  const envelope = JSON.stringify({
    since: page.since,
    hasMore: page.has_more,
    lastReceipt: page.has_more ? page.last_receipt : undefined,
    remainingCount: page.remaining_count ?? undefined,
    serverTime: Date.now(),
  });
  // Joining these as strings would put a second copy of the page on the heap.
  const parts = ['{"records":[', page.bodies ?? '', `],${envelope.slice(1)}`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
