import {
  type GroupKind,
  holidayOn,
  type SchoolSession,
  type SchoolSettings,
  sessionAt,
  sessionsDueOn,
} from '@pesantren/contract';
import { t } from '../../locales/translate';

/**
 * The sessions of the user's kinds of group. One of a kind that the school does not use falls to the classes.
 * Someone whose kinds have no session may be taking any.
 */
export function ownSessions(
  sessions: SchoolSession[],
  ownKinds: readonly GroupKind[],
  kindsInUse: readonly GroupKind[],
): SchoolSession[] {
  const own = sessions.filter(
    ({ kind }) => ownKinds.includes(kind) || (ownKinds.includes('class') && !kindsInUse.includes(kind)),
  );
  return own.length ? own : sessions;
}

/** The one among these that a roll taken now is most likely for. */
export const likelySession = (sessions: SchoolSession[], now: string, school: SchoolSettings) =>
  sessionAt(now, { ...school, sessions, pastSessions: [] });

/** Why no roll is expected, if none is. */
export function dayOffText(
  school: SchoolSettings,
  date: string,
  { key, name }: SchoolSession,
): string | undefined {
  const holiday = holidayOn(school, date);
  if (holiday) return t('staff.roll.holiday', { name: holiday.name });
  return sessionsDueOn(school, date).some((due) => due.key === key)
    ? undefined
    : t('staff.roll.notThisWeekday', { name });
}
