import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import { Monogram } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { dotted } from '../../utils/recordText';

/** A teacher's way to the profiles of their students. */
export function StudentRecordsScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch({
    icon: UsersIcon,
    title: t('staff.noGroups'),
    text: t('staff.noGroupsHint'),
  });
  return (
    <ListScreen
      {...searching}
      title={t('staff.studentRecords')}
      pages={usePages('searchDirectory', { search })}
      renderItem={(student) => (
        <Row
          leading={<Monogram name={student.name} />}
          title={student.name}
          caption={dotted(student.studentNo, student.class, student.halaqah)}
          onPress={() => navigation.navigate('Profile', { studentId: student.id })}
        />
      )}
    />
  );
}
