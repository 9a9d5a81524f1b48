import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument, OPENAPI_FILE_URL } from './openApiDocument.js';

await writeFile(OPENAPI_FILE_URL, `${JSON.stringify(await generateOpenApiDocument(), null, 2)}\n`);
