import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pesantren/contract';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { familySchool, testSchool } from '../../../test';
import { emptyStorage } from '../../../test/storage';
import { testGateway } from '../../../test/gateway';
import { deliverTexts } from './delivery';
import { withoutGateway } from './gateway';
import { queueTexts, textsAbout } from './queue';

const CODE = 'K7MP4XRA';
const deliver = ({ services }, kind, send) => deliverTexts(kind, send, async () => true)(services);

async function queueingSchool(options) {
  let logged = '';
  const family = await familySchool({ log: pino({}, { write: (line) => (logged += line) }), ...options });
  const { school, admin, guardian, studentId } = family;
  const gateway = await testGateway();
  const usual = { phone: guardian.phone, text: `Kode ${CODE}`, studentIds: [studentId] };
  return {
    ...family,
    gateway,
    log: () => logged,
    queue: (kind, keys, fields) =>
      school.write((tx) =>
        queueTexts(
          tx,
          school.services.secrets,
          [...keys].map((key) => ({ ...usual, kind, key, ...fields })),
        ),
      ),
    async wait(ms, send = gateway.sender({ SUCCESS: '/^$/' })) {
      school.clock.advance(ms);
      for (const kind of ['urgent', 'invitation']) await deliver(school, kind, send);
    },
    states: async (kind) =>
      (await admin.listTexts({ kind })).items
        .map(({ status, cause }) => `${status} ${cause ?? ''}`.trim())
        .reverse(),
  };
}

test('a text is retried until the gateway takes it, and its words are in no list, log or table', async () => {
  const { school, admin, studentId, gateway, log, queue, wait, states } = await queueingSchool();
  const stored = () => school.db.selectFrom('textMessages').selectAll().execute();
  expect([await queue('invitation', 'aa'), await queue('invitation', 'a')]).toEqual([1, 0]);
  expect(Object.values((await stored())[0]).join()).not.toContain(CODE);

  gateway.answer = ({ body }) => [500, body];
  await wait(0);
  await wait(MINUTE_MS - 1);
  expect((await admin.listTexts()).items).toMatchObject([
    { status: 'waiting', cause: 'refused', httpStatus: 500, studentNames: ['Ahmad Fauzan'] },
  ]);
  gateway.answer = ({ body }) => [200, body];
  await wait(1);
  expect(await states()).toEqual(['waiting error_answer']);
  gateway.answer = () => [200];
  await wait(2 * MINUTE_MS);
  await wait(HOUR_MS);

  expect(gateway.requests.map(({ body }) => JSON.parse(body).message)).toEqual(Array(3).fill(`Kode ${CODE}`));
  expect(await textsAbout(school.db, 'invitation', [studentId])).toMatchObject([
    { status: 'sent', cause: null },
  ]);
  expect(await stored()).toMatchObject([{ sealedText: null }]);
  expect(log()).toContain('answered 500');
  expect(log() + JSON.stringify(await admin.listTexts())).not.toContain(CODE);
  expect(await queue('invitation', 'a')).toBe(0);

  school.clock.advance(89 * DAY_MS);
  await school.runJobs();
  expect(await stored()).toHaveLength(1);
  school.clock.advance(DAY_MS);
  await school.runJobs();
  expect(await stored()).toEqual([]);
});

test('it gives up after its tries, sooner if the text may have gone out, and never sends one that is stale', async () => {
  const { admin, gateway, queue, wait, states } = await queueingSchool();
  await queue('urgent', 'a');
  await queue('invitation', 'b');
  gateway.answer = () => [402];
  for (let round = 0; round < 13; round++) await wait(30 * MINUTE_MS);
  expect([gateway.requests.splice(0).length, await states()]).toEqual([
    12 + 4,
    Array(2).fill('failed refused'),
  ]);

  await queue('urgent', 'c');
  await queue('invitation', 'bd');
  gateway.answer = (_request, response) => void response.destroy();
  await wait(0);
  expect((await states()).slice(2)).toEqual(['waiting no_answer', 'failed no_answer', 'waiting']);
  await wait(MINUTE_MS);
  await wait(HOUR_MS);
  expect(gateway.requests.splice(0)).toHaveLength(2 + 1 + 1);
  expect(await admin.getTextTotals()).toEqual({ urgentToday: 0, invitationsToday: 0, urgentUnsent: 2 });

  await queue('invitation', 'e');
  await wait(0, withoutGateway);
  await queue('urgent', 'f');
  await wait(2 * DAY_MS);
  expect([gateway.requests, (await states()).slice(-2)]).toEqual([
    [],
    ['failed no_gateway', 'failed too_late'],
  ]);
});

