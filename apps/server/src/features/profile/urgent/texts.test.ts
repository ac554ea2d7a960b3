import { DAY_MS, HOUR_MS, later, MINUTE_MS, schoolDate } from '@pesantren/contract';
import { pino } from 'pino';
import { afterEach, expect, test } from 'vitest';
import { sendDueTexts } from '../../../../test/gateway';
import { staffedSchool } from '../../../../test/staffed';
import { SendFailure } from '../../messages/gateway';

const at = staffedSchool({ settings: { clinicPhone: '+6281234500003' }, log: pino({ level: 'silent' }) });
const now = () => at.school.clock.now();
const refuse = () => Promise.reject(new SendFailure('refused', 'The SMS gateway answered 503.', 503));
afterEach(async () => {
  for (const table of ['notices', 'textMessages']) await at.school.db.deleteFrom(table).execute();
});

/** The texts about this test's student that go out once so many minutes have passed. */
async function textsAfter(minutes, send) {
  const sent = [];
  at.school.clock.advance(minutes * MINUTE_MS);
  await at.school.runJobs();
  await sendDueTexts(at.school, send ?? (async (text) => void sent.push(text)));
  return sent.filter(({ message }) => message.includes(at.student.name));
}

async function refer(outcome = 'referred') {
  const visit = { studentId: at.studentId, date: now(), complaint: 'Demam 39,5', action: 'Infus', outcome };
  const { id } = await at.health.addHealthVisit(visit);
  return { ...visit, id };
}
const visitKey = ({ studentId, id }) => ({ studentId, visitId: id });

async function beOverdue() {
  const terms = {
    studentId: at.studentId,
    reason: 'Pulang',
    collectedBy: 'Ayah',
    from: now(),
    to: later(now(), HOUR_MS),
  };
  const { id } = await at.permits.requestPermit(terms);
  await at.security.checkOut({ studentId: at.studentId, id });
  await textsAfter(61);
  return { ...terms, id };
}

function mark(session, status = 'absent') {
  const markedAt = at.school.clock.advance(1);
  const date = schoolDate(markedAt, 'Asia/Jakarta');
  return at.teacher.markAttendance({ marks: [{ studentId: at.studentId, date, session, status, markedAt }] });
}
async function missTwo() {
  await mark('subuh');
  await mark('madrasah');
  await textsAfter(30);
}

test('an unread referral is texted once, in each language and with no diagnosis, unless she read it or opted out', async () => {
  const { school, student, guardian } = at;
  const father = await school.addUser({ children: [student], language: 'en' });
  const [reader, quiet] = [
    await school.addUser({ children: [student] }),
    await school.addUser({ children: [student] }),
  ];
  await quiet.updateMe({ urgentTexts: false });
  expect([(await guardian.getMe()).urgentTexts, (await quiet.getMe()).urgentTexts]).toEqual([true, false]);
  // Its last day ends before the text is due.
  school.clock.set('2027-01-20T23:50:00+07:00');
  await refer();
  expect(await textsAfter(14)).toEqual([]);
  await reader.markNoticesRead({ through: now() });

  expect((await textsAfter(1)).sort((a, b) => a.phone.localeCompare(b.phone))).toEqual([
    {
      phone: guardian.phone,
      message: `Pesantren Uji: ${student.name} dirujuk klinik untuk berobat. Buka aplikasi atau hubungi +6281234500003.`,
    },
    {
      phone: father.phone,
      message: `Pesantren Uji: ${student.name} was referred by the clinic for treatment. Open the app or call +6281234500003.`,
    },
  ]);
  expect(await textsAfter(60)).toEqual([]);
  expect((await at.admin.listTexts()).items).toMatchObject(
    Array(2).fill({ kind: 'urgent', topic: 'referred', status: 'sent', studentNames: [student.name] }),
  );
});

test('only the family is texted about an overdue child, and only the latest news of an illness', async () => {
  await beOverdue();
  expect(await textsAfter(15)).toMatchObject([
    { phone: at.guardian.phone, message: expect.stringContaining('batas izinnya') },
  ]);
  await refer('resting');
  const visit = await refer();
  await at.health.addFollowUp({
    ...visitKey(visit),
    date: at.school.clock.advance(1),
    note: 'Tifus',
    outcome: 'home',
  });
  expect((await textsAfter(15)).map(({ message }) => message)).toEqual([
    expect.stringContaining('dipulangkan'),
  ]);
});

