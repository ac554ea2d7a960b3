import {
  type AbsenceCause,
  type AttendanceRecord,
  causeOf,
  type Profile,
  schoolDate,
  type SchoolSettings,
  sessionsDueOn,
  sessionsOn,
} from '@pesantren/contract';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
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
import { dateText, inlineMomentText, timeText, weekdayDateText } from '../../../utils/timeText';
import { sessionName } from '../../../utils/whereaboutsText';
import { dayOffOn } from './daysOff';

interface Props {
  profile: Profile;
  date: string;
  records: AttendanceRecord[];
  causes: AbsenceCause[];
  /** On a small phone the calendar fills the screen, and a tap on a day would seem to do nothing. */
  isAskedFor: boolean;
}

/** An illness can begin days before the session that it explains. */
const whenText = (moment: string, date: string) =>
  (schoolDate(moment, schoolZone()) === date ? timeText : inlineMomentText)(moment);

function explain(record: AttendanceRecord, causes: AbsenceCause[], school: SchoolSettings): string {
  const cause = causeOf(record, causes, school);
  if (cause)
    return t(`profile.attendance.${cause.kind}`, {
      time: whenText(cause.from, record.date),
      detail: cause.detail,
    });
  return t('profile.recordedAt', { when: whenText(record.markedAt, record.date) });
}

export function DaySessions({ profile, date, records, causes, isAskedFor }: Props) {
  const view = useScrollIntoView(isAskedFor && date);
  const { school } = useMe();
  const dayOff = dayOffOn(profile, school, date);
  const firstDay = profile.stays[0]?.first ?? profile.arrivesOn;
  const due = dayOff ? [] : sessionsDueOn(school, date).map(({ key }) => key);
  // A roll that was taken shows, whether or not one was expected.
  const marked = records.map(({ session }) => session);
  const sessions = new Set([
    ...sessionsOn(school, date)
      .map(({ key }) => key)
      .filter((key) => due.includes(key) || marked.includes(key)),
    ...marked,
  ]);
  return (
    <View ref={view}>
      <Section title={weekdayDateText(date)}>
        <Rows>
          {(dayOff?.reason === 'holiday' || !sessions.size) && (
            <Row
              icon={CalendarOffIcon}
              tone="neutral"
              title={
                dayOff?.reason === 'holiday'
                  ? dayOff.name
                  : t(`profile.attendance.${dayOff?.reason ?? 'noSessions'}`)
              }
              caption={
                dayOff?.reason === 'beforeArrival' && firstDay
                  ? t('profile.attendance.firstDay', { date: dateText(firstDay) })
                  : dayOff && t('profile.attendance.noRollDue')
              }
            />
          )}
          {[...sessions].map((key) => {
            const record = records.find(({ session }) => session === key);
            return (
              <Row
                key={key}
                icon={ClockIcon}
                tone={record ? attendanceTones[record.status] : 'neutral'}
                title={sessionName(key, school, date)}
                caption={record ? explain(record, causes, school) : t('profile.notRecorded')}
                trailing={record && <AttendancePill status={record.status} />}
              />
            );
          })}
        </Rows>
      </Section>
    </View>
  );
}
