import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** A refusal that is sent as `{ code, message, fieldErrors? }`. The app shows `message`. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(statusCode, code, message, { fieldName } = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fieldErrors = fieldName && { [fieldName]: message };
  }
}

export function handleError(error, request, reply) {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fieldErrors = Object.fromEntries(
      error.validation.map((issue) => [issue.instancePath.slice(1), issue.message]),
    );
    return reply.code(400).send({ code: 'invalid_request', message: error.message, fieldErrors });
  }
  if (error.statusCode < 500) {
    const { code, message, fieldErrors } = error;
    return reply.code(error.statusCode).send({ code, message, fieldErrors });
  }
  request.log.error(error);
  const message = 'Calfside had a problem. Nothing was lost; try again shortly.';
  return reply.code(500).send({ code: 'server_error', message });
}
