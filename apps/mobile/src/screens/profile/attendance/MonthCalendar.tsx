import {
  attendanceRate,
  type AttendanceRecord,
  attendanceStatuses,
  attendanceTotals,
  dayStatus,
  monthOf,
  shiftMonth,
} from '@pesantren/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Badges';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { MonthGrid, MonthStepper } from '../../../components/MonthGrid';
import { ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { attendanceTones } from '../../../utils/recordTones';
import { dateText, monthText } from '../../../utils/timeText';
import type { TabProps } from '../tabs';
import { DayCell } from './DayCell';
import { DaySessions } from './DaySessions';
import { dayOffOn } from './daysOff';

function Totals({ records }: { records: AttendanceRecord[] }) {
  const totals = attendanceTotals(records);
  const rate = attendanceRate(totals);
  if (!rate)
    return (
      <Text variant="caption" isCentred>
        {t('profile.attendance.empty')}
      </Text>
    );
  return (
    <>
      <Inline wraps gap="s" style={styles.totals}>
        {attendanceStatuses.map((status) => (
          <Pill
            key={status}
            tone={attendanceTones[status]}
            label={`${t(`records.attendance.${status}`)} ${totals[status]}`}
          />
        ))}
      </Inline>
      <Text variant="caption" isCentred>
        {t('profile.attendance.rate', { percent: rate.percent, count: rate.recorded })}
      </Text>
    </>
  );
}

interface Props extends Pick<TabProps, 'profile' | 'resource'> {
  today: string;
  header: ReactNode;
}

/** It shows today's month, and so moves on at midnight, unless the reader has stepped back. */
export function MonthCalendar({ profile, resource, today, header }: Props) {
  const { school } = useMe();
  const thisMonth = monthOf(today);
  const [earlierMonth, setEarlierMonth] = useState<string>();
  const month = earlierMonth ?? thisMonth;
  const [tappedDate, setTappedDate] = useState<string>();
  const chosenDate = tappedDate && monthOf(tappedDate) === month ? tappedDate : today;
  function step(months: number) {
    const next = shiftMonth(month, months);
    setEarlierMonth(next < thisMonth ? next : undefined);
    setTappedDate(undefined);
  }
  const isInProfile = month === profile.attendance?.month;
  const otherMonth = useResource(
    'getAttendance',
    isInProfile ? null : { studentId: profile.student.id, month },
  );
  const shown = isInProfile ? { ...resource, data: profile.attendance } : otherMonth;
  const recordsOn = (day: string) => shown.data?.items.filter(({ date }) => date === day) ?? [];
  const firstDay = profile.stays[0]?.first;

  return (
    <ScrollBody resource={shown}>
      {header}
      <Card style={styles.calendar}>
        <MonthStepper
          title={monthText(month)}
          onPrevious={() => step(-1)}
          onNext={month < thisMonth ? () => step(1) : undefined}
        />
        <Loaded resource={shown}>
          {({ items }) => (
            <>
              <MonthGrid
                firstDate={`${month}-01`}
                endDate={`${shiftMonth(month, 1)}-01`}
                renderDay={(date, dayNumber) => (
                  <DayCell
                    date={date}
                    dayNumber={dayNumber}
                    status={dayStatus(recordsOn(date))}
                    offFor={dayOffOn(profile, school, date)?.reason}
                    isChosen={date === chosenDate}
                    onPress={setTappedDate}
                  />
                )}
              />
              {(items.length > 0 || month >= monthOf(firstDay ?? month)) && <Totals records={items} />}
              {firstDay && month <= monthOf(firstDay) ? (
                <Text variant="caption" isCentred>
                  {t('profile.attendance.firstDay', { date: dateText(firstDay) })}
                </Text>
              ) : null}
            </>
          )}
        </Loaded>
      </Card>
      {shown.data && monthOf(chosenDate) === month && (
        <BelowTheFold>
          <DaySessions
            profile={profile}
            date={chosenDate}
            records={recordsOn(chosenDate)}
            causes={shown.data.causes}
            isAskedFor={chosenDate === tappedDate}
          />
        </BelowTheFold>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: space.s, paddingBottom: space.l, gap: space.s },
  totals: { justifyContent: 'center' },
});
