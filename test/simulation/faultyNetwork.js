import { ApiError, createUnreachableError } from '../../src/sync/apiError.js';

const FAULT_PROBABILITY = 0.08;
const INTERLEAVE_PROBABILITY = 0.2;
const OVERSIZE_PROBABILITY = 0.3;
const MAX_PAGE_SIZE = 12;

/** No phone receives the reply to a repeated request, so a 4xx has no effect. */
function ignoreClientError(error) {
  if (!(error.status < 500)) throw error;
}

/**
 * Wraps `api` with lost requests, lost replies, repeats, expired tokens, small batches and short pages.
 * `runStep` runs other work while a request or its reply is in flight. `onPush` receives every push
 * that the server answered, whether or not the phone got the reply.
 */
export function createFaultyNetwork({ api, random, runStep, onPush }) {
  const delayedRequests = [];
  let isFaulty = false;

  function drawFault(probability = FAULT_PROBABILITY) {
    return isFaulty && random.drawBoolean(probability);
  }

  /** Makes the phone split its outbox into several pushes. */
  function drawOversizeFault({ changes }) {
    return changes[0].actionId !== changes.at(-1).actionId && drawFault(OVERSIZE_PROBABILITY);
  }

  async function sendUnreliably(sendRequest) {
    if (drawFault()) throw createUnreachableError();
    if (drawFault()) await sendRequest().catch(ignoreClientError);
    const reply = await sendRequest();
    if (drawFault()) throw createUnreachableError();
    return reply;
  }

  async function interleaveSteps() {
    while (drawFault(INTERLEAVE_PROBABILITY)) await runStep();
  }

  async function sendSyncRequest(sendRequest) {
    if (drawFault()) throw new ApiError({ code: 'unauthorized', status: 401 });
    if (drawFault()) delayedRequests.push(sendRequest);
    if (drawFault(INTERLEAVE_PROBABILITY)) await runStep();
    return sendUnreliably(sendRequest).finally(interleaveSteps);
  }

  function createUserApi(userId) {
    return {
      ...api,
      refreshTokens: (parameters) => sendUnreliably(() => api.refreshTokens(parameters)),
      async pushChanges(parameters, options) {
        if (drawOversizeFault(parameters)) throw createUnreachableError({ proxyStatus: 413 });
        return sendSyncRequest(async () => {
          const reply = await api.pushChanges(parameters, options);
          await onPush(userId, parameters.changes, reply);
          return reply;
        });
      },
      waitForChanges: (parameters, options) =>
        sendUnreliably(() => api.waitForChanges(parameters, options)).finally(interleaveSteps),
      pullRecords(parameters, options) {
        const limit = isFaulty ? random.drawInteger(1, MAX_PAGE_SIZE) : parameters.limit;
        return sendSyncRequest(() => api.pullRecords({ ...parameters, limit }, options));
      },
    };
  }

  return {
    createUserApi,
    deliverDelayedRequest: async () => delayedRequests.shift()?.().catch(ignoreClientError),
    setFaulty(value) {
      isFaulty = value;
    },
  };
}
