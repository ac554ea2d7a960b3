import type { Permit, SchoolSettings, Whereabouts } from '@pesantren/contract';
import { t } from '../locales/translate';
import type { Tone } from '../theme';
import { joinWithDots } from './recordText';
import { attendanceTones, permitTones } from './recordTones';
import { durationText, inlineMomentText, timeText } from './timeText';

export const sessionName = (key: string, school: SchoolSettings): string =>
  school.sessions.find((session) => session.key === key)?.name ?? key;

/** Where a student is, in words. */
export function describeWhereabouts(
  where: Whereabouts,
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
      const { status, session, markedAt } = where.record;
      return {
        title: t(`profile.where.${status}`),
        text: t('profile.where.lastRoll', {
          session: sessionName(session, school),
          time: timeText(markedAt),
        }),
        tone: attendanceTones[status],
      };
    }
    case 'unrecorded':
      return {
        title: t('profile.where.unrecorded'),
        text: t('profile.where.unrecordedText'),
        tone: 'neutral',
      };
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
