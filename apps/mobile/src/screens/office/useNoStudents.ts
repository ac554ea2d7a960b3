import UsersIcon from 'lucide-react-native/icons/users';
import type { PlaceholderProps } from '../../components/Placeholder';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';

/** The empty state of a list of students. An admin is offered the import. */
export function useNoStudents(): PlaceholderProps {
  const openImport = useOpener('RosterImport');
  return {
    icon: UsersIcon,
    title: t('office.noStudents'),
    text: t(openImport ? 'office.importFirst' : 'staff.noGroupsHint'),
    action: openImport && { label: t('office.roster.title'), onPress: openImport },
  };
}
