import { expect, test } from 'vitest';
import { refusal } from '../../../test';
import { staffedSchool } from '../../../test/staffed';
import { assignGroups } from '../students/history/assignments';

const at = staffedSchool();

async function mentored() {
  const { school, studentId, teacher, colleague: lead, group } = at;
  const assign = (user, role) => school.write((tx) => assignGroups(tx, user.id, [{ ...group, role }]));
  const subjectTeacher = await school.addUser({ roles: ['teacher'] });
  await assign(lead, 'lead');
  await assign(subjectTeacher, 'teacher');
  const words = { studentId, date: '2027-01-19', note: 'Rindu rumah' };

  const askProfile = (user) =>
    school.app.inject({
      url: `/students/${studentId}/profile`,
      headers: { authorization: `Bearer ${user.accessToken}` },
    });
  const tagOf = async (user) => (await askProfile(user)).headers.etag;
  /** How many notes each place shows. */
  async function signs(user) {
    const profile = (await askProfile(user)).json();
    const notices = (await user.listNotices()).items.filter(({ kind }) => kind === 'note_shared');
    return [
      profile.sharedNotes?.items.length ?? 0,
      profile.timeline.items.length,
      Object.keys(profile.latest).length,
      (await user.listTimeline({ studentId })).items.length,
      (await user.listSharedNotes({ studentId })).items.length,
      notices.length,
    ].join('');
  }
  const readers = () => Promise.all([lead, at.guardian, subjectTeacher].map(signs));
  const add = async (sharedWith) => (await teacher.addMentoringNote({ ...words, sharedWith })).id;
  const correct = (id, changes, user = teacher) => user.correctMentoringNote({ id, ...words, ...changes });
  return { lead, subjectTeacher, assign, tagOf, signs, readers, add, correct };
}

const [NONE, ALL] = ['000000', '111111'];

test('a note is read by those whom it is shared with, and by nobody once that is taken back', async () => {
  const { readers, add, correct } = await mentored();
  const id = await add();
  expect(await readers()).toEqual([NONE, NONE, NONE]);
  for (const [sharedWith, expected] of [
    ['leads', [ALL, NONE, NONE]],
    ['family', [ALL, ALL, NONE]],
    [undefined, [ALL, ALL, NONE]],
    ['leads', [ALL, NONE, NONE]],
    ['nobody', [NONE, NONE, NONE]],
    ['family', [ALL, ALL, NONE]],
  ]) {
    await correct(id, { sharedWith });
    expect(await readers(), sharedWith).toEqual(expected);
  }
  await at.teacher.removeMentoringNote({ studentId: at.studentId, id });
  expect(await readers()).toEqual([NONE, NONE, NONE]);
});

test("a profile's ETag changes only for those who read the note", async () => {
  const { lead, tagOf, add, correct } = await mentored();
  const tags = () => Promise.all([lead, at.guardian].map(tagOf));
  async function changedBy(write) {
    const before = await tags();
    await write();
    return (await tags()).map((tag, index) => tag !== before[index]);
  }
  let id;
  expect(await changedBy(async () => (id = await add()))).toEqual([false, false]);
  expect(await changedBy(() => correct(id, { sharedWith: 'leads' }))).toEqual([true, false]);
  expect(await changedBy(() => correct(id, { note: 'Sudah betah' }))).toEqual([true, false]);
  expect(await changedBy(() => correct(id, { sharedWith: 'family' }))).toEqual([true, true]);
  expect(await changedBy(() => correct(id, { sharedWith: 'nobody' }))).toEqual([true, true]);
});

test('a lead reads shared notes while she leads, and changes none', async () => {
  const { lead, subjectTeacher, assign, tagOf, add, correct } = await mentored();
  await add();
  const id = await add('leads');
  expect((await lead.listMentoringNotes()).items).toMatchObject([{ id, sharedWith: 'leads' }]);
  expect((await subjectTeacher.listMentoringNotes()).items).toEqual([]);
  expect((await refusal(correct(id, { sharedWith: 'family' }, lead))).code).toBe('not_author');

  const tag = await tagOf(lead);
  await assign(lead, 'teacher');
  expect(await tagOf(lead)).not.toBe(tag);
  expect((await lead.listMentoringNotes()).items).toEqual([]);
  expect((await lead.getProfile({ studentId: at.studentId })).sharedNotes).toBeUndefined();
});

test('an admin can take sharing back but not widen it, and switching the feature off hides the note', async () => {
  const { signs, add, correct } = await mentored();
  const id = await add('family');
  await at.admin.setFlag({ key: 'mentoring', enabled: false });
  const { sharedNotes, timeline } = await at.guardian.getProfile({ studentId: at.studentId });
  expect([sharedNotes, timeline.items, (await at.guardian.listNotices()).items]).toEqual([undefined, [], []]);
  await at.admin.setFlag({ key: 'mentoring', enabled: true });

  await correct(id, { sharedWith: 'nobody' }, at.admin);
  expect((await refusal(correct(id, { sharedWith: 'leads' }, at.admin))).code).toBe('only_author_shares');
  expect(await signs(at.guardian)).toBe(NONE);
});
