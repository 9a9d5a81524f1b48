import { z } from 'zod';

/** Lower case, because ids are compared as text on phones and as uuid in PostgreSQL. */
export const ID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;

export const idSchema = z.string().regex(ID_PATTERN, 'must be a lower-case UUID');
