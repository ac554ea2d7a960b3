import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales/translate';
import { DirectoryList } from './DirectoryList';

/** A teacher's way to the profiles of their students. */
export function StudentRecordsScreen() {
  const navigation = useNavigation();
  return (
    <DirectoryList
      title={t('staff.studentRecords')}
      onChoose={({ id }) => navigation.navigate('Profile', { studentId: id })}
    />
  );
}
