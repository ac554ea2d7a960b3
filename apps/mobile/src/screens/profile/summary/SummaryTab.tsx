import type { Whereabouts } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CameraIcon from 'lucide-react-native/icons/camera';
import ClockIcon from 'lucide-react-native/icons/clock';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import InfoIcon from 'lucide-react-native/icons/info';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinCheckIcon from 'lucide-react-native/icons/map-pin-check';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { CallFamily } from '../../../components/CallFamily';
import { Callout } from '../../../components/Callout';
import { Rows, Section } from '../../../components/Card';
import { StandingNotes } from '../../../components/health/StandingNotes';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { useSwitcher } from '../../../stores/switcher';
import { describeToday } from '../../../utils/whereaboutsText';
import { HistoryBody, useHistory } from '../History';
import type { TabProps } from '../tabs';
import { Figures } from './Figures';
import { Groups } from './Groups';
import { Guardians } from './Guardians';
import { MilestoneRow } from './MilestoneRow';
import { People } from './People';
import { TimelineRow } from './TimelineRow';
import { type TimelineLine, withMilestones } from './withMilestones';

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
  const navigation = useNavigation();
  const { school } = useMe();
  const now = useNow();
  const timeline = useHistory('listTimeline', profile.student.id, profile.timeline);
  const seen = useSwitcher((switcher) => switcher.seenThrough[profile.student.id]);
  const lines = withMilestones(timeline.data, profile.milestones, {
    hasMore: Boolean(timeline.loadMore),
    zone: school.timeZone,
  });
  const unseen = timeline.data.filter(({ section, at }) => seen && at > seen[section]);
  // A milestone has no mark of its own. It is new if it came after a record that is.
  const fresh = lines.filter((line) =>
    'milestone' in line ? unseen.some(({ at }) => at < line.at) : unseen.includes(line),
  );
  const earlier = lines.filter((line) => !fresh.includes(line));

  const renderEntries = (title: string, entries: TimelineLine[]) =>
    entries.length > 0 && (
      <Section title={title}>
        <Rows>
          {entries.map((entry) =>
            'milestone' in entry ? (
              <MilestoneRow key={entry.id} milestone={entry.milestone} />
            ) : (
              <TimelineRow key={entry.id} entry={entry} onOpen={openTab} />
            ),
          )}
        </Rows>
      </Section>
    );

  return (
    <HistoryBody resource={resource} history={timeline}>
      {describeToday(profile, now, school).map(({ kind, title, text, tone, isUrgent }) => (
        <Callout
          key={title}
          icon={kind === 'marked' && isUrgent ? TriangleAlertIcon : whereaboutsIcons[kind]}
          title={title}
          text={text}
          tone={tone}
        />
      ))}
      {profile.canCallFamily && (
        <CallFamily studentId={profile.student.id} studentName={profile.student.name} />
      )}
      <Figures profile={profile} openTab={openTab} />
      {/* The lead of a room has no Health tab. */}
      {profile.healthNotes && !profile.health && (
        <StandingNotes studentId={profile.student.id} notes={profile.healthNotes} />
      )}
      <BelowTheFold>
        {renderEntries(t('profile.timeline.fresh'), fresh)}
        <People leads={profile.leads} />
        <Groups student={profile.student} />
        <Guardians student={profile.student} guardians={profile.guardians} />
        {profile.canChangePhoto && (
          <Rows>
            <Row
              icon={CameraIcon}
              title={t(profile.photoId ? 'profile.photo.change' : 'profile.photo.add')}
              onPress={() => navigation.navigate('StudentPhoto', { studentId: profile.student.id })}
            />
          </Rows>
        )}
        {renderEntries(t(fresh.length ? 'profile.timeline.earlier' : 'profile.timeline.latest'), earlier)}
        {!lines.length && !profile.arrivesOn && (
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
