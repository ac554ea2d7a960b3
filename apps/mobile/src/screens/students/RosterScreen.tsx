import type { StudentStatus } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { RosterRow } from '../../components/PeopleRows';
import { TabStrip } from '../../components/TabStrip';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { statusChoices } from '../../utils/peopleText';
import { useRosterFilters } from './useRosterFilters';

export function RosterScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<StudentStatus | ''>('');
  const { filter, isFiltered, pickers } = useRosterFilters(status);
  const noStudents = useNoStudents();
  const {
    search,
    header: searchBox,
    empty,
  } = useListSearch(
    isFiltered
      ? { icon: UsersIcon, tone: 'neutral', title: t('common.noStudentFound'), text: t('common.otherFilter') }
      : noStudents,
  );
  const students = usePages('searchDirectory', {
    search,
    ...filter,
    limit: 60,
  });

  return (
    <ListScreen
      title={t('students.roster.title')}
      action={
        <Inline gap="s">
          <IconButton
            icon={FileSpreadsheetIcon}
            label={t('students.roster.importOrExport')}
            onPress={() => navigation.navigate('RosterImport')}
          />
          <IconButton
            icon={PlusIcon}
            label={t('students.roster.add')}
            onPress={() => navigation.navigate('RosterEntryForm')}
          />
        </Inline>
      }
      below={
        <TabStrip
          tabs={[
            { value: '' as const, label: t('common.all') },
            ...statusChoices(),
            { value: 'incoming' as const, label: t('records.studentStatus.incoming') },
          ]}
          value={status}
          onChange={setStatus}
        />
      }
      header={
        <>
          {searchBox}
          {pickers}
        </>
      }
      pages={students}
      renderItem={(student) => <RosterRow student={student} />}
      empty={empty}
    />
  );
}
