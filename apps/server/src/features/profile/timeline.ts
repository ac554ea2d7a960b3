import {
  isPermitted,
  type Page,
  type ProfileSection,
  profileSections,
  type TimelineEntry,
  type TimelineFacts,
} from '@pesantren/contract';
import { sql } from 'kysely';
import type { StudentView } from '../../access/students';
import { mapPage, type PageRequest, readPage, wholeList } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import type { Scope } from '../../platform/services';

export const sectionsFor = ({ flags }: Scope, student: StudentView): ProfileSection[] =>
  profileSections.filter((section) => isPermitted(section, student.roles, flags));

export async function timelineOf(
  db: Db,
  studentId: string,
  sections: readonly ProfileSection[],
  request: PageRequest,
): Promise<Page<TimelineEntry>> {
  if (!sections.length) return wholeList([]);
  // The concatenation keeps SQLite off the per-section index, which would make it sort the whole history.
  const query = db
    .selectFrom('timeline')
    .selectAll()
    .where('studentId', '=', studentId)
    .where(sql`section || ''`, 'in', sections);
  return mapPage(await readPage(query, ['at', 'id'], request), ({ section, id, at, facts }) => ({
    section,
    id,
    at,
    ...(JSON.parse(facts) as TimelineFacts),
  }));
}

const selectLatest = prepared(['studentId'], (db, { studentId }) =>
  db.selectNoFrom((eb) =>
    profileSections.map((section) =>
      eb
        .selectFrom('timeline')
        .select((inner) => inner.fn.max('at').as('at'))
        .where('studentId', '=', studentId)
        .where('section', '=', section)
        .as(section),
    ),
  ),
);

export async function latestBySection(
  db: Db,
  studentId: string,
  sections: readonly ProfileSection[],
): Promise<Record<string, string>> {
  const [latest] = await selectLatest(db, { studentId });
  return Object.fromEntries(
    sections.flatMap((section) => (latest?.[section] ? [[section, latest[section]]] : [])),
  );
}
