import { hasJsonBody, limits, pathFields } from '@pesantren/contract';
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
  A: 93,
  B: 84,
};

const accepts = (schema, value) => !schema.validate(value).error;
const limitOf = (schema, rule) => schema.$_getRule(rule)?.args.limit;
const fieldsOf = (schema) => schema.$_terms.keys ?? [];
const isId = (schema, name) => /^id$|Id$/.test(name) && accepts(schema, 'x');

/** An input that a joi schema is likely to take. `idFor` supplies the id for a field's name. */
export function usualInput(schema, idFor, name = '') {
  if (schema.type === 'object') {
    const fields = fieldsOf(schema).filter(({ key }) => key !== 'cursor');
    return Object.fromEntries(fields.map(({ key, schema: field }) => [key, usualInput(field, idFor, key)]));
  }
  if (schema.type === 'array') return [usualInput(schema.$_terms.items[0], idFor, name.replace(/s$/, ''))];
  if (isId(schema, name)) return idFor(name);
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

/** Copies of `value` in which one part, at any depth, is replaced by each of `replacements(part)`. */
function* variants(schema, value, replacements, path = [], name = '') {
  const field = path.join('.');
  for (const input of replacements({ schema, value, name, field })) yield { field, input };

  if (schema.type === 'object') {
    for (const { key, schema: inner } of fieldsOf(schema))
      for (const variant of variants(inner, value[key], replacements, [...path, key], key))
        yield { ...variant, input: { ...value, [key]: variant.input } };
  } else if (schema.type === 'array') {
    const [inner] = schema.$_terms.items;
    for (const variant of variants(inner, value[0], replacements, [...path, 0], name.replace(/s$/, '')))
      yield { ...variant, input: [variant.input] };
  }
}

const ofEachType = { string: 'x', number: 1.5, boolean: true, array: [], object: {} };

/** What no field of its type or name may take, whatever its schema says, and what lies just past its own limits. */
function outOfBounds({ schema, value, name }, isInUrl) {
  switch (schema.type) {
    case 'string':
      return [
        'a\0b',
        'x'.repeat((isInUrl ? limits.textLength : limits.articleLength) + 1),
        ...(/^date$|Date$|At$|^(month|period|term)$/.test(name) ? ['Uji', '2027-02-30', '2027-13'] : []),
      ];
    case 'number':
      return [
        1e300,
        limitOf(schema, 'min') - 1,
        limitOf(schema, 'max') + 1,
        ...(/amount$/i.test(name) ? [-1, 10_000.5] : []),
      ];
    case 'array': {
      const isWholeSchool = limitOf(schema, 'max') === limits.wholeSchoolRows;
      return [Array((isWholeSchool ? limits.wholeSchoolRows : limits.batchRows) + 1).fill(value[0])];
    }
    case 'object':
      return fieldsOf(schema).length || !name ? [{ ...value, surprise: 1 }] : [];
    default:
      return [];
  }
}

/** Inputs with one fault each, which the server must refuse by the field's name. */
export const faultyInputs = (endpoint, input) =>
  variants(endpoint.input.joi, input, (part) => {
    const { schema, field } = part;
    const isInPath = pathFields(endpoint).includes(field);
    const isInUrl = isInPath || !hasJsonBody(endpoint);
    const faults = outOfBounds(part, isInUrl);
    if (!field) return faults;
    if (schema.$_getFlag('presence') === 'required' && !isInPath) faults.push(undefined);
    // A URL holds only text.
    if (isInUrl) return schema.type === 'string' ? faults : [...faults, 'x'];
    if (!accepts(schema, null)) faults.push(null);
    for (const [type, value] of Object.entries(ofEachType)) if (type !== schema.type) faults.push(value);
    return faults;
  });

/** Inputs that may pass the schema and must still fail: an id or cursor that names nothing, or too large an amount. */
export const hopelessInputs = (endpoint, input) =>
  variants(endpoint.input.joi, input, ({ schema, name }) => {
    if (/amount$/i.test(name)) return [limits.amountRupiah + 1];
    return isId(schema, name) || name === 'cursor' ? ['nothing'] : [];
  });

const oddValues = {
  string: [
    ...['', ' ', '%', "'; --", '\\', '<b>=1+1', '😀عبد', '__proto__', 'constructor', '../..', 'AAAA'],
    ...['1000-01-01', '2999-12-31', '2999-12', '2999-12-31T23:59:59-23:59'],
  ],
  number: [0, -1, 1.5, 2 ** 31, limits.amountRupiah, Number.MAX_SAFE_INTEGER],
  boolean: [false],
};

/** Inputs that the schema takes, and which so go furthest into the server. `some` chooses among a field's odd values. */
export const oddInputs = (endpoint, input, some) =>
  variants(endpoint.input.joi, input, ({ schema, value, field }) => {
    if (!field) return [];
    const taken = (values) => values.filter((odd) => accepts(schema, odd));
    const odd = schema.type === 'array' ? [[], [...value, ...value]] : (oddValues[schema.type] ?? []);
    return [...taken([undefined]), ...some(taken([...odd, ...(schema.describe().allow ?? [])]))];
  });
