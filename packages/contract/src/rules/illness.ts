import type { FollowUp, HealthVisit, VisitOutcome } from '../areas/profile/health';
import { schoolDate, type SchoolZone, shiftDate } from './schoolTime';

type Step = Pick<FollowUp, 'id' | 'date' | 'outcome' | 'until'>;

/** A visit with its follow-ups, which are in order of time. */
export type Illness = Pick<HealthVisit, 'id' | 'date' | 'outcome' | 'until' | 'recoveredAt'> & {
  followUps: readonly Step[];
};

/** A stretch of an illness with one outcome. The next stage, or recovery, can end it before its last day. */
export interface IllnessStage {
  /** The visit or follow-up that began it. */
  recordId: string;
  outcome: VisitOutcome;
  from: string;
  lastDay: string;
}

/** A follow-up counts from its own time, so it changes nothing about an earlier day. */
export function stagesOf(illness: Illness, zone: SchoolZone): { past: IllnessStage[]; latest: IllnessStage } {
  const past: IllnessStage[] = [];
  let latest: IllnessStage = {
    recordId: illness.id,
    outcome: illness.outcome,
    from: illness.date,
    lastDay: illness.until ?? schoolDate(illness.date, zone),
  };
  for (const step of illness.followUps) {
    if (!step.outcome && (!step.until || latest.outcome === 'back')) continue;
    const day = schoolDate(step.date, zone);
    const outcome = step.outcome ?? latest.outcome;
    const lastDay = outcome === 'back' ? day : (step.until ?? (latest.lastDay > day ? latest.lastDay : day));
    // A child who is still in bed on the morning after the last day has been there all night.
    const continues = outcome !== 'back' && outcome === latest.outcome && day <= shiftDate(latest.lastDay, 1);
    if (continues) latest = { ...latest, lastDay };
    else {
      past.push(latest);
      latest = { recordId: step.id, outcome, from: step.date, lastDay };
    }
  }
  return { past, latest };
}

/** `lapsed` means that the last day has passed and the clinic has recorded nothing since. */
export type IllnessState = 'lasting' | 'lapsed' | 'recovered' | 'back';

export function illnessOn(today: string, illness: Illness, zone: SchoolZone) {
  const { latest } = stagesOf(illness, zone);
  const isOpen = !illness.recoveredAt && latest.outcome !== 'back';
  const closed = illness.recoveredAt ? 'recovered' : 'back';
  const state: IllnessState = !isOpen ? closed : latest.lastDay < today ? 'lapsed' : 'lasting';
  return { ...latest, state, isOpen };
}

/** The newest thing that the clinic recorded of an illness. */
export function latestEntryOf({ date, followUps, recoveredAt }: Illness) {
  if (recoveredAt) return { kind: 'recovery', at: recoveredAt } as const;
  const followUp = followUps[followUps.length - 1];
  return followUp
    ? ({ kind: 'followUp', at: followUp.date } as const)
    : ({ kind: 'visit', at: date } as const);
}
