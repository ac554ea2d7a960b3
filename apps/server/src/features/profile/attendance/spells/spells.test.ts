import { causeOf, whereaboutsIn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { staffedSchool } from '../../../../../test/staffed';

const at = staffedSchool();
const wib = (time, day = 20) => new Date(`2027-01-${day}T${time}:00+07:00`).toISOString();
const goTo = (...moment) => at.school.clock.set(wib(...moment));

function mark(status, session, { user = at.teacher, day = 20, ...fields } = {}) {
  const tap = {
    studentId: at.studentId,
    date: `2027-01-${day}`,
    session,
    status,
    markedAt: at.school.clock.now(),
  };
  return user.markAttendance({ marks: [{ ...tap, ...fields }] });
}
const visit = (date, outcome) =>
  at.health.addHealthVisit({ studentId: at.studentId, date, complaint: 'Demam', action: 'Obat', ...outcome });
const passGate = (direction, time) =>
  at.security.addGateEntry({ studentId: at.studentId, direction, at: time, note: 'Ke rumah sakit' });

async function where(user = at.guardian) {
  const { school } = await user.getMe();
  const found = whereaboutsIn(
    await user.getProfile({ studentId: at.studentId }),
    at.school.clock.now(),
    school,
  );
  return found.record?.status ?? found.kind;
}

async function calendar() {
  const { items, causes } = await at.guardian.getAttendance({ studentId: at.studentId });
  const { school } = await at.guardian.getMe();
  return items.map((record) =>
    [record.session, record.status, causeOf(record, causes, school)?.detail].filter(Boolean).join(' '),
  );
}

test('on the third day in the sickbay, "mark all present" marks him sick, and the teacher learns no more than that', async () => {
  await visit(wib('08:00', 18), { outcome: 'resting', until: '2027-01-21' });
  await mark('present', 'madrasah', { isBulk: true });
  expect(await calendar()).toEqual(['madrasah sick Demam']);
  expect([await where(), await where(at.teacher)]).toEqual(['resting', 'sick']);
  goTo('00:00', 22);
  expect(await where()).toBe('unrecorded');
});

test('a bulk mark follows a visit that is entered, and then removed, after it', async () => {
  await mark('present', 'madrasah', { isBulk: true });
  const { id } = await visit(wib('06:00'), { outcome: 'referred' });
  expect(await calendar()).toEqual(['madrasah sick Demam']);
  await at.health.removeHealthVisit({ studentId: at.studentId, id });
  expect(await calendar()).toEqual(['madrasah present']);
});

test("a late bulk mark never replaces a colleague's, and hers replaces it although she tapped earlier", async () => {
  await mark('sick', 'subuh', { user: at.colleague, markedAt: wib('04:40') });
  await mark('present', 'subuh', { isBulk: true, markedAt: wib('04:50') });
  await mark('present', 'madrasah', { isBulk: true });
  await mark('absent', 'madrasah', { user: at.colleague, markedAt: wib('07:05') });
  expect(await calendar()).toEqual(['madrasah absent', 'subuh sick']);
});

test('a clinic visit neither hides nor explains an unexcused absence', async () => {
  goTo('04:40');
  await mark('absent', 'subuh');
  goTo('06:00');
  await visit(wib('06:00'));
  expect(await where()).toBe('clinic');
  goTo('07:05');
  await mark('absent', 'madrasah');
  expect(await where()).toBe('absent');
  expect(await calendar()).toEqual(['madrasah absent', 'subuh absent']);
});

test("neither the afternoon's visit nor a permit that was never used explains the dawn", async () => {
  const { studentId } = at;
  goTo('04:00', 19);
  const permit = await at.guardian.requestPermit({
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: wib('04:00', 19),
    to: wib('20:00', 19),
  });
  await at.permits.approvePermit({ studentId, ...permit });
  await mark('permitted', 'subuh', { day: 19, user: at.admin });
  goTo('15:00');
  await mark('sick', 'subuh');
  await visit(wib('15:00'));
  expect(await calendar()).toEqual(['subuh permitted', 'subuh sick']);
});

test('out of the gate lasts until he is back, or a person marks him present on a later day', async () => {
  await mark('present', 'madrasah', { markedAt: wib('07:05') });
  await passGate('out', wib('09:00'));
  expect(await where()).toBe('gate');
  goTo('07:05', 21);
  expect(await mark('present', 'madrasah', { day: 21, isBulk: true })).toEqual({ changed: 0 });
  expect(await where()).toBe('gate');
  await mark('present', 'madrasah', { day: 21 });
  expect(await where()).toBe('present');
  await at.teacher.removeMark({ studentId: at.studentId, date: '2027-01-21', session: 'madrasah' });
  expect(await where()).toBe('gate');

  await passGate('in', wib('07:05', 21));
  expect(await where()).toBe('entered');
  goTo('07:20', 21);
  await mark('absent', 'madrasah', { day: 21 });
  expect(await where()).toBe('absent');
});
