import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { recitationLine } from './entryLines';
import { Logbook } from './Logbook';

export function RecitationLogScreen({ studentId, studentName }: { studentId: string; studentName: string }) {
  const navigation = useNavigation();
  return (
    <Logbook
      title={t('staff.recitation.history')}
      subtitle={studentName}
      pages={usePages('listRecitations', { studentId })}
      empty={{ icon: BookOpenIcon, title: t('staff.recitation.none') }}
      lineOf={(recitation) => recitationLine(recitation, studentName, navigation)}
    />
  );
}