test('each kind has its own limits, and a hung invitation holds up no urgent text', async () => {
  const { school, admin, gateway, queue, wait, states } = await queueingSchool();
  await admin.updateSchool({ invitationsPerMinute: 2, invitationsPerDay: 3, urgentTextsPerDay: 10 });
  await queue('invitation', 'abcd');
  await wait(0);
  expect(await states()).toEqual(['sent', 'sent', 'waiting', 'waiting']);

  school.clock.advance(MINUTE_MS);
  let [release, hung] = [];
  await new Promise((reached) => {
    hung = deliver(school, 'invitation', () => new Promise((resolve) => reached((release = resolve))));
  });
  // A failed try costs nothing, and those who are late leave room for the clinic.
  await queue('urgent', '0123456789', { topic: 'overdue' });
  gateway.answer = () => [500];
  await deliver(school, 'urgent', gateway.sender());
  gateway.answer = () => [200];
  school.clock.advance(MINUTE_MS + 1);
  await deliver(school, 'urgent', gateway.sender());
  await queue('urgent', 'xy', { topic: 'referred' });
  await deliver(school, 'urgent', gateway.sender());
  const urgent = await states('urgent');
  expect(urgent.slice(0, 10).sort()).toEqual(['failed daily_cap', ...Array(9).fill('sent')]);
  expect(urgent.slice(10).sort()).toEqual(['failed daily_cap', 'sent']);
  release();
  await hung;
  expect(await admin.getTextTotals()).toEqual({ urgentToday: 10, invitationsToday: 3, urgentUnsent: 2 });

  school.clock.set('2027-01-21T06:59:00+07:00');
  await wait(0);
  expect((await states('invitation')).at(-1)).toBe('waiting daily_cap');
  await wait(MINUTE_MS);
  expect((await states('invitation')).at(-1)).toBe('sent');
});

test('servers that start later send each text once, two at once on PostgreSQL, and after one that was killed', async () => {
  const { location } = await emptyStorage();
  const { school, gateway, queue, states } = await queueingSchool({ location });
  for (const kind of ['urgent', 'invitation']) {
    await queue(kind, [`${kind} 1`, `${kind} 2`, `${kind} 3`]);
    await expect(deliver(school, kind, () => Promise.reject(new Error('killed')))).rejects.toThrow('killed');
  }

  const later = { location, isStored: true, clock: school.clock };
  const restarted = await testSchool(later);
  // Two SQLite connections on one thread would wait for each other.
  const servers = [restarted, location.postgresUrl ? await testSchool(later) : restarted];
  const round = () =>
    Promise.all(
      servers.flatMap((server) =>
        ['urgent', 'invitation'].map((kind) => deliver(server, kind, gateway.sender())),
      ),
    );
  await round();
  expect(gateway.requests).toHaveLength(4);
  school.clock.advance(2 * MINUTE_MS);
  await round();
  expect(gateway.requests).toHaveLength(5);
  expect((await states()).sort()).toEqual(['failed no_answer', ...Array(5).fill('sent')]);
});

test("a deleted user's texts go with her, and a removed student's are not sent", async () => {
  const { school, admin, guardian, gateway, queue, wait, states } = await queueingSchool();
  const mistaken = await school.addStudent();
  await queue('urgent', 'a', { userId: guardian.id, phone: '+6281299990001' });
  await queue('invitation', 'b', { phone: '+6281299990001' });
  await queue('invitation', 'c');
  await queue('invitation', 'd', { phone: '+6281299990002', studentIds: [mistaken.id] });
  await guardian.requestDeletion();
  await admin.completeDeletion({ id: guardian.id });
  await admin.removeStudent({ studentId: mistaken.id });
  await wait(0);
  expect([gateway.requests, await states()]).toEqual([[], ['cancelled']]);
});
