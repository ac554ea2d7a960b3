import {
  type AuthoredSection,
  authoredSectionNames,
  authoredSections,
  findSession,
  isPermitted,
  type OwnEntry,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { Monogram, Pill } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { AttendancePill } from '../../components/RecordPills';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useListSearch } from '../../hooks/useListSearch';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';
import { dateText } from '../../utils/timeText';
import { activityLine, recitationLine } from './entryLines';
import { Logbook, type LogLine } from './Logbook';

export function FormerStudentsScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch({
    icon: HistoryIcon,
    title: t('staff.former.none'),
    text: t('staff.former.noneHint'),
  });
  return (
    <ListScreen
      {...searching}
      title={t('staff.former.title')}
      pages={usePages('listFormerStudents', { search })}
      renderItem={({ id, name, studentNo }) => (
        <Row
          leading={<Monogram name={name} />}
          title={name}
          caption={studentNo}
          onPress={() => navigation.navigate('OwnEntries', { studentId: id, studentName: name })}
        />
      )}
    />
  );
}

/** What the user wrote about one student, and nothing else of the profile. */
export function OwnEntriesScreen({ studentId, studentName }: { studentId: string; studentName: string }) {
  const navigation = useNavigation();
  const { id: authorId, roles, flags, school } = useMe();
  const sections = authoredSectionNames.filter((name) => isPermitted(authoredSections[name], roles, flags));
  const [section = sections[0] ?? 'attendance', setSection] = useState<AuthoredSection>();

  function markLine(mark: NonNullable<OwnEntry['mark']>): LogLine {
    const { date, session, status } = mark;
    const sessionName = findSession(school, session, date)?.name ?? session;
    const subtitle = joinWithDots(sessionName, dateText(date));
    return {
      title: dateText(date),
      caption: sessionName,
      trailing: <AttendancePill status={status} />,
      facts: [[sessionName, t(`records.attendance.${status}`)]],
      changes: {
        authorId,
        correct: () => navigation.navigate('MarkCorrection', { studentId, studentName, subtitle, ...mark }),
        remove: () => api.removeMark({ studentId, date, session }),
      },
    };
  }

  function gradeLine(grade: NonNullable<OwnEntry['grade']>): LogLine {
    const { subject, term, score } = grade;
    return {
      title: subject,
      caption: termText(term),
      trailing: <Pill tone="neutral" label={scoreText(score)} />,
      facts: [[termText(term), scoreText(score)]],
      changes: {
        authorId,
        correct: () => navigation.navigate('GradeCorrection', { studentId, studentName, ...grade }),
        remove: () => api.saveGrades({ subject, term, scores: [{ studentId, score: null }] }),
      },
    };
  }

  function lineOf({ id, recitation, mark, grade, activity }: OwnEntry): LogLine {
    if (recitation) return recitationLine(recitation, studentName, navigation);
    if (activity)
      return activityLine(
        { ...activity, id: activity.activityId, records: [{ id, studentId, studentName }] },
        navigation,
      );
    return mark ? markLine(mark) : grade ? gradeLine(grade) : { title: '', facts: [] };
  }

  return (
    <Logbook
      title={studentName}
      subtitle={t('staff.former.ownEntries')}
      below={
        <TabStrip
          tabs={sections.map((value) => ({ value, label: t(`records.section.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
      pages={usePages('listOwnEntries', { studentId, section })}
      empty={{ icon: HistoryIcon, title: t('staff.former.noEntries'), text: t('staff.former.noEntriesHint') }}
      lineOf={lineOf}
    />
  );
}
