import { expect, test } from 'vitest';
import { familySchool, TEST_NOW } from '../../test';
import { connectSocket } from '../../test/sockets';

async function connectedSchool() {
  const family = await familySchool({ settings: { subjects: ['Fikih'] } });
  const { school, guardian, teacher, admin, studentId } = family;
  const users = {
    guardian,
    student: await school.addUser({ studentId }),
    teacher,
    admin,
    health: await school.addUser({ roles: ['health'] }),
    permits: await school.addUser({ roles: ['permits'] }),
    security: await school.addUser({ roles: ['security'] }),
    applicant: await school.addUser(),
    otherGuardian: await school.addUser({ children: [await school.addStudent()] }),
    otherTeacher: await school.addUser({ roles: ['teacher'], teaches: ['IX-B'] }),
  };
  const address = await school.app.listen({ host: '127.0.0.1', port: 0 });
  const sockets = {};
  for (const [who, user] of Object.entries(users))
    sockets[who] = await connectSocket(address, user.accessToken);

  /** Who got each event since the last call. Events keep their order, so a last one to everyone ends the wait. */
  async function heard(counts = () => true) {
    const ends = Object.values(sockets).map(({ next }) => next('end'));
    school.services.realtime.emit('everyone', 'end', {});
    await Promise.all(ends);
    const hearers = {};
    for (const [who, { events }] of Object.entries(sockets))
      for (const { name, payload } of events.splice(0))
        if (name !== 'end' && counts(payload.topic)) (hearers[name] ??= []).push(who);
    return hearers;
  }
  return { ...family, users, address, sockets, heard };
}

const grade = (studentId) => ({ subject: 'Fikih', scores: [{ studentId, score: 80 }] });

test('a new record is announced to exactly those who may read it', async () => {
  const { users, sockets, studentId, heard } = await connectedSchool();
  const event = sockets.guardian.next('student:changed');
  await users.teacher.saveGrades(grade(studentId));
  expect(await event).toEqual({ studentId, topic: 'academic' });
  expect(await heard()).toEqual({ 'student:changed': ['guardian', 'student', 'teacher', 'admin'] });

  const notice = sockets.guardian.next('notice:new');
  await users.health.addHealthVisit({
    studentId,
    date: TEST_NOW,
    complaint: 'Cacar air',
    action: 'Asiklovir',
  });
  expect(JSON.stringify(await notice)).not.toMatch(/Cacar|Asiklovir/);
  // The teacher's roll now suggests Sick, so she hears of attendance.
  expect(await heard((topic) => topic !== 'attendance')).toEqual({
    'student:changed': ['guardian', 'student', 'admin', 'health'],
    'notice:new': ['guardian'],
  });
});

test('an overdue permit reaches the guardian and the desk, once', async () => {
  const { school, users, studentId, heard } = await connectedSchool();
  const period = { from: TEST_NOW, to: '2027-01-20T08:00:00Z' };
  const { id } = await users.guardian.requestPermit({
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    ...period,
  });
  await users.permits.approvePermit({ studentId, id });
  await users.security.checkOut({ studentId, id });
  school.clock.set('2027-01-20T08:01:00Z');
  await Promise.all([school.runJobs(), school.runJobs()]);
  expect((await heard())['permit:late']).toEqual(['guardian', 'permits']);
});

test('an open socket follows an unlink, a lost role and a flag at once', async () => {
  const { school, users, studentId, heard } = await connectedSchool();
  await users.admin.unlinkGuardian({ studentId, userId: users.guardian.id });
  expect(await heard()).toEqual({
    'me:changed': ['guardian'],
    'student:changed': ['student', 'admin'],
    'data:changed': ['admin', 'admin'],
  });

  await users.admin.setFlag({ key: 'academic', enabled: true, roles: ['guardian', 'teacher', 'admin'] });
  expect(await heard()).toEqual({ 'flags:changed': Object.keys(users) });

  await school.db.updateTable('users').set({ roles: '[]' }).where('id', '=', users.teacher.id).execute();
  await users.admin.saveGrades(grade(studentId));
  expect(await heard()).toEqual({ 'student:changed': ['admin'] });
});

test('work that is rolled back announces nothing', async () => {
  const { school, heard } = await connectedSchool();
  const failing = school.write(async (tx) => {
    tx.emit('everyone', 'flags:changed', {});
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  expect(await heard()).toEqual({});
});

test('a socket needs an unlocked sign-in, and ends with it', async () => {
  const { school, guardian, address, sockets } = await connectedSchool();
  for (const token of [undefined, 'wrong', { toString: 1 }])
    await expect(connectSocket(address, token)).rejects.toThrow('unauthenticated');
  await school.anonymous.requestCode({ phone: guardian.phone });
  const locked = await school.anonymous.verifyCode({ phone: guardian.phone, code: '000000' });
  await expect(connectSocket(address, locked.accessToken)).rejects.toThrow('pin_required');

  const secondPhone = await connectSocket(address, (await school.signIn(guardian.id)).accessToken);
  const ended = sockets.guardian.next('disconnect');
  await guardian.signOut();
  expect(await ended).toBe('io server disconnect');
  const stillHeard = secondPhone.next('me:changed');
  school.services.realtime.emit([guardian.id], 'me:changed', {});
  expect(await stillHeard).toEqual({});
});
