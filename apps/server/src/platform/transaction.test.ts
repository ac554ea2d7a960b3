import { expect, test } from 'vitest';
import { familySchool } from '../../test';
import { lockStudents } from '../features/students/records/changes';

test.runIf(process.env.TEST_ENGINE === 'postgres')(
  'writes that wait for a long one’s locks leave connections for readers',
  async () => {
    const { school, studentId, guardian } = await familySchool();
    let waiting;
    await school.write(async (tx) => {
      await lockStudents(tx, [studentId]);
      waiting = Array.from({ length: 12 }, () => school.write((other) => lockStudents(other, [studentId])));
      expect((await guardian.getProfile({ studentId })).student.id).toBe(studentId);
    });
    expect(await Promise.all(waiting)).toHaveLength(12);
  },
);
