import {
  isPermitted,
  type Page,
  type ProfileSection,
  profileSections,
  type TimelineEntry,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { StudentView } from '../../access/students';
import { mapPage, type PageRequest, studentPages, wholeList } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import type { RequestContext } from '../../platform/services';
import type { NoteSection } from '../../tables/records';
import { ofStudent } from '../students/records/keys';
import { unpackFacts } from '../students/records/timelineFacts';
import { subjectName } from './academic/subjects';

export const sectionsFor = ({ flags }: RequestContext, student: StudentView): ProfileSection[] =>
  profileSections.filter((section) => isPermitted(section, student.roles, flags));

// The concatenation keeps the engine off the per-section index, which would make it sort the whole history.
const pagesOfSections = (sections: string[]) =>
  studentPages(
    (db, studentId) =>
      db
        .selectFrom('timeline')
        .select(['section', 'id', 'at', 'facts'])
        .where(ofStudent(studentId))
        .where(sql`section || ''`, 'in', sections),
    ['at', 'id'],
  );

/** One list for each set of sections that a reader may see. */
const timelinePages = new LRUCache<string, ReturnType<typeof pagesOfSections>>({
  max: 2 ** profileSections.length,
  memoMethod: (sections) => pagesOfSections(sections.split(',')),
});

export async function timelineOf(
  { db, school, now }: RequestContext,
  studentId: string,
  sections: readonly (ProfileSection | NoteSection)[],
  request: PageRequest,
): Promise<Page<TimelineEntry>> {
  if (!sections.length) return wholeList([]);
  return mapPage(
    await timelinePages.memo(sections.join())(db, studentId, request),
    ({ section: filedUnder, id, at, facts }) => {
      const section =
        filedUnder === 'notes:leads' || filedUnder === 'notes:family' ? 'activities' : filedUnder;
      const entry: TimelineEntry = Object.assign(unpackFacts(facts), { section, id, at });
      if (entry.lapsesAt) entry.isLapsed = now > entry.lapsesAt;
      // An assessment's line has a title of its own, by which every release tells it from a grade.
      if (entry.subjectId)
        entry.title = [subjectName(school, entry.subjectId), entry.title].filter(Boolean).join(' · ');
      return entry;
    },
  );
}

/**
 * The index by section leaves out recitations, which are most of the timeline and so are soon found without it.
 * SQLite uses such an index only if the query repeats its condition.
 */
const inSection = (section: ProfileSection) =>
  section === 'recitation'
    ? sql<boolean>`section = 'recitation'`
    : sql<boolean>`section = ${sql.lit(section)} and section <> 'recitation'`;

const selectLatest = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('studentKeys')
    .where('studentKeys.id', '=', studentId)
    .select((eb) =>
      profileSections.map((section) =>
        eb
          .selectFrom('timeline')
          .select('at')
          .whereRef('studentKey', '=', 'key')
          .where(inSection(section))
          .orderBy('at', 'desc')
          .limit(sql.lit(1))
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
