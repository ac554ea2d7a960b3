import { type Me, todayCategories } from '@pesantren/contract';
import { t } from '../../locales/translate';
import type { Tone } from '../../theme';

export const todayViews = [...todayCategories, 'openRolls'] as const;
export type TodayView = (typeof todayViews)[number];

export const viewTones: Record<TodayView, Tone> = {
  absent: 'bad',
  sick: 'waiting',
  out: 'info',
  overdue: 'bad',
  absentEarlier: 'waiting',
  openRolls: 'waiting',
};

/** Whom the user's board covers. Blank for a teacher who leads no group. */
export const scopeText = ({ roles, groups }: Me, today: string): string =>
  roles.includes('admin')
    ? t('today.wholeSchool')
    : groups
        .filter(({ role, from }) => role === 'lead' && (from ?? today) <= today)
        .map(({ name }) => name)
        .join(', ');
