import { schoolDate } from '@pesantren/contract';
import { useState } from 'react';
import { Chips } from '../../../components/inputs/Chips';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollBody } from '../../../components/Screen';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { beforeArrival, type TabProps } from '../tabs';
import { MonthCalendar } from './MonthCalendar';
import { TermSessions } from './TermSessions';

const views = ['byDay', 'bySession'] as const;

export function AttendanceTab({ profile, resource }: TabProps) {
  const [view, setView] = useState<(typeof views)[number]>('byDay');
  // Without signal the profile's day falls behind, and just after midnight the phone's can.
  const byClock = schoolDate(useNow(), useMe().school.timeZone);
  const today = byClock > profile.today ? byClock : profile.today;
  if (!profile.stays.length && profile.arrivesOn && !profile.attendance?.items.length)
    return (
      <ScrollBody resource={resource}>
        <Placeholder {...beforeArrival('attendance', profile.arrivesOn)} />
      </ScrollBody>
    );

  const header = (
    <Chips
      label={t('profile.attendance.view')}
      choices={views.map((value) => ({ value, label: t(`profile.attendance.${value}`) }))}
      value={view}
      onPress={setView}
    />
  );
  return view === 'byDay' ? (
    <MonthCalendar profile={profile} resource={resource} today={today} header={header} />
  ) : (
    <TermSessions studentId={profile.student.id} today={today} header={header} />
  );
}
