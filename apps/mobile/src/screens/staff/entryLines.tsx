import type { Group, GroupActivity, Recitation } from '@pesantren/contract';
import type { NavigationProp } from '@react-navigation/native';
import { AchievementPill } from '../../components/AchievementPill';
import { RecitationPill } from '../../components/RecordPills';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, passageText, recitationKindText } from '../../utils/recordText';
import { dateText, dayText } from '../../utils/timeText';
import { PhotoStrip } from './ActivityPhotos';
import type { LogLine } from './Logbook';

export type Navigator = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

export function recitationLine(recitation: Recitation, studentName: string, navigation: Navigator): LogLine {
  const { id, studentId, date, grade } = recitation;
  const kind = recitationKindText(recitation) ?? '';
  return {
    title: passageText(recitation),
    caption: joinWithDots(dayText(date), kind),
    trailing: <RecitationPill grade={grade} isExam={recitation.isExam} />,
    facts: [
      [t('staff.date'), dateText(date)],
      [t('staff.recitation.kind'), kind],
      [t('staff.recitation.grade'), t(`records.recitationGrade.${grade}`)],
      [t('recitation.comment'), recitation.comment ?? null],
    ],
    changes: {
      authorId: recitation.teacherId,
      correct: () => navigation.navigate('RecitationForm', { studentName, recitation }),
      remove: () => api.removeRecitation({ studentId, id }),
    },
  };
}

export function activityLine(activity: GroupActivity, navigation: Navigator, group?: Group): LogLine {
  const names = activity.records.map(({ studentName }) => studentName);
  return {
    title: activity.title,
    caption: joinWithDots(
      dayText(activity.date),
      names.length > 1 ? t('staff.studentCount', { count: names.length }) : names[0],
    ),
    trailing: activity.isAchievement ? <AchievementPill /> : undefined,
    facts: [
      [t('staff.date'), dateText(activity.date)],
      [t('staff.note'), activity.note],
      [t('staff.activity.participants'), names.join(', ')],
    ],
    step: activity.photoIds.length > 0 && <PhotoStrip photos={activity.photoIds} />,
    changes: {
      authorId: activity.recordedBy,
      correct: () => navigation.navigate('ActivityCorrection', { id: activity.id, group }),
      remove: () => api.removeActivity({ ids: activity.records.map(({ id }) => id) }),
    },
  };
}
