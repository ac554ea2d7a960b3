import {
  type HealthVisit,
  type IllnessState,
  illnessOn,
  later,
  latestEntryOf,
  type Profile,
  schoolDate,
  type SchoolSettings,
  shiftDate,
  type VisitOutcome,
  visitOutcomes,
  whereaboutsOf,
} from '@pesantren/contract';
import { t } from '../locales/translate';
import type { Tone } from '../theme';
import { inlineMomentText, momentText, timeText, weekdayDateText } from './timeText';
import { sessionName } from './whereaboutsText';

export const outcomeTones: Record<VisitOutcome, Tone> = {
  back: 'neutral',
  resting: 'waiting',
  referred: 'bad',
  home: 'waiting',
};

export const outcomeChoices = () =>
  visitOutcomes.map((value) => ({ value, label: t(`illness.short.${value}`) }));

/** What a visit or follow-up decided, if anything. */
export function decisionText(outcome: VisitOutcome | null, until: string | null): string | undefined {
  const day = until && weekdayDateText(until);
  if (!outcome) return day ? t('illness.newLastDay', { day }) : undefined;
  const words = t(`illness.outcome.${outcome}`);
  return day && outcome !== 'back' ? t('illness.through', { outcome: words, day }) : words;
}

export function stateBadge({ state, outcome }: { state: IllnessState; outcome: VisitOutcome }): {
  label: string;
  tone: Tone;
} {
  if (state === 'recovered') return { label: t('illness.short.recovered'), tone: 'good' };
  if (state === 'lapsed') return { label: t('illness.short.lapsed'), tone: 'waiting' };
  return { label: t(`illness.short.${outcome}`), tone: outcomeTones[outcome] };
}

interface HealthNow {
  title: string;
  text?: string;
  tone: Tone;
  /** A word or two, while an illness is open. */
  badge?: string;
}

/** After this many days a recovery says nothing about today. */
const RECOVERY_NEWS_DAYS = 3;

const lastEntryAt = (visit: HealthVisit) => Date.parse(latestEntryOf(visit).at);

function fromLatestIllness(visits: HealthVisit[], today: string, { timeZone }: SchoolSettings): HealthNow {
  const [latest] = [...visits].sort((a, b) => lastEntryAt(b) - lastEntryAt(a));
  if (!latest) return { title: t('illness.now.none'), tone: 'neutral' };
  const { state, outcome, lastDay } = illnessOn(today, latest, timeZone);
  if (state === 'lapsed')
    return {
      title: t('illness.now.lapsed'),
      text: t('illness.now.lapsedText', {
        outcome: t(`illness.outcome.${outcome}`),
        day: weekdayDateText(lastDay),
      }),
      tone: 'waiting',
      badge: t('illness.short.lapsed'),
    };
  const { at } = latestEntryOf(latest);
  const when = inlineMomentText(at);
  return state === 'recovered' && schoolDate(at, timeZone) >= shiftDate(today, -RECOVERY_NEWS_DAYS)
    ? { title: t('illness.entry.recovery'), text: momentText(at), tone: 'good' }
    : { title: t('illness.now.none'), text: t('illness.now.lastEntry', { when }), tone: 'neutral' };
}

/** How the child is: an illness that lasts, else today's newest word of one, else the clinic's latest entry. */
export function describeHealth(profile: Profile, now: string, school: SchoolSettings): HealthNow {
  const spells = profile.spells.filter(({ kind }) => kind !== 'permit' && kind !== 'gate');
  const marks = profile.attendance?.items.filter(({ status }) => status === 'sick') ?? [];
  const where = whereaboutsOf({ status: 'active', spells, marks }, now, school);
  switch (where.kind) {
    case 'resting':
    case 'referred':
    case 'home':
      return {
        title: t(`illness.outcome.${where.kind}`),
        text: t('illness.now.expected', {
          since: inlineMomentText(where.since),
          // The spell ends as its last day does.
          day: weekdayDateText(schoolDate(later(where.until ?? now, -1), school.timeZone)),
        }),
        tone: outcomeTones[where.kind],
        badge: t(`illness.short.${where.kind}`),
      };
    case 'clinic':
      return {
        title: t('profile.where.clinic'),
        text: t('illness.now.backText', { time: timeText(where.at) }),
        tone: 'info',
      };
    case 'marked': {
      const { session, date } = where.record;
      const visits = profile.health?.items ?? [];
      // A follow-up that is only a note makes no spell, so the rule does not know of it.
      if (visits.some((visit) => lastEntryAt(visit) > Date.parse(where.at))) break;
      return {
        title: t('profile.where.sick'),
        text: t('illness.now.markedSick', {
          session: sessionName(session, school, date),
          time: timeText(where.at),
        }),
        tone: 'waiting',
      };
    }
  }
  return fromLatestIllness(profile.health?.items ?? [], schoolDate(now, school.timeZone), school);
}
