import { PULL_PAGE_BYTES, PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { authorizeCaller, CALLER_QUERY, listCallerValues } from './callerChecks.js';

// One statement, so that the checks, the page and the count of what follows use one snapshot.
// Parameters are in subqueries to hide their values from the planner. It would otherwise plan each
// call again, and sort every later row of a herd that it estimates at less than a page.
const HERD_RECORDS = 'records WHERE herd_id = (SELECT id FROM readable_herd)';
const PULL_STATEMENT = `
  WITH caller AS (${CALLER_QUERY}),
    readable_herd AS (SELECT $1 AS id FROM caller WHERE has_session AND role IS NOT NULL)
  SELECT caller.*, page.*, herd.last_receipt,
    CASE WHEN (SELECT $7::boolean) THEN NULL WHEN herd.last_receipt <= page.since THEN 0
      ELSE (SELECT count(*) FROM ${HERD_RECORDS} AND receipt > page.since)
    END AS remaining_count
  FROM caller, (SELECT max(receipt) AS last_receipt FROM ${HERD_RECORDS}) AS herd, (
    SELECT string_agg(body, ',') AS bodies, coalesce(max(receipt), $5) AS since
    FROM (
      SELECT body, receipt,
        sum(octet_length(body)) OVER (ORDER BY receipt ROWS UNBOUNDED PRECEDING)
          - octet_length(body) AS preceding_bytes
      FROM ${HERD_RECORDS} AND receipt > (SELECT $5::bigint)
      ORDER BY receipt LIMIT (SELECT $6::integer)
    ) AS page_rows
    WHERE preceding_bytes < ${PULL_PAGE_BYTES}
  ) AS page`;

// Costs a fraction of `PULL_STATEMENT`, and returns the same row when nothing follows the cursor.
const EMPTY_PAGE_STATEMENT = `
  SELECT caller.*, last_receipt, last_receipt AS since, 0 AS remaining_count
  FROM (${CALLER_QUERY}) AS caller, herds WHERE id = $1 AND last_receipt = $4`;

async function findEmptyPage(pool, query) {
  if (query.since === 0 || query.since !== query.lastReceipt) return undefined;
  const values = listCallerValues(query);
  return (await pool.query({ name: 'find-empty-page', text: EMPTY_PAGE_STATEMENT, values }))
    .rows[0];
}

async function loadPage(pool, query) {
  const { since, limit = PULL_PAGE_SIZE, skipCount = false } = query;
  const values = [...listCallerValues(query), since, limit, skipCount];
  return (await pool.query({ name: 'pull-records', text: PULL_STATEMENT, values })).rows[0];
}

/**
 * Returns the reply as a buffer of JSON, built from the stored bodies without parsing them. Phones
 * rely on `records` being its only array: see `parsePullPage`.
 */
function buildReply(page) {
  authorizeCaller(page);
  const hasMore = page.last_receipt > page.since;
  const envelope = JSON.stringify({
    since: page.since,
    hasMore,
    lastReceipt: hasMore ? page.last_receipt : undefined,
    remainingCount: page.remaining_count ?? undefined,
    serverTime: Date.now(),
  });
  // Joining these as strings would put a second copy of the page on the heap.
  const parts = ['{"records":[', page.bodies ?? '', `],${envelope.slice(1)}`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

export async function pullRecords(pool, query) {
  return buildReply((await findEmptyPage(pool, query)) ?? (await loadPage(pool, query)));
}

/** As `pullRecords`, for a herd that is known to have changed. */
export async function pullChangedRecords(pool, query) {
  return buildReply(await loadPage(pool, query));
}
