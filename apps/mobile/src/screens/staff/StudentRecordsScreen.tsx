import { useNavigation } from '@react-navigation/native';
import { Monogram } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';

/** A teacher's way to the profiles of their students. */
export function StudentRecordsScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch(useNoStudents());
  return (
    <ListScreen
      {...searching}
      title={t('staff.studentRecords')}
      pages={usePages('searchDirectory', { search })}
      renderItem={(student) => (
        <Row
          leading={<Monogram name={student.name} />}
          title={student.name}
          caption={joinWithDots(student.studentNo, student.class)}
          onPress={() => navigation.navigate('Profile', { studentId: student.id })}
        />
      )}
    />
  );
}
