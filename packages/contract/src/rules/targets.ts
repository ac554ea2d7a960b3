import { type Extent, JUZ_COUNT, PAGE_COUNT } from '@pesantren/islamic/quran';
import type { Target, TargetProgress } from '../areas/profile/recitation';

/** Fewer school days than this show no pace, and a longer gap in the records leaves it unknown. */
const TELLING_DAYS = 14;
/** Within a week's work of an even pace, a student is on track. */
const SLACK_DAYS = 7;

export const PAGES_PER_JUZ = PAGE_COUNT / JUZ_COUNT;

/** By pages, since they measure the work and verses vary in length. */
export const shareOfTarget = ({ pages }: Extent, { unit, count }: Target): number =>
  pages / (unit === 'juz' ? count * PAGES_PER_JUZ : count);

export interface TermRecords {
  target: Target;
  learnt: Extent;
  /** The days before today on which the student was at school in the term. Holidays are left out. */
  daysPast: readonly string[];
  /** How many more the term has, today included. */
  daysLeft: number;
  isOver: boolean;
  isAway: boolean;
  /** The student's first recitation ever, and their last memorisation in the term, whatever its grade. */
  firstRecorded?: string;
  lastRecorded?: string;
}

type Verdict = Pick<TargetProgress, 'standing' | 'date'>;

/** What was never recorded may still have been recited, so "behind" needs records from the start until lately. */
function fallingShort({ daysPast, isOver, firstRecorded = '', lastRecorded = '' }: TermRecords): Verdict {
  if (daysPast.filter((day) => day < firstRecorded).length > TELLING_DAYS)
    return { standing: 'recorded_late', date: firstRecorded };
  if (isOver) return { standing: 'missed' };
  if (daysPast.filter((day) => day > lastRecorded).length > TELLING_DAYS)
    return { standing: 'not_recorded_lately', date: lastRecorded };
  return { standing: 'behind' };
}

function verdictOn(records: TermRecords): Verdict {
  const { target, learnt, daysPast, daysLeft, isOver, isAway, lastRecorded } = records;
  if (learnt[target.unit] >= target.count) return { standing: 'reached' };
  if (!lastRecorded) return { standing: 'unrecorded' };
  if (isOver) return fallingShort(records);
  if (isAway) return { standing: 'away' };
  if (daysPast.length < TELLING_DAYS) return { standing: 'too_early' };
  const daysAhead = shareOfTarget(learnt, target) * (daysPast.length + daysLeft) - daysPast.length;
  if (daysAhead > SLACK_DAYS) return { standing: 'ahead' };
  return daysAhead < -SLACK_DAYS ? fallingShort(records) : { standing: 'on_track' };
}

/** Compares what was learnt with an even pace through the term. */
export function standingOf(records: TermRecords): Verdict & Pick<TargetProgress, 'elapsed'> {
  const { daysPast, daysLeft } = records;
  return { ...verdictOn(records), elapsed: daysLeft ? daysPast.length / (daysPast.length + daysLeft) : 1 };
}
