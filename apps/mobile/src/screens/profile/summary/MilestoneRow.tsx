import type { Milestone } from '@pesantren/contract';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeftIcon from 'lucide-react-native/icons/arrow-right-left';
import AwardIcon from 'lucide-react-native/icons/award';
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import LogInIcon from 'lucide-react-native/icons/log-in';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import UsersIcon from 'lucide-react-native/icons/users';
import { Row } from '../../../components/Row';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { dayText } from '../../../utils/timeText';

const icons: Record<Milestone['event'], LucideIcon> = {
  arrived: LogInIcon,
  on_leave: CirclePauseIcon,
  resumed: LogInIcon,
  graduated: AwardIcon,
  withdrawn: LogOutIcon,
  returned: LogInIcon,
  moved: ArrowRightLeftIcon,
  promoted: TrendingUpIcon,
  placed: UsersIcon,
  unplaced: UsersIcon,
};

/** `kamar Al-Fatih 1`, but `Halaqah 4`: many a name says its kind already. */
function groupText({ kind = 'class' }: Milestone, name = ''): string {
  const word = t(`records.groupKind.${kind}`).toLowerCase();
  return name.toLowerCase().includes(word) ? name : `${word} ${name}`;
}

export function MilestoneRow({ milestone }: { milestone: Milestone }) {
  const { event, date, from, to } = milestone;
  const group = groupText(milestone, to ?? from);
  const isArrival = event === 'arrived' || event === 'returned';
  return (
    <Row
      icon={icons[event]}
      title={t(`profile.milestone.${event}`, { group })}
      caption={joinWithDots(
        from && to && t('profile.milestone.from', { name: from }),
        isArrival && to && t('profile.milestone.into', { group }),
        dayText(date),
      )}
    />
  );
}
