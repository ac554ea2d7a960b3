import {
  findSession,
  holidayOn,
  type Permit,
  type Profile,
  schoolDate,
  type SchoolSettings,
  type Whereabouts,
  whereaboutsIn,
} from '@pesantren/contract';
import { t } from '../locales/translate';
import type { Tone } from '../theme';
import { joinWithDots } from './recordText';
import { attendanceTones, permitTones } from './recordTones';
import { dateText, durationText, inlineMomentText, timeText } from './timeText';

/** The name that a session had on that day. */
export const sessionName = (key: string, school: SchoolSettings, date: string): string =>
  findSession(school, key, date)?.name ?? key;

/** It stays true on a phone that has had no signal since before that day. */
export const arrivalText = (date: string): string => t('profile.where.arrivesOn', { date: dateText(date) });

/** Where a student is, in words. */
export function describeWhereabouts(profile: Profile, now: string, school: SchoolSettings) {
  const where = whereaboutsIn(profile, now, school);
  return { kind: where.kind, ...wordsFor(where, profile, now, school) };
}

export function wordsFor(
  where: Whereabouts,
  { arrivesOn }: Partial<Pick<Profile, 'arrivesOn'>>,
  now: string,
  school: SchoolSettings,
): { title: string; text?: string; tone: Tone } {
  switch (where.kind) {
    case 'out':
    case 'overdue':
      return {
        title: t(`profile.where.${where.kind}`),
        text: deadlineText({ to: where.until ?? now }, now),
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
        text: t('profile.where.since', { when: inlineMomentText(where.since) }),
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
        text: t('profile.recordedAt', { when: timeText(where.at) }),
        tone: 'neutral',
      };
    case 'clinic':
      return {
        title: t('profile.where.clinic'),
        text: t('profile.recordedAt', { when: timeText(where.at) }),
        tone: 'waiting',
      };
    case 'returned':
      return {
        title: t('profile.where.present'),
        text: t('profile.where.returnedAt', { time: timeText(where.at) }),
        tone: 'good',
      };
    case 'marked': {
      const { status, session, date, markedAt } = where.record;
      return {
        title: t(`profile.where.${status}`),
        text: t('profile.where.lastRoll', {
          session: sessionName(session, school, date),
          time: timeText(markedAt),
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
