import {
  type AttendanceStatus,
  type PermitStatus,
  type ProfileSection,
  type RecitationGrade,
  schoolDate,
  type SchoolSettings,
  type TimelineEntry,
} from '@pesantren/contract';
import { AchievementPill } from '../../../components/AchievementPill';
import { AttendancePill, PermitPill, RecitationPill } from '../../../components/RecordPills';
import { Row, type RowProps } from '../../../components/Row';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import {
  joinWithDots,
  passageText,
  recitationKindText,
  scoreText,
  termText,
} from '../../../utils/recordText';
import { dayText, momentText } from '../../../utils/timeText';
import { sessionName } from '../../../utils/whereaboutsText';
import { CorrectionPill } from '../reports/ReportsTab';
import { sectionIcons } from '../tabs';

function describe(entry: TimelineEntry, school: SchoolSettings): RowProps {
  const { title = '', term = '', date = '', score = 0, surah = 1, fromVerse = 1, toVerse = 1 } = entry;
  const recordedAt = momentText(entry.at);
  // A record entered days later shows the day that it is about.
  const heldOn = !date || date === schoolDate(entry.at, school.timeZone) ? recordedAt : dayText(date);

  switch (entry.section) {
    case 'academic':
      return {
        title: t('profile.timeline.grade', { subject: title, score: scoreText(score) }),
        caption: joinWithDots(termText(term), heldOn),
      };
    case 'attendance':
      return {
        title: sessionName(entry.session ?? '', school, date),
        caption: heldOn,
        trailing: <AttendancePill status={entry.status as AttendanceStatus} />,
      };
    case 'recitation':
      return {
        title: passageText({ surah, fromVerse, toSurah: entry.toSurah, toVerse }),
        caption: joinWithDots(recitationKindText(entry), heldOn),
        trailing: <RecitationPill grade={entry.status as RecitationGrade} isExam={entry.isExam} />,
      };
    case 'permits':
      return {
        title: t('profile.timeline.permit', { reason: title }),
        caption: recordedAt,
        trailing: <PermitPill permit={{ status: entry.status as PermitStatus, to: entry.lapsesAt }} />,
      };
    case 'health': {
      const kind = entry.status === 'followUp' || entry.status === 'recovery' ? entry.status : 'visit';
      return {
        title,
        caption: joinWithDots(t(`illness.entry.${kind}`), momentText(entry.happenedAt ?? entry.at)),
      };
    }
    case 'activities':
      return {
        title: entry.status === 'note' ? t('activities.notes.one') : title,
        caption: heldOn,
        trailing: entry.status === 'achievement' ? <AchievementPill /> : undefined,
      };
    case 'reports':
      return {
        title: t('profile.reports.title', { term: termText(term) }),
        caption: recordedAt,
        trailing: <CorrectionPill revision={entry.revision} />,
      };
  }
}

export function TimelineRow({
  entry,
  onOpen,
}: {
  entry: TimelineEntry;
  onOpen: (section: ProfileSection) => void;
}) {
  return (
    <Row
      icon={sectionIcons[entry.section]}
      onPress={() => onOpen(entry.section)}
      {...describe(entry, useMe().school)}
    />
  );
}
