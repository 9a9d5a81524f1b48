import { createHash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Each allows `points` attempts for one key in `duration` seconds. */
export const RATE_LIMITS = {
  passwordsByEmail: { points: 10, duration: 15 * MINUTE },
  passwordsByIp: { points: 100, duration: 15 * MINUTE },
  codesByEmail: { points: 5, duration: 15 * MINUTE },
  dailyCodesByEmail: { points: 20, duration: DAY },
  codesByIp: { points: 50, duration: 15 * MINUTE },
  codeMailsByEmail: { points: 5, duration: HOUR },
  codeMailsByIp: { points: 30, duration: HOUR },
  invitationsByUser: { points: 30, duration: DAY },
  invitationsByEmail: { points: 10, duration: DAY },
};

// A fixed length fits the key column, and keeps addresses out of the table.
function hashKey(key) {
  return createHash('sha256').update(key).digest('base64url');
}

function createRateLimitError({ msBeforeNext }) {
  const delay = formatDistanceStrict(msBeforeNext, 0, { roundingMethod: 'ceil' });
  return new HttpError(429, 'rate_limited', `Too many tries. Try again in ${delay}.`, {
    retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
  });
}

/** Counts attempts in PostgreSQL, so that every server process shares them. */
export function createRateLimits(pool) {
  const limiters = mapValues(
    RATE_LIMITS,
    (limit, keyPrefix) =>
      new RateLimiterPostgres({
        ...limit,
        keyPrefix,
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
  );

  /** `keys` maps names of `RATE_LIMITS` to keys. Throws a 429 at the first limit that is exceeded. */
  async function countAttempt(keys) {
    try {
      for (const [name, key] of Object.entries(keys)) await limiters[name].consume(hashKey(key));
    } catch (error) {
      throw error instanceof RateLimiterRes ? createRateLimitError(error) : error;
    }
  }

  /** Counts before `attempt` runs, so that parallel guesses count too, and refunds a success. */
  async function limitFailures(keys, attempt) {
    await countAttempt(keys);
    const result = await attempt();
    for (const [name, key] of Object.entries(keys)) await limiters[name].reward(hashKey(key));
    return result;
  }

  async function resetLimit(name, key) {
    await limiters[name].delete(hashKey(key));
  }

  return { countAttempt, limitFailures, resetLimit };
}
