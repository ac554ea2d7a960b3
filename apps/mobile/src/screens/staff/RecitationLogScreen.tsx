import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { RecitationPill } from '../../components/RecordPills';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, passageText } from '../../utils/recordText';
import { dateText, dayText } from '../../utils/timeText';
import { Logbook } from './Logbook';

export function RecitationLogScreen({ studentId, studentName }: { studentId: string; studentName: string }) {
  const navigation = useNavigation();
  return (
    <Logbook
      title={t('staff.recitation.history')}
      subtitle={studentName}
      pages={usePages('listRecitations', { studentId })}
      empty={{ icon: BookOpenIcon, title: t('staff.recitation.none') }}
      lineOf={(recitation) => {
        const grade = t(`records.recitationGrade.${recitation.grade}`);
        const kind = t(`records.recitationKind.${recitation.kind}`);
        return {
          title: passageText(recitation),
          caption: joinWithDots(dayText(recitation.date), kind),
          trailing: <RecitationPill grade={recitation.grade} />,
          facts: [
            [t('staff.date'), dateText(recitation.date)],
            [t('staff.recitation.kind'), kind],
            [t('staff.recitation.grade'), grade],
          ],
          changes: {
            authorId: recitation.teacherId,
            correct: () => navigation.navigate('RecitationForm', { studentName, recitation }),
            remove: () => api.removeRecitation({ studentId, id: recitation.id }),
          },
        };
      }}
    />
  );
}
