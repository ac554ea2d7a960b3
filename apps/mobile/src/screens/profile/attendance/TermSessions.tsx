import {
  attendanceRate,
  attendanceStatuses,
  type Holiday,
  nextTerm,
  previousTerm,
  type TermAttendance,
  termDates,
  termOf,
} from '@pesantren/contract';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Card, Rows, Section } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { Meter } from '../../../components/Meter';
import { MonthStepper } from '../../../components/MonthGrid';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { termText } from '../../../utils/recordText';
import { attendanceTones } from '../../../utils/recordTones';
import { dateText } from '../../../utils/timeText';

const periodText = ({ first, last }: Pick<Holiday, 'first' | 'last'>) =>
  first === last ? dateText(first) : `${dateText(first)} – ${dateText(last)}`;

function SessionRow({ session }: { session: TermAttendance['sessions'][number] }) {
  const rate = attendanceRate(session);
  if (!rate) return null;
  return (
    <Stack role="group" aria-label={session.name} gap="s" style={styles.session}>
      <Inline gap="s">
        <Stack fills gap="none">
          <Text variant="strong">{session.name}</Text>
          <Text variant="caption">
            {t('profile.attendance.presentOf', { present: rate.present, count: rate.recorded })}
          </Text>
        </Stack>
        <Text variant="heading">{`${rate.percent}%`}</Text>
      </Inline>
      <Meter share={rate.present / rate.recorded} />
      {rate.present < rate.recorded && (
        <Inline wraps gap="s">
          {attendanceStatuses
            .filter((status) => status !== 'present' && session[status])
            .map((status) => (
              <Pill
                key={status}
                tone={attendanceTones[status]}
                label={`${t(`records.attendance.${status}`)} ${session[status]}`}
              />
            ))}
        </Inline>
      )}
    </Stack>
  );
}

interface Props {
  studentId: string;
  today: string;
  header: ReactNode;
}

/** A term's attendance, session by session, and its holidays. */
export function TermSessions({ studentId, today, header }: Props) {
  const { school } = useMe();
  const thisTerm = termOf(today, school);
  const [earlierTerm, setEarlierTerm] = useState<string>();
  const term = earlierTerm ?? thisTerm;
  const goTo = (next: string) => setEarlierTerm(next < thisTerm ? next : undefined);
  const resource = useResource('getTermAttendance', { studentId, term });
  const days = termDates(term, school);
  const holidays = school.holidays.filter(({ first, last }) => first <= days.last && days.first <= last);

  return (
    <ScrollBody resource={resource}>
      {header}
      <Card style={styles.stepper}>
        <MonthStepper
          title={termText(term)}
          labels={[t('profile.attendance.previousTerm'), t('profile.attendance.nextTerm')]}
          onPrevious={resource.data?.hasEarlier === false ? undefined : () => goTo(previousTerm(term))}
          onNext={term < thisTerm ? () => goTo(nextTerm(term)) : undefined}
        />
        <Text variant="caption" isCentred>
          {periodText(days)}
        </Text>
      </Card>
      <Loaded resource={resource}>
        {({ sessions }) =>
          sessions.length ? (
            <Rows>
              {sessions.map((session) => (
                <SessionRow key={session.key} session={session} />
              ))}
            </Rows>
          ) : (
            <Placeholder
              icon={CalendarCheckIcon}
              title={t('profile.attendance.emptyTerm')}
              text={t('profile.attendance.emptyTermText')}
            />
          )
        }
      </Loaded>
      {holidays.length > 0 && (
        <Section title={t('profile.attendance.holidays')}>
          <Rows>
            {holidays.map((holiday) => (
              <Row
                key={holiday.id}
                icon={CalendarOffIcon}
                tone="neutral"
                title={holiday.name}
                caption={periodText(holiday)}
              />
            ))}
          </Rows>
          <Text variant="caption">{t('profile.attendance.holidaysHint')}</Text>
        </Section>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: space.s, paddingBottom: space.m, gap: 0 },
  session: { paddingVertical: space.m },
});
