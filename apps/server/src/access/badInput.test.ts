import { describeCall, endpoints, errors, hasJsonBody, limits, validate } from '@pesantren/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startSchool } from '../../test';
import { tablesOf } from '../../test/dump';
import { spoiledInputs, usualInput } from '../../test/inputs';
import { seededRandom } from '../demo/random';
import { issuePinToken } from '../features/users/auth/pins';
import { hashToken, newId } from '../platform/ids';

// `npm run test:long` tries every fault on every field; the default run a seeded share of them.
const triesEverything = process.env.TEST_LONG === 'true';

let school, tables, recordIds;
const tokens = {};

beforeAll(async () => {
  school = await startSchool({ demo: { students: 4, years: 1 } });
  tables = await tablesOf(school.db);
  recordIds = [];
  for (const { name, columns } of tables) {
    const has = (wanted) => columns.some((column) => column.name === wanted);
    if (!has('id') || ['school', 'audit', 'timeline', 'users', 'students'].includes(name)) continue;
    let query = school.db.selectFrom(name).select((eb) => eb.fn.max('id').as('id'));
    if (has('status')) query = query.groupBy('status');
    if (has('studentId'))
      query = query.where(
        sql`coalesce("studentId", ${school.demo.firstChild.id})`,
        '=',
        school.demo.firstChild.id,
      );
    recordIds.push(...(await query.execute()).flatMap(({ id }) => id ?? []));
  }
  recordIds.push(school.demo.users.father, school.demo.otherChild.id);
});
afterAll(() => school.close());

// A call that was accepted may have switched off what the next endpoint needs.
beforeEach(async () => {
  const { settings, flags } = await school.db.selectFrom('school').selectAll().executeTakeFirst();
  return () =>
    school.db
      .updateTable('school')
      .set({ settings, flags, version: sql`version + 1` })
      .execute();
});

/** A token for a live sign-in, and a PIN token for it. An earlier call may have signed the account out. */
async function credentialsOf(account) {
  const session = await school.db
    .selectFrom('signIns')
    .select('id')
    .where('accessHash', '=', hashToken(tokens[account] ?? ''))
    .executeTakeFirst();
  if (!session) {
    tokens[account] = (await school.signIn(school.demo.users[account])).accessToken;
    return credentialsOf(account);
  }
  const pinToken = await school.write((tx) => issuePinToken(tx, session.id));
  return { authorization: `Bearer ${tokens[account]}`, 'x-pin-token': pinToken };
}

/** Row counts and versions. A refusal may count a failed attempt or spend its PIN token, and nothing else. */
async function footprint() {
  const counts = tables
    .filter(({ name }) => !['counters', 'linkFailures', 'pinTokens'].includes(name))
    .map(({ name }) => `(select count(*) from "${name}") as "${name}"`);
  return (
    await sql.raw(`select ${counts}, (select sum(version) from students) as versions`).execute(school.db)
  ).rows;
}

function senderFor(name) {
  let credentials = {};
  let before;
  return async (account, input, rawBody) => {
    const { endpoint, url, headers, body } = describeCall(name, input, {
      file: Buffer.from('NIS;Nama\n1;Uji'),
    });
    credentials[account] ??= await credentialsOf(account).finally(() => (before = undefined));
    before ??= await footprint();
    const response = await school.app.inject({
      method: endpoint.method,
      url,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
        ...credentials[account],
        'idempotency-key': newId(),
      },
      body: rawBody ?? (endpoint.upload ? body : JSON.stringify(body)),
    });
    const status = response.statusCode;
    const call = `${account} sent ${JSON.stringify(input).slice(0, 500)}`;
    expect(status, call).toBeLessThan(500);
    if (status === 200) credentials = {};
    else {
      expect(errors, call).toHaveProperty(response.json().code);
      // Input that the schema refuses reaches no handler.
      if (!validate(endpoint.input, input).faults) expect(await footprint(), call).toEqual(before);
    }
    return status;
  };
}

/** An account that may make the call, and an input that succeeds or at least names records that exist. */
async function usualCall({ input: schema }, send) {
  const { firstChild, users } = school.demo;
  const inputWith = (id) =>
    usualInput(schema.joi, (name) => ({ studentId: firstChild.id, userId: users.father })[name] ?? id);
  const inputs = [
    ...new Map(recordIds.map(inputWith).map((input) => [JSON.stringify(input), input])).values(),
  ];
  let nearest = { account: 'admin', input: inputs[0] };
  for (const account of ['mother', 'admin']) {
    for (const input of inputs) {
      const status = await send(account, input);
      if (status === 403) break;
      if (status === 200) return { account, input };
      if (status !== 404) nearest = { account, input };
    }
  }
  return nearest;
}

test.each(Object.keys(endpoints))('%s answers bad input with a refusal, and stores nothing', async (name) => {
  const endpoint = endpoints[name];
  const send = senderFor(name);
  const { account, input } = await usualCall(endpoint, send);
  const random = seededRandom(name.length);
  const some = (choices) => (triesEverything || !choices.length ? choices : [random.pick(choices)]);
  for (const spoiled of spoiledInputs(endpoint.input.joi, input, some)) await send(account, spoiled);

  if (!hasJsonBody(endpoint) && !endpoint.upload) return;
  const noise = Buffer.from(Array.from({ length: 300 }, () => random.between(0, 255)));
  for (const body of ['{', '[]', '"x"', '{"__proto__": {}}', '['.repeat(50_000) + ']'.repeat(50_000), noise])
    await send(account, input, body);
  expect(await send(account, input, Buffer.alloc((endpoint.upload?.maxBytes ?? limits.jsonBytes) + 1))).toBe(
    413,
  );
});
