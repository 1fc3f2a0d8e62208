import fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema._JSONSchema;

/** Returns the ids of existing rows for a field such as `serviceId`. */
export type GetRowIds = (fieldName: string) => string[];

const nestedArrays = JSON.parse(`${'['.repeat(1000)}${']'.repeat(1000)}`);
const unusualText = fc.constantFrom(
  '\0',
  'a\0b',
  '\ud800',
  'text \udfff',
  ' ',
  '%_\\',
  "'; --",
  '{x}',
  '😀'.repeat(30),
  '9'.repeat(40),
  'a'.repeat(5000),
);
const unusualNumber = fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324);
const unusualValue = fc.oneof(
  unusualText,
  unusualNumber,
  fc.constantFrom(undefined, null, true, [], {}, nestedArrays),
);

const TEXTS_BY_FORMAT: Record<string, string[]> = {
  email: ['leo@example.com', ' LEO@EXAMPLE.COM '],
  date: ['2027-01-20', '0000-01-01', '9999-12-31'],
  'date-time': [
    '2027-01-20T10:00:00Z',
    '2027-01-21T10:00:00Z',
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
};

function createPlausibleValue(
  schema: Exclude<JsonSchema, boolean>,
  fieldName: string,
  getRowIds: GetRowIds,
): fc.Arbitrary<unknown> {
  const createChild = (childSchema: JsonSchema, childName = fieldName) =>
    createValue(childSchema, childName, getRowIds);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => createChild(alternative)));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...getRowIds(fieldName));

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createChild(field, name),
      ]);
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(fc.oneof(...[schema.items ?? true].flat().map((item) => createChild(item))), {
        maxLength: 3,
      });
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1);
    default:
      return fc.constantFrom(
        ...(TEXTS_BY_FORMAT[schema.format ?? ''] ?? [
          'Valid length \0 \ud800',
          '09:00',
          'true',
          '1',
        ]),
      );
  }
}

function createValue(
  schema: JsonSchema,
  fieldName: string,
  getRowIds: GetRowIds,
): fc.Arbitrary<unknown> {
  if (typeof schema === 'boolean') return unusualValue;
  return fc.oneof(
    { weight: 4, arbitrary: createPlausibleValue(schema, fieldName, getRowIds) },
    unusualValue,
  );
}

/** Most fields follow `schema`, so that requests get past validation with a few unusual values. */
export function createInputArbitrary(
  schema: z.ZodType | undefined,
  getRowIds: GetRowIds,
): fc.Arbitrary<unknown> {
  if (!schema) return fc.constant(undefined);
  const { $defs = {}, ...jsonSchema } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  const inlineReference = (_key: string, value: { $ref?: string } | null) =>
    value?.$ref ? $defs[value.$ref.replace('#/$defs/', '')] : value;
  return createPlausibleValue(
    JSON.parse(JSON.stringify(jsonSchema, inlineReference)),
    '',
    getRowIds,
  );
}
