import type { SchemaField } from './schemaFields';

// Every value is JSON text, because `JSON.stringify` cannot produce 1e999 or deep nesting.

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 20_000;

const toJson = (value: unknown) => JSON.stringify(value);

export const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const nestedObjects = `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`;

/** NUL, a lone surrogate, a direction override, and SQL, LIKE and template syntax. */
const unsafeText = toJson('a\u0000\ud800\u202e\'"\\%_{{max}}$1');

const texts = ['""', unsafeText, toJson('x'.repeat(10_000))];

const numbers = ['-1', '1.5', '5e-324', '2147483648', '1e21', '1e999'];

const days = ['0000-01-01', '2000-01-01', '2027-02-30', '2027-13-01', '2999-12-31', '9999-12-31'];

const instants = [
  ...days.map((day) => `${day}T10:30:00Z`),
  '2030-01-01T99:30:00Z',
  '2030-01-01T10:30:00+99:99',
  '+275760-09-13T00:00:00Z',
];

const cursorSortKeys = ['', '-1', '0.5', '5e-324', '2147483648', '253370764800000', '1e308', 'NaN'];
const cursors = [...cursorSortKeys.map((sortKey) => `${sortKey}_${NIL_UUID}`), '1_1'];

/** Values of the field's own JSON type that are at or beyond its limits. */
export function listBoundaryValues({ path, types, isId, isEnum }: SchemaField): string[] {
  if (types.includes('number') || types.includes('integer')) return numbers;
  if (types.includes('array')) return ['[]', toJson(Array.from({ length: 500 }, () => 'x'))];
  if (!types.includes('string')) return [];
  if (isId) return [unsafeText, toJson(NIL_UUID)];
  if (isEnum) return [toJson('constructor')];
  if (path === 'cursor') return [...texts, ...cursors.map(toJson)];
  if (path.endsWith('At')) return [...texts, ...instants.map(toJson)];
  if (/(?:^day|Day|On)$/.test(path)) return [...texts, ...days.map(toJson)];
  return texts;
}

/** Values that a JSON body must not have in the field. */
export function listWrongTypeValues({ types }: SchemaField): string[] {
  return [
    types.includes('string') ? '1' : '"1"',
    types.includes('object') ? nestedArrays : nestedObjects,
    ...(types.includes('null') ? [] : ['null']),
  ];
}
