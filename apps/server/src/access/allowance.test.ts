import { limits } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal } from '../../test';
import { admissionSchool, child } from '../../test/admission';

const { changesPerDay } = limits;

test('an account makes 100 changes of one kind in a school day, and staff any number', async () => {
  const { school, guardian, teacher } = await familySchool({ now: '2027-01-12T23:50:00+07:00' });
  const rename = (user) => (index) => user.updateMe({ name: `Nama ${index}` });
  expect(await outcomesOf(changesPerDay + 5, rename(guardian))).toEqual({
    ok: changesPerDay,
    too_many_changes: 5,
  });
  await guardian.askQuestion({ text: 'Apa hukumnya?' });
  expect(await outcomesOf(changesPerDay + 1, rename(teacher))).toEqual({ ok: changesPerDay + 1 });

  school.clock.set('2027-01-13T00:00:00+07:00');
  await guardian.updateMe({ name: 'Siti' });
  expect((await guardian.getMe()).name).toBe('Siti');
});

test('a loop of drafts ends; refusals cost nothing, and the last one’s lost reply can be had again', async () => {
  const { parent } = await admissionSchool();
  const start = (key) => parent.startApplication(child, { headers: { 'idempotency-key': `draft-${key}` } });
  let last = await start(1);
  expect((await refusal(start(0))).code).toBe('already_applied');
  for (let round = 2; round <= changesPerDay; round++) {
    await parent.discardApplication(last);
    last = await start(round);
  }
  expect(await start(changesPerDay)).toEqual(last);
  await parent.discardApplication(last);
  expect(await refusal(start(0))).toMatchObject({ httpStatus: 429, code: 'too_many_changes', limit: 100 });
  expect((await parent.listOwnApplications()).items).toEqual([]);
});
