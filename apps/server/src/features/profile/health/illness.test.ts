import { illnessOn, schoolDate, whereaboutsIn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const wib = (time, day = 20) => new Date(`2027-01-${day}T${time}:00+07:00`).toISOString();
const goTo = (...moment) => at.school.clock.set(wib(...moment));
const profile = (user = at.guardian) => user.getProfile({ studentId: at.studentId });

async function admit(date, outcome, lastDay) {
  const { studentId } = at;
  const until = lastDay && `2027-01-${lastDay}`;
  const visit = { studentId, date, complaint: 'Demam', action: 'Obat', outcome, until };
  const { id } = await at.health.addHealthVisit(visit);
  return { visit: { ...visit, id }, key: { studentId, visitId: id } };
}
const followUp = (key, fields, user = at.health) =>
  user.addFollowUp({ ...key, date: at.school.clock.now(), note: 'Suhu 39', ...fields });

async function stateNow() {
  const [now, { school }, read] = [at.school.clock.now(), await at.guardian.getMe(), await profile()];
  const { state } = illnessOn(schoolDate(now, school.timeZone), read.health.items[0], school.timeZone);
  return `${whereaboutsIn(read, now, school).kind}, ${state}`;
}
const spells = async () =>
  (
    await at.school.db
      .selectFrom('spells')
      .selectAll()
      .where('studentId', '=', at.studentId)
      .orderBy('to')
      .execute()
  ).map(({ kind, from, to }) => [kind, from, to]);
const told = async (user = at.guardian) =>
  (await user.listNotices({ limit: 100 })).items
    .filter(({ studentName }) => studentName === at.student.name)
    .map(({ kind }) => kind)
    .reverse();
const openCases = async () =>
  (await at.health.listOpenCases({ limit: 100 })).items.filter(({ studentId }) => studentId === at.studentId);

test("a colleague's follow-ups extend an illness and change its outcome, from their own time on", async () => {
  const colleague = await at.school.addUser({ roles: ['health'] });
  const { key } = await admit(wib('08:00', 18), 'resting', 19);
  expect(await stateNow()).toBe('unrecorded, lapsed');
  await followUp(key, { until: '2027-01-21' }, colleague);
  expect(await stateNow()).toBe('resting, lasting');
  goTo('14:00', 21);
  await followUp(key, { outcome: 'referred' }, colleague);
  goTo('18:00', 21);
  await followUp(key, { until: '2027-01-23' });
  expect(await spells()).toEqual([
    ['resting', wib('08:00', 18), wib('14:00', 21)],
    ['referred', wib('14:00', 21), wib('00:00', 24)],
  ]);
  expect(await told()).toEqual(['clinic_visit', 'clinic_follow_up', 'clinic_referred', 'clinic_follow_up']);
  expect((await profile()).health.items).toMatchObject([
    { outcome: 'resting', until: '2027-01-19', followUps: [{ staffId: colleague.id }, {}, {}] },
  ]);
  expect(JSON.stringify([await profile(at.teacher), await at.guardian.listNotices()])).not.toMatch(
    /Suhu|Demam/,
  );
});

test('a relapse leaves the days between as they were, and a note alone reopens nothing', async () => {
  const { key } = await admit(wib('08:00', 15), 'resting', 16);
  const mark = { studentId: at.studentId, date: '2027-01-18', session: 'subuh', status: 'present' };
  await at.teacher.markAttendance({ marks: [{ ...mark, markedAt: wib('04:40', 18), isBulk: true }] });
  await followUp(key, { date: wib('08:00', 19) });
  expect(await stateNow()).toBe('unrecorded, lapsed');
  await followUp(key, { date: wib('07:00'), until: '2027-01-21' });
  expect(await spells()).toEqual([
    ['resting', wib('08:00', 15), wib('00:00', 17)],
    ['resting', wib('07:00'), wib('00:00', 22)],
  ]);
  expect((await profile()).attendance.items).toMatchObject([mark]);
});

test('recovery ends an illness, is told once though two record it at once, and can be undone', async () => {
  const { key } = await admit(wib('08:00', 19), 'home', 22);
  // On PostgreSQL the two run side by side.
  await Promise.all([at.health.recordRecovery(key), at.admin.recordRecovery(key)]);
  expect([await stateNow(), await openCases()]).toEqual(['recovered, recovered', []]);
  expect(await told()).toEqual(['clinic_sent_home', 'clinic_recovered']);
  goTo('12:00');
  expect((await refusal(followUp(key))).code).toBe('already_recovered');

  await at.health.undoRecovery(key);
  await at.health.undoRecovery(key);
  expect([await stateNow(), (await openCases()).length]).toEqual(['home, lasting', 1]);
  expect(await told()).toEqual(['clinic_sent_home', 'clinic_recovery_undone']);
});

test('a recovery after the last day is the news of its day, and adds no sick days', async () => {
  const { key } = await admit(wib('08:00', 15), 'resting', 16);
  await at.health.recordRecovery(key);
  expect(await stateNow()).toBe('recovered, recovered');
  expect((await spells())[0]).toEqual(['resting', wib('08:00', 15), wib('00:00', 17)]);
});

test('a visit, a change of outcome and recovery can share one instant', async () => {
  const { key } = await admit(at.school.clock.now(), 'resting');
  await followUp(key, { outcome: 'referred' });
  expect(await stateNow()).toBe('referred, lasting');
  await at.health.recordRecovery(key);
  expect(await stateNow()).toBe('recovered, recovered');
});

test('a follow-up opens a case for a child who went back to lessons, and another closes it without claiming recovery', async () => {
  const { key } = await admit(wib('06:00'), 'back');
  expect((await refusal(at.health.recordRecovery(key))).code).toBe('wrong_status');
  expect((await refusal(followUp(key, { until: '2027-01-21' }))).fields).toEqual({
    outcome: { code: 'required' },
  });
  await followUp(key, { date: wib('07:00'), outcome: 'resting' });
  expect(await openCases()).toHaveLength(1);
  await followUp(key, { outcome: 'back' });
  expect([await stateNow(), await openCases()]).toEqual(['clinic, back', []]);
});

test('the clinic is asked once about each last day, and an answer takes the question away', async () => {
  const { key } = await admit(wib('08:00'), 'resting', 21);
  async function askedAt(...moment) {
    goTo(...moment);
    await Promise.all([at.school.runJobs(), at.school.runJobs()]);
    return told(at.health);
  }
  expect(await askedAt('23:59')).toEqual([]);
  expect(await askedAt('00:00', 21)).toEqual(['clinic_case_due']);
  await followUp(key);
  expect(await askedAt('09:00', 22)).toEqual(['clinic_case_due']);
  expect(await told(at.admin)).toEqual([]);

  await followUp(key, { until: '2027-01-22' });
  expect(await askedAt('09:01', 22)).toEqual([]);
  expect(await askedAt('13:00', 22)).toEqual(['clinic_case_due']);
  await at.health.recordRecovery(key);
  expect(await askedAt('09:00', 23)).toEqual([]);
});

test('a correction or removal takes its notice along', async () => {
  const { visit, key } = await admit(wib('08:00'), 'referred', 21);
  await at.health.correctHealthVisit({ ...visit, outcome: 'resting' });
  const own = { studentId: at.studentId, ...(await followUp(key, { outcome: 'home' })) };
  expect(await told()).toEqual(['clinic_visit', 'clinic_sent_home']);
  const colleague = await at.school.addUser({ roles: ['health'] });
  expect((await refusal(colleague.removeFollowUp(own))).code).toBe('not_author');

  await at.health.correctFollowUp({ ...own, date: wib('09:00'), note: 'Ke puskesmas', outcome: 'referred' });
  expect([await stateNow(), await told()]).toEqual([
    'referred, lasting',
    ['clinic_visit', 'clinic_referred'],
  ]);
  await at.health.removeFollowUp(own);
  expect([await stateNow(), await told()]).toEqual(['resting, lasting', ['clinic_visit']]);

  await followUp(key);
  await at.health.recordRecovery(key);
  await at.health.removeHealthVisit({ studentId: at.studentId, id: visit.id });
  expect([await told(), await spells(), await openCases()]).toEqual([[], [], []]);
});

test("an illness's line on the timeline has the time of its newest entry, however late that was entered", async () => {
  const { key } = await admit(wib('08:00', 11), 'referred', 12);
  const lines = async () =>
    (await profile()).timeline.items.map(({ status, happenedAt }) => [status, happenedAt]);
  expect([await lines(), await told()]).toEqual([[[undefined, wib('08:00', 11)]], ['clinic_visit']]);
  await followUp(key, { date: wib('09:00', 12) });
  expect(await lines()).toEqual([['followUp', wib('09:00', 12)]]);
  await at.health.recordRecovery({ ...key, recoveredAt: wib('09:00', 13) });
  expect(await lines()).toEqual([['recovery', wib('09:00', 13)]]);
});

test('entries out of order, and impossible last days, are refused by name', async () => {
  const { visit, key } = await admit(wib('08:00', 18), 'resting', 21);
  await followUp(key, { date: wib('08:00', 19) });
  const faults = [];
  for (const call of [
    () => followUp(key, { date: wib('07:00', 18) }),
    () => followUp(key, { date: wib('07:00', 21) }),
    () => followUp(key, { until: '2027-01-19' }),
    () => followUp(key, { until: '2028-01-21' }),
    () => at.health.recordRecovery({ ...key, recoveredAt: wib('07:00', 19) }),
    () => at.health.correctHealthVisit({ ...visit, date: wib('09:00', 19) }),
  ])
    faults.push(
      ...Object.entries((await refusal(call())).fields).map(([name, { code }]) => `${name} ${code}`),
    );
  expect(faults).toEqual([
    'date before_start',
    'date in_future',
    'until before_start',
    'until too_many_days',
    'recoveredAt before_last_entry',
    'date after_next_entry',
  ]);
  const other = await at.school.addStudent();
  expect((await refusal(followUp({ ...key, studentId: other.id }))).code).toBe('not_found');
});
