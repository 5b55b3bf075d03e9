import { readFileSync } from 'node:fs';
import fc from 'fast-check';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

// prettier-ignore
const ILL_FORMED_VALUES = [
  null, true, 0, -0.5, -1, 2 ** 31, 2 ** 53, 1e308, '', ' ', '\0', 'NaN', '1e3', 'é', 'ß', '😀',
  '\ud83d', '\u202e', "'", '\\', '%', '_', '%ff', 'a'.repeat(3000), 'constructor', '__proto__',
  '0000-00-00', '0000-01-01', '2023-02-30', '9999-12-31', '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z', [], [null], [[]], {}, { toString: null }, { length: 1e9 },
];

export const illFormedValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ILL_FORMED_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

const instant = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary({ format, minLength = 0, maxLength = 40 }) {
  if (format === 'uuid') return fc.uuid();
  if (format === 'email') return fc.emailAddress();
  if (format === 'date-time') return instant;
  if (format === 'date') return instant.map((text) => text.slice(0, 10));
  const createText = (unit) => fc.string({ unit, minLength, maxLength: Math.min(maxLength, 200) });
  const longestText = fc.constantFrom('a', '😀').map((character) => character.repeat(maxLength));
  return fc.oneof(createText('binary'), createText('grapheme-ascii'), longestText);
}

function createValidArbitrary(schema, knownValues) {
  const createChild = (child, name?) => createArbitrary(child, knownValues, name);
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((child) => createValidArbitrary(child, knownValues)));
  if (schema.$ref) {
    return createValidArbitrary(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
      knownValues,
    );
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  const { minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([name, child]) => [
        name,
        createChild(child, name),
      ]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items), { maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/**
 * Values that mostly fit the JSON `schema`, so that they pass validation and reach the services,
 * with an ill-formed value at any depth. `knownValues` holds real values by parameter name.
 */
export function createArbitrary(schema, knownValues, name?: string) {
  const known = knownValues[name]
    ? [{ weight: 12, arbitrary: fc.constantFrom(...knownValues[name]) }]
    : [];
  return fc.oneof(
    { weight: 5, arbitrary: createValidArbitrary(schema, knownValues) },
    { weight: 1, arbitrary: illFormedValue },
    ...known,
  );
}
