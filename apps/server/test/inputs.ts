import { limits } from '@pesantren/contract';
import { TEST_NOW } from './clock';

const usualTexts = [
  'Uji',
  '2027-01-20',
  TEST_NOW,
  '2027-01',
  '2026/2027-1',
  '04:45',
  '081299990000',
  '123456',
  '3201234567890001',
  'https://sekolah.example/',
];
const usualByField = {
  to: '2027-01-21T03:00:00Z',
  session: 'subuh',
  class: 'VIII-A',
  amount: 10_000,
  birthDate: '2014-05-01',
  endsAt: '2027-06-01',
};

const accepts = (schema, value) => !schema.validate(value).error;
const limitOf = (schema, rule) => schema.$_getRule(rule)?.args.limit;
const fieldsOf = (schema) => schema.$_terms.keys ?? [];

/** An input that a joi schema is likely to take. `idFor` supplies the id for a field's name. */
export function usualInput(schema, idFor, name = '') {
  if (schema.type === 'object') {
    const fields = fieldsOf(schema).filter(({ key }) => key !== 'cursor');
    return Object.fromEntries(fields.map(({ key, schema: field }) => [key, usualInput(field, idFor, key)]));
  }
  if (schema.type === 'array') return [usualInput(schema.$_terms.items[0], idFor, name.replace(/s$/, ''))];
  if (/^id$|Id$/.test(name) && accepts(schema, 'x')) return idFor(name);
  const candidates = [
    usualByField[name],
    ...usualTexts,
    true,
    1,
    limitOf(schema, 'min'),
    ...(schema.describe().allow ?? []),
  ];
  return candidates.find((value) => value !== undefined && accepts(schema, value));
}

const wrongTypes = [null, true, 1.5, 'x', [], [null], {}];
const oddTexts = [
  '',
  ' ',
  '%',
  "'; --",
  '\\',
  '<b>=1+1',
  '😀عبد',
  '__proto__',
  'constructor',
  '../..',
  'AAAA',
];
const edges = {
  number: [0, -1, 2 ** 31, limits.amountRupiah, Number.MAX_SAFE_INTEGER],
  string: [
    '1000-01-01',
    '2999-12-31',
    '2027-02-30',
    '2999-12',
    '2999-12-31T23:59:59-23:59',
    '2027-01-20T25:00:00Z',
  ],
};
const oversized = { string: 'x'.repeat(limits.articleLength + 1), number: 1e300 };

/**
 * Copies of `input` with one thing changed. Every field is left out, given a NUL and oversized; `some` chooses
 * among the other faults.
 */
export function* spoiledInputs(schema, input, some) {
  if (schema.type === 'object') {
    yield { ...input, surprise: 1 };
    for (const { key, schema: field } of fieldsOf(schema)) {
      for (const value of [undefined, ...some(wrongTypes), ...spoiledInputs(field, input[key], some)])
        yield { ...input, [key]: value };
    }
  } else if (schema.type === 'array') {
    yield* [[], [...input, ...input], Array(limits.batchRows + 1).fill(input[0])];
    for (const item of spoiledInputs(schema.$_terms.items[0], input[0], some)) yield [item];
  } else if (schema.type !== 'boolean') {
    yield* ['a\0b', oversized[schema.type]];
    // What the schema takes goes furthest into the server.
    const choices = schema.describe().allow ?? [];
    yield* some([...oddTexts, ...edges[schema.type], ...choices].filter((value) => accepts(schema, value)));
  }
}
