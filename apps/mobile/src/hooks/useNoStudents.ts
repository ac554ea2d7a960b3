import UsersIcon from 'lucide-react-native/icons/users';
import type { PlaceholderProps } from '../components/Placeholder';
import { t } from '../locales/translate';
import { useIsAdmin } from './useMe';
import { useOpener } from './useMenu';

/** What a tool shows while it has no students: an admin is offered the import, and a teacher told whom to ask. */
export function useNoStudents(): PlaceholderProps {
  const openImport = useOpener('RosterImport');
  if (!openImport) return { icon: UsersIcon, title: t('staff.noGroups'), text: t('staff.noGroupsHint') };
  return {
    icon: UsersIcon,
    title: t('students.roster.empty'),
    text: t('students.roster.emptyText'),
    action: { label: t('imports.roster.title'), onPress: openImport },
  };
}

/** The same for a tool that needs a group, which an admin's students may still lack. */
export function useNoGroups(): PlaceholderProps {
  const noStudents = useNoStudents();
  return useIsAdmin()
    ? { ...noStudents, title: t('students.noClasses'), text: t('users.noGroups') }
    : noStudents;
}
