import {
  type Illness,
  latestEntryOf,
  isUnused,
  type Mark,
  type ProfileSection,
  type Recitation,
  type TimelineFacts,
} from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';

/** What each kind of record shows on the timeline. */
export const factsOf = {
  academic: ({ subjectId, term, scoreHundredths }: Row<'grades'>) => ({
    subjectId,
    term,
    score: scoreHundredths / 100,
  }),
  // Three lines of "present" a day would bury everything else.
  attendance: ({ status, date, session }: Mark) =>
    status === 'present' ? undefined : { status, date, session },
  recitation: ({ surah, fromVerse, toSurah, toVerse, grade, kind, isExam, date }: Recitation) => ({
    surah,
    fromVerse,
    toSurah,
    toVerse,
    isExam,
    kind,
    date,
    status: grade,
  }),
  // An illness has one line, which tells of its newest entry.
  health({ followUps = [], ...visit }: Row<'healthVisits'> & Partial<Pick<Illness, 'followUps'>>) {
    const { kind, at } = latestEntryOf({ ...visit, followUps });
    return { title: visit.complaint, happenedAt: at, status: kind === 'visit' ? undefined : kind };
  },
  permits: ({ reason, status, to, overdueNotifiedAt }: Row<'permits'>) => ({
    title: reason,
    status: status === 'out' && overdueNotifiedAt ? 'overdue' : status,
    lapsesAt: isUnused({ status }) ? to : undefined,
  }),
  activities: ({ title, date, isAchievement }: Row<'activities'>) => ({
    title,
    date,
    status: isAchievement ? 'achievement' : undefined,
  }),
  reports: ({ term, revision }: Row<'reports'>) => ({ term, revision }),
} satisfies Record<ProfileSection, (record: never) => TimelineFacts | undefined>;

// Three lines in four are recitations, so theirs are stored as a list, without the names.
export function packFacts(section: Row<'timeline'>['section'], facts: TimelineFacts): string {
  const { surah, fromVerse, toVerse, kind, date, status, toSurah, isExam } = facts;
  const rare = isExam ? [toSurah ?? null, true] : toSurah ? [toSurah] : [];
  return JSON.stringify(
    section === 'recitation' ? [surah, fromVerse, toVerse, kind, date, status, ...rare] : facts,
  );
}

type PackedRecitation = [number, number, number, Recitation['kind'], string, string, (number | null)?, true?];

export function unpackFacts(packed: string): TimelineFacts {
  const facts = JSON.parse(packed) as TimelineFacts | PackedRecitation;
  if (!Array.isArray(facts)) return facts;
  const [surah, fromVerse, toVerse, kind, date, status, toSurah, isExam] = facts;
  return { surah, fromVerse, toVerse, kind, date, status, toSurah: toSurah ?? undefined, isExam };
}
