import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal } from '../../../test';

test('settings change in part, and reach every user', async () => {
  const { school, admin, guardian } = await familySchool();
  const before = (await guardian.getMe()).school;
  await admin.updateSchool({ name: 'Darul Ulum', clinicPhone: '0812 0000 1111', passMark: 70.5 });
  expect((await guardian.getMe()).school).toEqual({
    ...before,
    name: 'Darul Ulum',
    clinicPhone: '+6281200001111',
    passMark: 70.5,
    passMarks: [{ from: '', passMark: 70.5, bySubject: {} }],
  });
  expect(await school.anonymous.health()).toMatchObject({
    status: 'ok',
    schoolName: 'Darul Ulum',
    isDemo: false,
  });
});

test('a bad setting is named, and nothing is stored', async () => {
  const { admin } = await familySchool();
  const before = await admin.getMe();
  for (const [field, value, code] of [
    ['timeZone', 'Europe/Paris', 'not_a_choice'],
    ['passMark', 101, 'too_large'],
    ['currentTerm', '2026/2028-1', 'bad_term'],
    ['sessions', [], 'too_few'],
    ['subjects', ['Fikih', 'fikih'], 'repeated'],
  ]) {
    const { fields } = await refusal(admin.updateSchool({ name: 'Lain', [field]: value }));
    expect(fields).toMatchObject({ [field]: { code } });
  }
  expect(await admin.getMe()).toEqual(before);
});

test('flags and settings that change at once are all kept', async () => {
  const { admin } = await familySchool();
  const keys = ['donations', 'news', 'wallet', 'bills', 'health'];
  await Promise.all([
    outcomesOf(keys.length, (index) => admin.setFlag({ key: keys[index], enabled: false })),
    admin.updateSchool({ address: 'Kediri' }),
    admin.updateSchool({ passMark: 60 }),
  ]);
  const { flags, school } = await admin.getMe();
  expect(Object.keys(flags).sort()).toEqual(keys.sort());
  expect(school).toMatchObject({ address: 'Kediri', passMark: 60 });
});

test('a flag keeps its roles while it is off, and Admin and Settings have no flag', async () => {
  const { admin } = await familySchool();
  await admin.setFlag({ key: 'news', enabled: false, roles: ['guardian'] });
  expect(await admin.setFlag({ key: 'news', enabled: true })).toEqual({
    key: 'news',
    enabled: true,
    roles: ['guardian'],
  });
  for (const key of ['admin', 'settings'])
    expect((await refusal(admin.setFlag({ key, enabled: false }))).fields).toHaveProperty('key');
});
