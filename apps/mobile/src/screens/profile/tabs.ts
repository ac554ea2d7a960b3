import type { Profile, ProfileSection } from '@pesantren/contract';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type { PlaceholderProps } from '../../components/Placeholder';
import type { Resource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { arrivalText } from '../../utils/whereaboutsText';

export type ProfileTab = 'summary' | ProfileSection;

export interface TabProps {
  profile: Profile;
  resource: Resource<Profile>;
  openTab: (tab: ProfileTab) => void;
}

export const sectionIcons: Record<ProfileSection, LucideIcon> = {
  academic: GraduationCapIcon,
  attendance: CalendarCheckIcon,
  recitation: BookOpenIcon,
  permits: DoorOpenIcon,
  health: StethoscopeIcon,
  activities: SparklesIcon,
  reports: FileTextIcon,
};

export const beforeArrival = (section: ProfileSection, arrivesOn: string): PlaceholderProps => ({
  icon: sectionIcons[section],
  title: arrivalText(arrivesOn),
  text: t('profile.where.fromFirstDay'),
});

export const emptyTab = (
  section: Exclude<ProfileSection, 'attendance'>,
  { arrivesOn }: Profile,
): PlaceholderProps =>
  arrivesOn
    ? beforeArrival(section, arrivesOn)
    : {
        icon: sectionIcons[section],
        title: t(`profile.${section}.empty`),
        text: t(`profile.${section}.emptyText`),
      };
