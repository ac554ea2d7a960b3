import type { Activity, Page, Period } from '@pesantren/contract';
import { type RawBuilder, sql } from 'kysely';
import { mapPage, type PageRequest, studentPages } from '../../../platform/db/paging';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';

/** What all participants share, as columns of `activities`. `activityOf` reads them. */
export const activityColumns = [
  'activities.title',
  'activities.note',
  'activities.isAchievement',
  'activities.recordedBy',
  sql<
    string | null
  >`(select string_agg(p.id, ' ') from "activityPhotos" p where p."activityId" = activities.id)`.as(
    'photoIds',
  ),
] as const;

export const activityOf = <Stored extends { isAchievement: 0 | 1; photoIds: string | null }>(
  stored: Stored,
) => ({
  ...(stored as Omit<Stored, 'isAchievement' | 'photoIds'>),
  isAchievement: stored.isAchievement === 1,
  photoIds: stored.photoIds?.split(' ').sort() ?? [],
});

const takenPartIn = (db: Db, studentId: string | RawBuilder<string>) =>
  db
    .selectFrom('participants')
    .innerJoin('activities', 'activities.id', 'participants.activityId')
    .where('participants.studentId', '=', studentId);

/** A student's records of activities. */
export const selectActivities = (db: Db, studentId: string | RawBuilder<string>) =>
  takenPartIn(db, studentId).select([
    'participants.id',
    'activityId',
    'studentId',
    'participants.date',
    ...activityColumns,
  ]);

export const activityOrder = ['participants.date', 'participants.id'] as const;

// The literal lets both engines use the partial index.
const isAchievement = sql<boolean>`participants."isAchievement" = 1`;

const everyPage = studentPages(selectActivities, activityOrder);
const achievementPages = studentPages(
  (db, studentId) => selectActivities(db, studentId).where(isAchievement),
  activityOrder,
);

export async function activitiesOf(
  db: Db,
  studentId: string,
  request: PageRequest & { achievementsOnly?: boolean },
): Promise<Page<Activity>> {
  const pages = request.achievementsOnly ? achievementPages : everyPage;
  return mapPage(await pages(db, studentId, request), activityOf);
}

const countAchievements = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('participants')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('studentId', '=', studentId)
    .where(isAchievement),
);

export const achievementCountOf = async (db: Db, studentId: string): Promise<number> =>
  (await countAchievements(db, { studentId }))[0]?.count ?? 0;

export interface ActivitySummary {
  /** By title, without the achievements. */
  activities: { title: string; times: number }[];
  /** Earliest first. */
  achievements: Pick<Activity, 'title' | 'date' | 'note'>[];
}

/** What a student took part in during a period, as a report card tells it. */
export async function activitySummaryOf(
  db: Db,
  studentId: string,
  { first, last }: Period,
): Promise<ActivitySummary> {
  const inPeriod = takenPartIn(db, studentId).where((eb) => eb.between('participants.date', first, last));
  return {
    activities: await inPeriod
      .select((eb) => ['title', eb.fn.countAll<number>().as('times')])
      .where((eb) => eb.not(isAchievement))
      .groupBy('title')
      .orderBy('title')
      .execute(),
    achievements: await inPeriod
      .select(['title', 'participants.date', 'note'])
      .where(isAchievement)
      .orderBy('participants.date')
      .orderBy('participants.id')
      .execute(),
  };
}
