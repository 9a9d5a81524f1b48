import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

const MAX_REPORTED_ISSUES = 10;

/** A refusal that is sent as `{ code, message, fieldErrors? }`. The app shows `message`. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(statusCode, code, message, { fieldName, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.code = code;
    this.fieldErrors = fieldName && { [fieldName]: message };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Logs no other property: pg and nodemailer errors carry row values and connection details. */
export function serializeError({ name, code, message, stack }) {
  return { type: name, code, message, stack };
}

function createValidationError({ validation, validationContext }) {
  const entries = validation
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => [issue.instancePath.slice(1) || validationContext, issue.message]);
  const message = entries.map((entry) => entry.join(': ')).join('; ');
  const error = new HttpError(400, 'invalid_request', message);
  error.fieldErrors = Object.fromEntries(entries);
  return error;
}

function toHttpError(error, request) {
  if (error instanceof HttpError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return createValidationError(error);
  if (error.statusCode === 413) {
    const byteCount = request.routeOptions.bodyLimit.toLocaleString('en-US');
    return new HttpError(413, 'too_large', `This request can hold at most ${byteCount} bytes.`);
  }
  if (error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  const message = 'Calfside had a problem. Nothing was lost; try again shortly.';
  return new HttpError(500, 'server_error', message, { cause: error });
}

export function handleError(error, request, reply) {
  const httpError = toHttpError(error, request);
  const { statusCode, code, message, fieldErrors, retryAfterSeconds, cause } = httpError;
  if (cause) request.log.error(cause);
  if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
  return reply.code(statusCode).send({ code, message, fieldErrors });
}

export function handleUnknownRoute() {
  throw new HttpError(404, 'not_found', 'The API has no such route.');
}
