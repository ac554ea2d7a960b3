import { DAY_MS, idempotencyHeaders } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal, TEST_NOW } from '../../test';

const keyed = (key) => ({ headers: { [idempotencyHeaders.key]: key } });
const visitOf = (studentId) => ({ studentId, date: TEST_NOW, complaint: 'Demam', action: 'Istirahat' });

test('an entry that is sent again, even at the same moment, is stored once and answered alike', async () => {
  const { school, admin, studentId } = await familySchool();
  const date = '2027-01-20';
  const entries = [
    ['addHealthVisit', 'healthVisits', visitOf(studentId)],
    ['addActivity', 'activities', { studentIds: [studentId], title: 'Pramuka', date }],
    ['addJournal', 'journals', { class: 'VIII-A', date, topic: 'Wudu' }],
    ['addMentoringNote', 'mentoringNotes', { studentId, date, note: 'Rindu rumah' }],
    ['addLoan', 'libraryLoans', { studentId, bookTitle: 'Safinah', loanedAt: date, dueAt: '2027-01-27' }],
    ['addGateEntry', 'securityLogs', { visitorName: 'Pak Umar', direction: 'in', at: TEST_NOW }],
    ['publishAnnouncement', 'announcements', { type: 'news', title: 'Libur', body: 'Besok.', push: true }],
    [
      'addDonationProgram',
      'donationPrograms',
      { title: 'Sumur', description: 'Air bersih', target: 5_000_000, endsAt: '2027-06-01', active: true },
    ],
  ];
  for (const [name, table, input] of entries) {
    const send = () => admin[name](input, keyed(name));
    const [first, twin] = await Promise.all([send(), send()]);
    expect([twin, await send()], name).toEqual([first, first]);
    expect(await school.db.selectFrom(table).select('id').execute(), name).toHaveLength(1);
  }
});

test('a new key, no key or an expired one makes another entry, and a key serves one request', async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const visit = visitOf(studentId);
  await admin.addHealthVisit(visit, keyed('a'));
  const codeOf = async (input, key) => (await refusal(admin.addHealthVisit(input, keyed(key)))).code;
  expect(await codeOf({ ...visit, complaint: 'Batuk' }, 'a')).toBe('idempotency_key_reused');
  expect(await codeOf(visit, 'k'.repeat(201))).toBe('idempotency_key_needed');
  expect(await codeOf({ ...visit, date: '2030-01-01T00:00:00Z' }, 'b')).toBe('invalid_input');

  await admin.addHealthVisit(visit, keyed('b'));
  await admin.addHealthVisit(visit);
  school.clock.advance(8 * DAY_MS);
  await school.runJobs();
  await admin.addHealthVisit(visit, keyed('a'));
  expect((await guardian.listHealthVisits({ studentId })).items).toHaveLength(4);
});

test('a step that is sent again is answered as done, not as out of turn', async () => {
  const { admin, guardian, studentId } = await familySchool();
  const request = {
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: TEST_NOW,
    to: '2027-01-21T03:00:00Z',
  };
  const { id } = await guardian.requestPermit(request);
  await admin.approvePermit({ studentId, id }, keyed('a'));
  expect((await admin.approvePermit({ studentId, id }, keyed('a'))).status).toBe('approved');
  expect((await refusal(admin.approvePermit({ studentId, id }, keyed('b')))).code).toBe('wrong_status');
});

test('a deleted user’s name does not linger in the results kept for other people, whose resends still store nothing', async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const send = () =>
    admin.addHealthVisit({ ...visitOf(studentId), action: 'Dijemput Siti Rahmah' }, keyed('a'));
  const first = await send();
  const kept = async () =>
    JSON.stringify(await school.db.selectFrom('idempotencyKeys').selectAll().execute());
  expect(await kept()).toContain('Siti Rahmah');
  await guardian.requestDeletion();
  await admin.completeDeletion({ id: guardian.id });
  expect(await kept()).not.toContain('Siti Rahmah');
  expect(await send()).toEqual(first);
  expect((await admin.listHealthVisits({ studentId })).items).toHaveLength(1);
});
