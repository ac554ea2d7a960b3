import type { Transaction } from '../../../platform/transaction';
import { touchStudents } from '../../students/records/changes';
import { ofStudent } from '../../students/records/keys';
import { factsOf, packFacts } from '../../students/records/timelineFacts';
import type { Blanker } from './blanking';

/** An activity's words are on the profile and the timeline of everyone who took part. */
export async function blankActivities(tx: Transaction, studentId: string, blank: Blanker): Promise<void> {
  const { db } = tx;
  const participants = db.selectFrom('participants');
  const activities = await db
    .selectFrom('activities')
    .selectAll()
    .where('id', 'in', participants.select('activityId').where('studentId', '=', studentId))
    .execute();
  for (const activity of activities) {
    const [title, note] = [blank(activity.title), blank(activity.note)];
    if (title === activity.title && note === activity.note) continue;
    await db.updateTable('activities').set({ title, note }).where('id', '=', activity.id).execute();
    const facts = packFacts('activities', factsOf.activities({ ...activity, title }));
    const records = await participants
      .select(['id', 'studentId'])
      .where('activityId', '=', activity.id)
      .execute();
    for (const record of records)
      await db
        .updateTable('timeline')
        .set({ facts })
        .where(ofStudent(record.studentId))
        .where('id', '=', record.id)
        .execute();
    await touchStudents(
      tx,
      records.map((record) => record.studentId),
      'activities',
    );
  }
}
