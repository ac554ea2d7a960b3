import { type TimelineEntry, type Whereabouts, whereaboutsIn } from '@pesantren/contract';
import type { LucideIcon } from 'lucide-react-native';
import ClockIcon from 'lucide-react-native/icons/clock';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import InfoIcon from 'lucide-react-native/icons/info';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinCheckIcon from 'lucide-react-native/icons/map-pin-check';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Callout } from '../../../components/Callout';
import { Rows, Section } from '../../../components/Card';
import { Placeholder } from '../../../components/Placeholder';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { useSwitcher } from '../../../stores/switcher';
import { describeWhereabouts } from '../../../utils/whereaboutsText';
import { HistoryBody, useHistory } from '../History';
import type { TabProps } from '../tabs';
import { Figures } from './Figures';
import { Guardians } from './Guardians';
import { TimelineRow } from './TimelineRow';

const whereaboutsIcons: Record<Whereabouts['kind'], LucideIcon> = {
  overdue: TriangleAlertIcon,
  out: DoorOpenIcon,
  not_enrolled: InfoIcon,
  gate: DoorOpenIcon,
  referred: StethoscopeIcon,
  home: StethoscopeIcon,
  resting: StethoscopeIcon,
  sick: StethoscopeIcon,
  recovered: StethoscopeIcon,
  entered: MapPinCheckIcon,
  clinic: StethoscopeIcon,
  returned: MapPinCheckIcon,
  marked: MapPinIcon,
  unrecorded: ClockIcon,
};

export function SummaryTab({ profile, resource, openTab }: TabProps) {
  const { school } = useMe();
  const now = useNow();
  const where = whereaboutsIn(profile, now, school);
  const timeline = useHistory('listTimeline', profile.student.id, profile.timeline);
  const seen = useSwitcher((switcher) => switcher.seenThrough[profile.student.id]);
  const fresh = timeline.data.filter(({ section, at }) => seen && at > seen[section]);
  const earlier = timeline.data.filter((entry) => !fresh.includes(entry));

  const renderEntries = (title: string, entries: TimelineEntry[]) =>
    entries.length > 0 && (
      <Section title={title}>
        <Rows>
          {entries.map((entry) => (
            <TimelineRow key={entry.id} entry={entry} onOpen={openTab} />
          ))}
        </Rows>
      </Section>
    );

  return (
    <HistoryBody resource={resource} history={timeline}>
      <Callout icon={whereaboutsIcons[where.kind]} {...describeWhereabouts(where, now, school)} />
      <Figures profile={profile} openTab={openTab} />
      <BelowTheFold>
        {renderEntries(t('profile.timeline.fresh'), fresh)}
        <Guardians guardians={profile.guardians} />
        {renderEntries(t(fresh.length ? 'profile.timeline.earlier' : 'profile.timeline.latest'), earlier)}
        {!timeline.data.length && (
          <Placeholder
            icon={ClockIcon}
            title={t('profile.timeline.empty')}
            text={t('profile.timeline.emptyText')}
          />
        )}
      </BelowTheFold>
    </HistoryBody>
  );
}
