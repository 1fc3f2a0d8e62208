import { readFileSync } from 'node:fs';
import { z } from 'zod';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

const operationSchema = z.object({
  operationId: z.string(),
  'x-required-role': z.enum(['public', 'staff', 'owner']),
  parameters: z.array(z.looseObject({ name: z.string() })).default([]),
  requestBody: z.unknown().optional(),
});

const documentSchema = z.object({
  paths: z.record(z.string(), z.partialRecord(z.enum(METHODS), operationSchema)),
  components: z.object({ schemas: z.record(z.string(), z.unknown()) }),
});

const document = documentSchema.parse(
  JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8')),
);

function containsUuid(schema: unknown): boolean {
  const json = JSON.stringify(schema);
  const referencedNames = json.match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
  return (
    json.includes('"format":"uuid"') ||
    referencedNames.some((name) => containsUuid(document.components.schemas[name]))
  );
}

/** Every operation in openapi.json. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  METHODS.flatMap((method) => {
    const operation = pathItem[method];
    if (!operation) return [];
    return {
      method,
      path,
      operationId: operation.operationId,
      requiredRole: operation['x-required-role'],
      acceptsId: containsUuid([
        operation.parameters.filter(({ name }) => name !== 'cursor'),
        operation.requestBody,
      ]),
    };
  }),
);

export type Operation = (typeof operations)[number];
