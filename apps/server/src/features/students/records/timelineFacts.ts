import type { Activity, Mark, ProfileSection, Recitation, TimelineFacts } from '@pesantren/contract';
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
  recitation: ({ surah, fromVerse, toVerse, grade, kind, date }: Recitation) => ({
    surah,
    fromVerse,
    toVerse,
    kind,
    date,
    status: grade,
  }),
  permits: ({ reason, status }: Row<'permits'>) => ({ title: reason, status }),
  health: ({ complaint }: Row<'healthVisits'>) => ({ title: complaint }),
  activities: ({ title, date }: Activity) => ({ title, date }),
  reports: ({ term, revision }: Row<'reports'>) => ({ term, revision }),
} satisfies Record<ProfileSection, (record: never) => TimelineFacts | undefined>;
