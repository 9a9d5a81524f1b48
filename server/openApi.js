import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const API_VERSION = '1';

const errorSchema = z.object({
  code: z.string().describe('Stable, for programs: not_member, rate_limited and so on.'),
  message: z.string().describe('Can be shown to the user.'),
  fieldErrors: z.record(z.string(), z.string()).optional().describe('Messages by field name.'),
});

const ERROR_REFERENCE = { $ref: '#/components/schemas/Error' };

const ERROR_RESPONSES = {
  '4xx': { ...ERROR_REFERENCE, description: 'Refused. A 429 has a Retry-After header.' },
  '5xx': { ...ERROR_REFERENCE, description: 'A transient failure. Retry later.' },
};

function describeRoute(route) {
  const { url, schema } = jsonSchemaTransform(route);
  const tags = [url.split('/')[1]];
  return {
    url,
    schema: { tags, ...schema, response: { ...schema?.response, ...ERROR_RESPONSES } },
  };
}

/** Options for @fastify/swagger. A route that needs no sign-in declares `security: []`. */
export const OPENAPI_OPTIONS = {
  transform: describeRoute,
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Calfside API',
      version: API_VERSION,
      description:
        'Accounts, herds, crews and sync for the Calfside app and its companion website.',
    },
    security: [{ accessToken: [] }],
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: { Error: z.toJSONSchema(errorSchema) },
    },
  },
};
