import { type AbsenceCause, type AttendanceRecord, causeOf, schoolDate } from '@pesantren/contract';
import ClockIcon from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Rows, Section } from '../../../components/Card';
import { AttendancePill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { useScrollIntoView } from '../../../components/Scroller';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { schoolZone } from '../../../services/clock';
import { attendanceTones } from '../../../utils/recordTones';
import { inlineMomentText, timeText, weekdayDateText } from '../../../utils/timeText';
import { sessionName } from '../../../utils/whereaboutsText';

interface Props {
  date: string;
  records: AttendanceRecord[];
  causes: AbsenceCause[];
  /** On a small phone the calendar fills the screen, and a tap on a day would seem to do nothing. */
  isAskedFor: boolean;
}

function explain(record: AttendanceRecord, causes: AbsenceCause[]): string {
  const cause = causeOf(record, causes, useMe().school);
  if (cause)
    return t(`profile.attendance.${cause.kind}`, { time: timeText(cause.from), detail: cause.detail });
  const isSameDay = schoolDate(record.markedAt, schoolZone()) === record.date;
  return t('profile.recordedAt', { when: (isSameDay ? timeText : inlineMomentText)(record.markedAt) });
}

export function DaySessions({ date, records, causes, isAskedFor }: Props) {
  const view = useScrollIntoView(isAskedFor && date);
  const { school } = useMe();
  // A session that the school has dropped since still shows its mark.
  const sessions = new Set([
    ...school.sessions.map(({ key }) => key),
    ...records.map(({ session }) => session),
  ]);
  return (
    <View ref={view}>
      <Section title={weekdayDateText(date)}>
        <Rows>
          {[...sessions].map((key) => {
            const record = records.find(({ session }) => session === key);
            return (
              <Row
                key={key}
                icon={ClockIcon}
                tone={record ? attendanceTones[record.status] : 'neutral'}
                title={sessionName(key, school)}
                caption={record ? explain(record, causes) : t('profile.notRecorded')}
                trailing={record && <AttendancePill status={record.status} />}
              />
            );
          })}
        </Rows>
      </Section>
    </View>
  );
}
