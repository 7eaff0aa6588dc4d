import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument, OPEN_API_FILE } from './document';

await writeFile(OPEN_API_FILE, `${JSON.stringify(createOpenApiDocument(), null, 1)}\n`);
