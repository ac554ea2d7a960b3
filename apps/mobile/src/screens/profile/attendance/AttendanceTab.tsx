import {
  attendanceRate,
  type AttendanceRecord,
  attendanceStatuses,
  attendanceTotals,
  dayStatus,
  monthOf,
  shiftMonth,
} from '@pesantren/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Badges';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { MonthGrid, MonthStepper } from '../../../components/MonthGrid';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { attendanceTones } from '../../../utils/recordTones';
import { dateText, monthText } from '../../../utils/timeText';
import { beforeArrival, type TabProps } from '../tabs';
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

export function AttendanceTab({ profile, resource }: TabProps) {
  const { school } = useMe();
  const thisMonth = monthOf(profile.today);
  const [month, setMonth] = useState(thisMonth);
  const [tappedDate, setTappedDate] = useState<string>();
  const chosenDate = tappedDate ?? profile.today;
  function step(months: number) {
    setMonth(shiftMonth(month, months));
    setTappedDate(undefined);
  }
  const pastMonth = useResource(
    'getAttendance',
    month === thisMonth ? null : { studentId: profile.student.id, month },
  );
  const shown = month === thisMonth ? { ...resource, data: profile.attendance } : pastMonth;
  const recordsOn = (day: string) => shown.data?.items.filter(({ date }) => date === day) ?? [];
  const firstDay = profile.stays[0]?.first;
  if (!firstDay && profile.arrivesOn && !profile.attendance?.items.length)
    return (
      <ScrollBody resource={resource}>
        <Placeholder {...beforeArrival('attendance', profile.arrivesOn)} />
      </ScrollBody>
    );

  return (
    <ScrollBody resource={shown}>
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
            isAskedFor={Boolean(tappedDate)}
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
