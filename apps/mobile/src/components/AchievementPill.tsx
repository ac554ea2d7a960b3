import { t } from '../locales/translate';
import { Pill } from './Badges';

export const AchievementPill = () => <Pill tone="waiting" label={t('activities.achievement')} />;
