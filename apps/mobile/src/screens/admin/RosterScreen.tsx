import type { Student, StudentStatus } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Monogram, Pill } from '../../components/Badges';
import { IconButton } from '../../components/IconButton';
import { Select } from '../../components/inputs/Select';
import { Inline } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { useClassPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { dotted } from '../../utils/recordText';
import { statusChoices } from './words';

export function RosterRow({ student }: { student: Student }) {
  const navigation = useNavigation();
  const { id, name, status } = student;
  return (
    <Row
      leading={<Monogram name={name} />}
      title={name}
      caption={dotted(student.studentNo, student.class, student.dorm)}
      trailing={
        status !== 'active' && (
          <Pill
            tone={status === 'on_leave' ? 'waiting' : 'neutral'}
            label={t(`records.studentStatus.${status}`)}
          />
        )
      }
      onPress={() => navigation.navigate('RosterEntry', { studentId: id })}
    />
  );
}

export function RosterScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<StudentStatus | ''>('');
  const { inClass, classPicker } = useClassPicker();
  const noStudents = useNoStudents();
  const {
    search,
    header: searchBox,
    empty,
  } = useListSearch(
    status || inClass
      ? { icon: UsersIcon, tone: 'neutral', title: t('common.noStudentFound'), text: t('admin.otherFilter') }
      : noStudents,
  );
  const students = usePages('searchDirectory', {
    search,
    status: status || undefined,
    class: inClass,
    limit: 60,
  });

  return (
    <ListScreen
      title={t('admin.roster.title')}
      action={
        <Inline gap="s">
          <IconButton
            icon={FileSpreadsheetIcon}
            label={t('admin.roster.importOrExport')}
            onPress={() => navigation.navigate('RosterImport')}
          />
          <IconButton
            icon={PlusIcon}
            label={t('admin.roster.add')}
            onPress={() => navigation.navigate('RosterEntryForm')}
          />
        </Inline>
      }
      below={
        <TabStrip
          tabs={[{ value: '' as const, label: t('common.all') }, ...statusChoices()]}
          value={status}
          onChange={setStatus}
        />
      }
      header={
        <>
          {searchBox}
          <Select {...classPicker} />
        </>
      }
      pages={students}
      renderItem={(student) => <RosterRow student={student} />}
      empty={empty}
    />
  );
}