test('one absence sends no text; a second running does after its own time, also across midnight', async () => {
  await mark('subuh');
  await mark('madrasah', 'present');
  at.school.clock.set('2027-01-20T18:35:00+07:00');
  await mark('halaqah');
  expect([await textsAfter(30), await textsAfter(60)]).toEqual([[], []]);
  at.school.clock.set('2027-01-21T04:35:00+07:00');
  await mark('subuh');
  expect([await textsAfter(30), await textsAfter(14)]).toEqual([[], []]);
  // A third, just marked, does not put it off.
  await mark('madrasah');
  expect((await textsAfter(1)).map(({ message }) => message)).toEqual([expect.stringContaining('dua sesi')]);
  expect(await textsAfter(60)).toEqual([]);
});

test('a guardian who read of the first absence is told again at the second, and not at the third', async () => {
  const inbox = async () =>
    (await at.guardian.listNotices()).items.filter(({ kind }) => kind === 'absence_standing');
  await mark('subuh');
  await textsAfter(30);
  await at.guardian.markNoticesRead({ through: now() });
  await mark('madrasah');
  expect(await textsAfter(30)).toEqual([]);
  expect(await inbox()).toMatchObject([{ createdAt: now(), readAt: null }]);
  expect(await textsAfter(15)).toMatchObject([
    { phone: at.guardian.phone, message: expect.stringContaining('dua sesi') },
  ]);

  await at.guardian.markNoticesRead({ through: now() });
  await mark('halaqah');
  expect([await textsAfter(30), await textsAfter(15)]).toEqual([[], []]);
  expect(await inbox()).toMatchObject([{ readAt: expect.any(String) }]);
});

test.each([
  ['the child is back', beOverdue, ({ studentId, id }) => at.security.checkIn({ studentId, id })],
  [
    'the permit is extended',
    beOverdue,
    (permit) => at.permits.correctPermit({ ...permit, to: later(now(), DAY_MS) }),
  ],
  ['a mark is corrected', missTwo, () => mark('subuh', 'sick')],
  ['the child is at the next roll', missTwo, () => mark('halaqah', 'present')],
  ['the child turns up at the clinic', missTwo, () => refer('back')],
  ['the visit is removed', refer, ({ studentId, id }) => at.health.removeHealthVisit({ studentId, id })],
  ['the child has recovered', refer, (visit) => at.health.recordRecovery(visitKey(visit))],
  ['she reads it', refer, () => at.guardian.markNoticesRead({ through: now() })],
  ['she opts out', refer, () => at.guardian.updateMe({ urgentTexts: false })],
  [
    'she is unlinked',
    refer,
    ({ studentId }) => at.admin.unlinkGuardian({ studentId, userId: at.guardian.id }),
  ],
])('a text that waits for the gateway is cancelled when %s', async (_case, begin, change) => {
  const record = await begin();
  await textsAfter(15, refuse);
  await change(record);
  expect([await textsAfter(1), await textsAfter(30)]).toEqual([[], []]);
  const { items } = await at.admin.listTexts();
  expect(items.filter(({ phone }) => phone === at.guardian.phone)).toMatchObject([{ status: 'cancelled' }]);
});

test('nothing goes out while the feature or the texts are off, and a changed number is followed', async () => {
  await refer();
  await textsAfter(15, refuse);
  await at.admin.updateSchool({ urgentTexts: false });
  expect(await textsAfter(1)).toEqual([]);
  await at.admin.updateSchool({ urgentTexts: true });
  await at.admin.setFlag({ key: 'health', enabled: false });
  expect(await textsAfter(1)).toEqual([]);
  await at.admin.setFlag({ key: 'health', enabled: true });
  await textsAfter(1, refuse);
  await at.admin.changeUserPhone({ id: at.guardian.id, phone: '081299990001' });
  expect([...(await textsAfter(1)), ...(await textsAfter(1))]).toMatchObject([{ phone: '+6281299990001' }]);
});

test('after days of downtime nothing is texted, although the overdue notice is new', async () => {
  await missTwo();
  await refer();
  const terms = { studentId: at.studentId, reason: 'Pulang', collectedBy: 'Ayah', from: now() };
  const { id } = await at.permits.requestPermit({ ...terms, to: later(now(), HOUR_MS) });
  await at.security.checkOut({ studentId: at.studentId, id });
  expect([await textsAfter(3 * 24 * 60), await textsAfter(15)]).toEqual([[], []]);
  expect((await at.guardian.listNotices()).items[0].kind).toBe('permit_overdue');
});
