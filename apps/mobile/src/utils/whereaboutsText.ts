import {
  findSession,
  holidayOn,
  later,
  type Permit,
  type Profile,
  schoolDate,
  type SchoolSettings,
  type Whereabouts,
  whereaboutsIn,
  whereaboutsOf,
} from '@pesantren/contract';
import { t } from '../locales/translate';
import type { Tone } from '../theme';
import { joinWithDots } from './recordText';
import { attendanceTones, permitTones } from './recordTones';
import { dateText, durationText, inlineDayText, inlineMomentText, timeText } from './timeText';

/** The name that a session had on that day. */
export const sessionName = (key: string, school: SchoolSettings, date: string): string =>
  findSession(school, key, date)?.name ?? key;

/** It stays true on a phone that has had no signal since before that day. */
export const arrivalText = (date: string): string => t('profile.where.arrivesOn', { date: dateText(date) });

export interface Description {
  kind: Whereabouts['kind'];
  title: string;
  /** The fact and its time, on one line or more. */
  text: string;
  tone: Tone;
  /** Whether the family should hear of it whichever child they are looking at. */
  isUrgent: boolean;
}

const urgentKinds: readonly Whereabouts['kind'][] = [
  'overdue',
  'referred',
  'home',
  'resting',
  'sick',
  'gate',
];

const inLines = (...lines: (string | null | false)[]) => lines.filter(Boolean).join('\n');

function describe(where: Whereabouts, profile: Profile, now: string, school: SchoolSettings): Description {
  const { kind } = where;
  const isUrgent = urgentKinds.includes(kind) || (kind === 'marked' && where.record.status === 'absent');
  const words = { kind, isUrgent, ...wordsFor(where, profile, now, school) };
  if (profile.today >= schoolDate(now, school.timeZone) || kind === 'not_enrolled') return words;
  // A profile from an earlier day can't know what the school has recorded since.
  const asOf = t('profile.where.asOf', { day: inlineDayText(profile.today) });
  return kind === 'unrecorded'
    ? { ...words, title: t('profile.where.notLoaded'), text: asOf }
    : { ...words, text: inLines(words.text, asOf) };
}

/** Where a student is, in words. */
export const describeWhereabouts = (profile: Profile, now: string, school: SchoolSettings): Description =>
  describe(whereaboutsIn(profile, now, school), profile, now, school);

/** What is urgent about a student: where they are, or else an illness behind a permit, or an absence earlier today. */
export function describeUrgency(
  profile: Profile,
  now: string,
  school: SchoolSettings,
): Description | undefined {
  const where = whereaboutsIn(profile, now, school);
  const current = describe(where, profile, now, school);
  if (current.isUrgent) return current;

  const hidden = whereaboutsOf(
    {
      status: profile.student.status,
      spells:
        where.kind === 'out' ? profile.spells.filter(({ kind }) => kind !== 'permit' && kind !== 'gate') : [],
      marks: profile.attendance?.items.filter(({ status }) => status === 'absent') ?? [],
    },
    now,
    school,
  );
  const other = describe(hidden, profile, now, school);
  if (!other.isUrgent) return undefined;
  if (hidden.kind !== 'marked') return other;
  const seenAt = current.tone === 'good' && 'at' in where && where.at;
  return {
    ...other,
    title: t('profile.where.missed'),
    text: inLines(
      `${sessionName(hidden.record.session, school, hidden.record.date)}, ${timeText(hidden.at)}`,
      seenAt && t('profile.where.presentSince', { time: timeText(seenAt) }),
    ),
    tone: seenAt ? 'waiting' : 'bad',
  };
}

/** Where a student is, followed by anything urgent that this leaves unsaid. */
export function describeToday(profile: Profile, now: string, school: SchoolSettings): Description[] {
  const current = describeWhereabouts(profile, now, school);
  const other = !current.isUrgent && describeUrgency(profile, now, school);
  return other ? [current, other] : [current];
}

export function wordsFor(
  where: Whereabouts,
  { arrivesOn }: Partial<Pick<Profile, 'arrivesOn'>>,
  now: string,
  school: SchoolSettings,
): Pick<Description, 'title' | 'text' | 'tone'> {
  switch (where.kind) {
    case 'out':
    case 'overdue':
      return {
        title: t(`profile.where.${where.kind}`),
        text: inLines(
          t('profile.where.leftAt', { when: inlineMomentText(where.since) }),
          where.until && deadlineText({ to: where.until }, now),
        ),
        tone: permitTones[where.kind],
      };
    case 'not_enrolled':
      if (arrivesOn)
        return { title: arrivalText(arrivesOn), text: t('profile.where.fromFirstDay'), tone: 'info' };
      return {
        title: t(`records.studentStatus.${where.status}`),
        text: t('profile.where.recordsStay'),
        tone: 'neutral',
      };
    case 'referred':
    case 'home':
    case 'resting':
    case 'sick':
    case 'gate':
      return {
        title: t(`profile.where.lasting.${where.kind}`),
        text: inLines(
          t('profile.where.since', { when: inlineMomentText(where.since) }),
          where.kind !== 'gate' &&
            where.until &&
            t('profile.where.lastDay', {
              day: inlineDayText(schoolDate(later(where.until, -1), school.timeZone)),
            }),
        ),
        tone: where.kind === 'referred' || where.kind === 'gate' ? 'bad' : 'waiting',
      };
    case 'entered':
      return {
        title: t('profile.where.present'),
        text: t('profile.where.enteredAt', { time: timeText(where.at) }),
        tone: 'good',
      };
    case 'recovered':
      return {
        title: t('profile.where.recovered'),
        text: t('profile.where.at', { time: timeText(where.at) }),
        tone: 'neutral',
      };
    case 'clinic':
      return {
        title: t('profile.where.clinic'),
        text: t('profile.where.at', { time: timeText(where.at) }),
        tone: 'waiting',
      };
    case 'returned':
      return {
        title: t('profile.where.present'),
        text: t('profile.where.returnedAt', { time: timeText(where.at) }),
        tone: 'good',
      };
    case 'marked': {
      const { status, session, date } = where.record;
      return {
        title: t(`profile.where.${status}`),
        text: t('profile.where.lastRoll', {
          session: sessionName(session, school, date),
          time: timeText(where.at),
        }),
        tone: attendanceTones[status],
      };
    }
    case 'unrecorded': {
      const holiday = holidayOn(school, schoolDate(now, school.timeZone));
      return {
        title: t('profile.where.unrecorded'),
        text: holiday
          ? t('profile.where.holiday', { name: holiday.name })
          : t('profile.where.unrecordedText'),
        tone: 'neutral',
      };
    }
  }
}

export function deadlineText({ to }: Pick<Permit, 'to'>, now: string): string {
  const leftMs = Date.parse(to) - Date.parse(now);
  return joinWithDots(
    t('profile.permits.dueBack', { when: inlineMomentText(to) }),
    t(leftMs < 0 ? 'profile.permits.timeOver' : 'profile.permits.timeLeft', {
      duration: durationText(Math.abs(leftMs)),
    }),
  );
}
