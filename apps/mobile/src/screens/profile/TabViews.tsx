import { Activity, type ComponentType, memo, useState } from 'react';
import { useHasPainted } from '../../components/BelowTheFold';
import { AcademicTab } from './academic/AcademicTab';
import { ActivitiesTab } from './activities/ActivitiesTab';
import { AttendanceTab } from './attendance/AttendanceTab';
import { HealthTab } from './health/HealthTab';
import { PermitsTab } from './permits/PermitsTab';
import { RecitationTab } from './recitation/RecitationTab';
import { ReportsTab } from './reports/ReportsTab';
import { SummaryTab } from './summary/SummaryTab';
import type { ProfileTab, TabProps } from './tabs';

const views: Record<ProfileTab, ComponentType<TabProps>> = {
  summary: SummaryTab,
  academic: AcademicTab,
  attendance: AttendanceTab,
  recitation: RecitationTab,
  permits: PermitsTab,
  health: HealthTab,
  activities: ActivitiesTab,
  reports: ReportsTab,
};

const TabView = memo(function TabView({ tab, ...props }: TabProps & { tab: ProfileTab }) {
  const View = views[tab];
  return <View {...props} />;
});

/**
 * The open tab, and the others' first screenfuls out of sight. React draws those while the phone is idle and
 * runs none of their effects, so they ask the server nothing. A tab that is left starts afresh.
 */
export function TabViews({
  tabs,
  open,
  ...props
}: TabProps & { tabs: readonly ProfileTab[]; open: ProfileTab }) {
  const hasPainted = useHasPainted();
  const [visits, setVisits] = useState<ProfileTab[]>([open]);
  if (visits.at(-1) !== open) setVisits([...visits, open]);
  const timesLeft = (tab: ProfileTab) => visits.slice(0, -1).filter((visited) => visited === tab).length;
  return (hasPainted ? tabs : [open]).map((tab) => (
    <Activity key={`${tab} ${timesLeft(tab)}`} mode={tab === open ? 'visible' : 'hidden'}>
      <TabView tab={tab} {...props} />
    </Activity>
  ));
}
