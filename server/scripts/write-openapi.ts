import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/modules/index.ts';
import { serverEventSchema } from '../src/modules/server-events.ts';

const document = createOpenApiDocument(routes, serverEventSchema);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
