import { DAY_MS, familyLink, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { sendDueTexts } from '../../../../test/gateway';
import { deliverInvitations, slipsIn } from '../../../../test/invitations';
import { withoutGateway } from '../../messages/gateway';
import { invitationText } from './wording';

const webAddress = 'https://portal.example.sch.id/app/';
const number = (last) => `+62813000000${String(last).padStart(2, '0')}`;
const link = (user, slip) => user.linkStudent({ ...slip, relation: 'mother', consent: true });

async function invitingSchool() {
  const family = await familySchool({ webAddress });
  const { school, admin } = family;
  const setNumbers = ({ id }, ...lasts) =>
    admin.updateStudent({
      studentId: id,
      contacts: lasts.map((last, at) => ({
        relation: ['father', 'mother'][at],
        name: '',
        phone: number(last),
      })),
    });
  return {
    ...family,
    setNumbers,
    async enrol(studentNo, lasts, fields) {
      const student = await school.addStudent({ studentNo, name: `Santri ${studentNo}`, ...fields });
      await setNumbers(student, ...lasts);
      return student;
    },
    /** Each text that goes out, as its phone and the numbers in its link. */
    deliver: async () =>
      (await deliverInvitations(school))
        .map(({ phone, message }) => [phone, ...slipsIn(message).map(({ studentNo }) => studentNo)])
        .sort(),
  };
}

test('the office sees the count, texts each family once, and sees who was reached and who linked', async () => {
  const { school, admin, student, enrol, setNumbers } = await invitingSchool();
  await setNumbers(student, 1);
  await enrol('A', [2, 3]);
  await enrol('B', [2, 2], { class: 'IX-A' });
  await enrol('C', [4], { class: 'IX-A' });
  await enrol('D', []);
  await enrol('E', [5], { status: 'withdrawn' });

  expect(await admin.getInvitations()).toMatchObject({
    students: { linked: 1, unsent: 3, noNumber: 1 },
    due: { messages: 3, parts: 3 },
    sample: expect.stringContaining('code=XXXX-XXXX'),
  });
  expect((await admin.listInvitedStudents({ stage: 'noNumber' })).items).toMatchObject([{ studentNo: 'D' }]);
  expect((await refusal(admin.sendInvitations({ class: 'X' }))).code).toBe('no_students');
  const clerks = await Promise.all([1, 2, 3].map(() => admin.sendInvitations({ class: 'VIII-A' })));
  expect(clerks.map(({ messages }) => messages).sort()).toEqual([0, 0, 2]);
  expect((await admin.getInvitations()).students).toMatchObject({ waiting: 2, unsent: 1 });

  const [toFather, toMother] = await deliverInvitations(school);
  expect([toFather.phone, toMother.phone]).toEqual([number(2), number(3)]);
  expect(slipsIn(toMother.message)).toEqual([slipsIn(toFather.message)[0]]);
  expect(await admin.sendInvitations({ class: 'VIII-A' })).toEqual({ messages: 0, parts: 0 });
  const first = await admin.listInvitedStudents({ stage: 'sent', limit: 1 });
  expect(first.items).toMatchObject([
    { studentNo: 'A', contacts: [{ state: 'sent', at: school.clock.now() }, { state: 'sent' }] },
  ]);
  expect(JSON.stringify(first)).not.toMatch(/"(code|key)"/);
  expect(await admin.listInvitedStudents({ stage: 'sent', cursor: first.nextCursor })).toMatchObject({
    items: [{ studentNo: 'B' }],
  });

  const father = await school.addUser({ phone: number(2) });
  expect((await father.listOwnStudents()).items).toEqual([]);
  for (const slip of slipsIn(toFather.message)) await link(father, slip);
  expect((await father.listOwnStudents()).items).toMatchObject([{ studentNo: 'A' }, { studentNo: 'B' }]);
  expect(await admin.getInvitations()).toMatchObject({
    students: { linked: 3, sent: 0 },
    due: { messages: 1 },
  });
});

test('an old slip and the first text outlast a reminder, which is sent only on request, and once', async () => {
  const { school, admin, enrol, deliver } = await invitingSchool();
  const { id: studentId } = await enrol('A', [1]);
  const { code } = await admin.reissueLinkCode({ studentId });
  school.clock.advance(29 * DAY_MS);
  const send = async (remind) => (await admin.sendInvitations({ remind })).messages;
  await send();
  const [first] = await deliverInvitations(school);
  expect(await send(true)).toBe(0);

  school.clock.advance(3 * DAY_MS);
  expect(await admin.getInvitations()).toMatchObject({
    due: { messages: 0 },
    withReminders: { messages: 1 },
  });
  expect([await send(), await send(true), await send(true)]).toEqual([0, 1, 0]);
  expect(await deliver()).toEqual([[number(1), 'A']]);
  expect(slipsIn(first.message)).toEqual([{ studentNo: 'A', code }]);
  expect((await admin.getStudentLinks({ studentId })).code).toEqual({
    text: code,
    expiresAt: later(school.clock.now(), 14 * DAY_MS),
  });

  school.clock.advance(14 * DAY_MS);
  expect((await admin.listInvitedStudents({ stage: 'unsent' })).items).toMatchObject([
    { contacts: [{ state: 'outdated' }] },
  ]);
  expect(await send()).toBe(1);
  await sendDueTexts(school, withoutGateway);
  expect((await admin.listInvitedStudents({ stage: 'failed' })).items).toMatchObject([
    { contacts: [{ state: 'failed', cause: 'no_gateway' }] },
  ]);
  expect(await send()).toBe(1);
});

test('what changes while a text waits is never sent, and the siblings still get theirs, once', async () => {
  const { school, admin, enrol, setNumbers, deliver } = await invitingSchool();
  const changes = {
    renewed: ({ id }) => admin.reissueLinkCode({ studentId: id }),
    corrected: (student) => setNumbers(student, 50),
    left: ({ id }) => admin.updateStudent({ studentId: id, status: 'withdrawn' }),
    removed: ({ id }) => admin.removeStudent({ studentId: id }),
    renumbered: ({ id }) => admin.updateStudent({ studentId: id, studentNo: 'new' }),
    linked: (student) => school.addUser({ children: [student] }),
  };
  const students = [];
  for (const [at, name] of Object.keys(changes).entries()) {
    students.push(await enrol(name, [at]));
    await enrol(`S${at}`, [at]);
  }
  await admin.sendInvitations();
  for (const [at, change] of Object.values(changes).entries()) await change(students[at]);
  expect(await deliver()).toEqual(students.map((_, at) => [number(at), `S${at}`]));

  // Sent again before the stale text has had its turn.
  expect((await admin.sendInvitations()).messages).toBe(3);
  await changes.renewed(students[0]);
  expect((await admin.sendInvitations()).messages).toBe(1);
  expect(await deliver()).toEqual([
    [number(0), 'S0', 'renewed'],
    [number(4), 'S4', 'new'],
    [number(50), 'corrected'],
  ]);
});

test('no code goes to someone whom the office unlinked, or to a number that nine students have', async () => {
  const { school, admin, enrol, deliver } = await invitingSchool();
  const student = await enrol('A', [1, 2]);
  const former = await school.addUser({ phone: number(1), children: [student] });
  await admin.unlinkGuardian({ studentId: student.id, userId: former.id });
  for (let count = 0; count < 9; count++) await enrol(`F${count}`, [9]);

  await admin.sendInvitations();
  expect(await deliver()).toEqual([[number(2), 'A']]);
  expect((await admin.listInvitedStudents({ limit: 3 })).items.slice(1)).toMatchObject([
    { stage: 'sent', contacts: [{ state: 'unlinked' }, { state: 'sent' }] },
    { stage: 'noNumber', contacts: [{ state: 'overused' }] },
  ]);
});

test("a guardian passes on her own children's link, and no other", async () => {
  const { school, admin, guardian, teacher, student, studentId } = await invitingSchool();
  const sibling = await school.addStudent({ studentNo: '24/018, B&C-1 100%' });
  const mother = await school.addUser({ children: [student, sibling] });
  const studentIds = [studentId, sibling.id];
  const { code } = await admin.reissueLinkCode({ studentId });
  const shared = await mother.shareLink({ studentIds });
  expect(shared.students[0].code).toBe(code);

  const father = await school.addUser();
  for (const slip of slipsIn(familyLink(shared.webAddress, shared.students))) await link(father, slip);
  expect((await father.listOwnStudents()).items.map(({ id }) => id)).toEqual(studentIds);
  expect((await admin.listAudit({ studentId })).items.map(({ action }) => action)).toContain('link.shared');

  expect((await refusal(guardian.shareLink({ studentIds }))).httpStatus).toBe(404);
  const childWithWard = await school.addUser({ studentId, children: [sibling] });
  for (const user of [teacher, childWithWard])
    expect((await refusal(user.shareLink({ studentIds: [studentId] }))).httpStatus).toBe(403);
  await school.addUser({ children: [student] });
  expect((await refusal(admin.shareLink({ studentIds }))).code).toBe('too_many_guardians');
});

test('a text for up to three siblings is one SMS in the GSM alphabet, and names the school', () => {
  const children = ['M. Ma’ruf Al-Faruqi', 'Siti Aisyah Nurul Azizah', 'Zoé Khadijah'].map((name, at) => ({
    name,
    studentNo: `002401${at}`,
    code: 'K7MP4XRA',
  }));
  const texts = [1, 2, 3].map((count) =>
    invitationText('Pondok Pesantren Darul Ma’arif', children.slice(0, count), webAddress),
  );
  for (const text of texts) expect(text).toMatch(/^Ponpes Darul Ma'arif: [\w\s'.,:/?=&-]{1,138}$/);
  expect(texts.map((text) => slipsIn(text).length)).toEqual([1, 2, 3]);
  expect(texts[1]).toContain("Ma'ruf, Siti");
  expect(invitationText('Al-Falah', [children[2]])).toBe(
    'Al-Falah: lihat kabar Zoe Khadijah di aplikasi pesantren: NIS 0024012 kode K7MP-4XRA\nKhusus keluarga, jangan disebar.',
  );
});
