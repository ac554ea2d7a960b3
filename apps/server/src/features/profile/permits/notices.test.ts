import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, TEST_NOW } from '../../../../test';

test('admins hear of a request only while the school has no permit officer', async () => {
  const { school, guardian, admin, studentId } = await familySchool();
  const request = (day) =>
    guardian.requestPermit({
      studentId,
      reason: 'Pulang',
      collectedBy: 'Ibu',
      from: later(TEST_NOW, day * DAY_MS),
      to: later(TEST_NOW, day * DAY_MS + HOUR_MS),
    });
  await request(1);
  const officer = await school.addUser({ roles: ['permits'] });
  await request(2);
  for (const user of [admin, officer])
    expect((await user.listNotices()).items).toMatchObject([{ kind: 'permit_requested' }]);
});
