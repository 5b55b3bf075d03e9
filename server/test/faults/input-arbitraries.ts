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

export const illFormedValueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ILL_FORMED_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

const instantArbitrary = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary({ format, minLength = 0, maxLength = 40 }) {
  if (format === 'uuid') return fc.uuid();
  if (format === 'email') return fc.emailAddress();
  if (format === 'date-time') return instantArbitrary;
  if (format === 'date') return instantArbitrary.map((text) => text.slice(0, 10));
  const createText = (unit) => fc.string({ unit, minLength, maxLength: Math.min(maxLength, 200) });
  const longestText = fc.constantFrom('a', '😀').map((character) => character.repeat(maxLength));
  return fc.oneof(createText('binary'), createText('grapheme-ascii'), longestText);
}

function createObjectArbitrary({ properties = {}, required = [] }, knownValues) {
  const absent = { weight: 3, arbitrary: fc.constant(undefined) };
  const entries = Object.entries(properties).map(([name, schema]) => {
    const present = createArbitrary(schema, knownValues, name);
    return [name, required.includes(name) ? present : fc.oneof(absent, present)];
  });
  const omitAbsent = (record) =>
    Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined));
  return fc.record(Object.fromEntries(entries)).map(omitAbsent);
}

function createTypeArbitrary(schema, knownValues) {
  const { minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return createObjectArbitrary(schema, knownValues);
    case 'array':
      return fc.array(createArbitrary(schema.items, knownValues), { maxLength: 3 });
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

/** Values that fit the JSON `schema`. Most come from `knownValues[name]`, where it has real ones. */
export function createArbitrary(schema, knownValues, name?: string) {
  if (knownValues[name]) {
    return fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...knownValues[name]) },
      createArbitrary(schema, knownValues),
    );
  }
  if (schema.$ref) {
    return createArbitrary(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
      knownValues,
    );
  }
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((child) => createArbitrary(child, knownValues)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  return createTypeArbitrary(schema, knownValues);
}

/** Follows `indexes` down the keys of `value`, as far as both go, and replaces what is there. */
function replaceNestedValue(value, [index, ...indexes]: number[], replacement) {
  const keys =
    typeof value === 'object' && value && !Buffer.isBuffer(value) ? Object.keys(value) : [];
  if (index === undefined || keys.length === 0) return replacement;
  const key = keys[index % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceNestedValue(value[key], indexes, replacement) });
}

/**
 * Makes one nested value ill-formed in half of the cases. The rest of the input stays valid, so
 * that validation of another field does not keep the value from reaching the services.
 */
export function addIllFormedValue(validInput: fc.Arbitrary<unknown>) {
  const indexes = fc.array(fc.nat(), { maxLength: 4 });
  return fc.oneof(
    validInput,
    fc
      .tuple(validInput, indexes, illFormedValueArbitrary)
      .map((parameters) => replaceNestedValue(...parameters)),
  );
}
