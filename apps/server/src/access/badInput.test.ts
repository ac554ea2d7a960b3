import { describeCall, endpoints, errors, hasJsonBody, limits, pathFields } from '@pesantren/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startSchool } from '../../test';
import { tablesOf } from '../../test/dump';
import { faultyInputs, hopelessInputs, oddInputs, usualInput } from '../../test/inputs';
import { seededRandom } from '../demo/random';
import { publishWaitingCards } from '../features/profile/reports/publisher';
import { ofStudent } from '../features/students/records/keys';
import { issuePinToken } from '../features/users/auth/pins';
import { hashToken, newId } from '../platform/ids';

// `npm run test:long` tries every odd value and senseless body; the default run a seeded share of them.
const triesEverything = process.env.TEST_LONG === 'true';

/** What these remove leaves no trace, so a repeat can't be told from an unknown id, and both succeed. */
const takeUnknownIds = ['endOtherSignIns', 'liftCodeBlock', 'removeHoliday'];
const idsChosenByPhone = ['passings.0.id'];

let school, tables, recordIds;
const tokens = {};

beforeAll(async () => {
  school = await startSchool({ demo: { students: 4, years: 1 } });
  tables = await tablesOf(school.db);
  recordIds = [];
  for (const { name, columns } of tables) {
    const has = (wanted) => columns.some((column) => column.name === wanted);
    if (!has('id') || ['school', 'audit', 'timeline', 'users', 'students'].includes(name)) continue;
    if (has('key')) continue;
    let query = school.db.selectFrom(name).select((eb) => eb.fn.max('id').as('id'));
    if (has('status')) query = query.groupBy('status');
    if (has('studentId'))
      query = query.where(
        sql`coalesce("studentId", ${school.demo.firstChild.id})`,
        '=',
        school.demo.firstChild.id,
      );
    if (has('studentKey')) query = query.where(ofStudent(school.demo.firstChild.id));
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
  const signIn = await school.db
    .selectFrom('signIns')
    .select('id')
    .where('accessHash', '=', hashToken(tokens[account] ?? ''))
    .executeTakeFirst();
  if (!signIn) {
    tokens[account] = (await school.signIn(school.demo.users[account])).accessToken;
    return credentialsOf(account);
  }
  const pinToken = await school.write((tx) => issuePinToken(tx, signIn.id));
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

async function inject(name, credentials, input, rawBody) {
  const { endpoint, url, headers, body } = describeCall(name, input, {
    file: Buffer.from('NIS;Nama\n1;Uji'),
  });
  const response = await school.app.inject({
    method: endpoint.method,
    url,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
      ...credentials,
      'idempotency-key': newId(),
    },
    body: rawBody ?? (endpoint.upload ? body : JSON.stringify(body)),
  });
  const isJson = response.headers['content-type'].includes('json');
  return { ...(isJson && response.json()), httpStatus: response.statusCode };
}

const inWords = (input) => JSON.stringify(input).slice(0, 500);

/** Sends input that may reach the handler. It succeeds, or gets a known refusal and stores nothing. */
function senderFor(name) {
  const isRead = endpoints[name].method === 'GET';
  const checksRows = !isRead && (triesEverything || school.services.engine === 'sqlite');
  let credentials = {};
  let before;
  return async (account, input) => {
    credentials[account] ??= await credentialsOf(account).finally(() => (before = undefined));
    // The fifth wrong code is refused too, but rightly stores its block.
    if (name === 'linkStudent') await school.db.deleteFrom('counters').execute();
    if (checksRows) before ??= await footprint();
    const reply = await inject(name, credentials[account], input);
    const call = `${account} sent ${inWords(input)}`;
    if (reply.httpStatus >= 500 || (reply.httpStatus !== 200 && !(reply.code in errors)))
      expect.fail(`${call}, and got ${inWords(reply)}`);
    if (isRead) return reply;
    if (reply.httpStatus === 200) {
      credentials = {};
      // A run goes on writing after its answer, which would count against the next refusal.
      if (reply.outcomes?.waiting) await publishWaitingCards(school.services);
    } else if (checksRows) expect(await footprint(), call).toEqual(before);
    return reply;
  };
}

/** An account that may make the call, and an input that succeeds or at least names records that exist. */
async function usualCall({ input: schema }, send) {
  const { firstChild, users } = school.demo;
  const people = { studentId: firstChild.id, userId: users.father };
  const template = JSON.stringify(usualInput(schema.joi, (name) => people[name] ?? 'RECORD_ID'));
  const inputs = [...new Set(recordIds.map((id) => template.replaceAll('RECORD_ID', id)))].map((text) =>
    JSON.parse(text),
  );
  let nearest = { account: 'admin', input: inputs[0] };
  for (const account of ['mother', 'admin']) {
    for (const input of inputs) {
      const { httpStatus: status } = await send(account, input);
      if (status === 403) break;
      if (status === 200) return { account, input };
      if (status !== 404) nearest = { account, input };
    }
  }
  return nearest;
}

async function expectFaultsNamed(name, credentials, input) {
  for (const { field, input: faulty } of faultyInputs(endpoints[name], input)) {
    const { code = 'no refusal', fields = {} } = await inject(name, credentials, faulty);
    const isNamed = Object.keys(fields).some((named) => named && named.startsWith(field));
    if (code !== 'invalid_input' || !isNamed)
      expect.fail(`"${field}" of ${inWords(faulty)} got ${code}, naming ${inWords(fields)}`);
  }
}

const deepArray = '['.repeat(50_000) + ']'.repeat(50_000);
const senselessBodies = ['{', '[]', '"x"', '{"__proto__": {}}', deepArray, Buffer.from([0xff, 0, 0x80])];

async function expectBodiesRefused(name, credentials, input, some) {
  const { upload } = endpoints[name];
  const codeFor = async (body) => (await inject(name, credentials, input, body)).code;
  for (const body of some(senselessBodies))
    expect(upload ? Object.keys(errors) : ['bad_request']).toContain(await codeFor(body));
  expect(await codeFor(Buffer.alloc((upload?.maxBytes ?? limits.jsonBytes) + 1))).toBe('too_large');
}

test.each(Object.keys(endpoints))('%s refuses bad input, and stores nothing', async (name) => {
  // In the long tests, this runs every handler's queries on PostgreSQL too.
  const endpoint = endpoints[name];
  const send = senderFor(name);
  const { account, input } = await usualCall(endpoint, send);

  for (const { field, input: hopeless } of hopelessInputs(endpoint, input)) {
    const reply = await send(account, hopeless);
    const isFilter = endpoint.method === 'GET' && field !== 'cursor' && !pathFields(endpoint).includes(field);
    if (isFilter) expect(reply.items ?? [], field).toEqual([]);
    else
      expect(reply.httpStatus === 200, `an unknown or excessive ${field} is taken`).toBe(
        takeUnknownIds.includes(name) || idsChosenByPhone.includes(field),
      );
  }

  const random = seededRandom(name.length);
  const some = (choices) => (triesEverything || !choices.length ? choices : [random.pick(choices)]);
  for (const odd of oddInputs(endpoint, input, some)) await send(account, odd.input);

  // The rest is refused before any query of the endpoint's own.
  if (school.services.engine === 'postgres') return;
  const credentials = await credentialsOf(account);
  const before = await footprint();
  await expectFaultsNamed(name, credentials, input);
  if (hasJsonBody(endpoint) || endpoint.upload) await expectBodiesRefused(name, credentials, input, some);
  expect(await footprint()).toEqual(before);
});
