import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { Frame } from '../../components/Frame';
import { LoadFailure, Skeleton } from '../../components/Loaded';
import { Portrait } from '../../components/Portrait';
import { ScrollBody } from '../../components/Screen';
import { SiblingSwitch } from '../../components/SiblingSwitch';
import { SwipedPages } from '../../components/SwipedPages';
import { TabStrip } from '../../components/TabStrip';
import { Tappable } from '../../components/Tappable';
import { TopBar } from '../../components/TopBar';
import { useMe, useSelectedStudent } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { selectStudent, unseenSections, useSwitcher } from '../../stores/switcher';
import { joinWithDots } from '../../utils/recordText';
import { PermitRequestButton } from './permits/PermitRequestScreen';
import type { ProfileTab } from './tabs';
import { TabViews } from './TabViews';
import { useChosenTab } from './useChosenTab';
import { useSeenMarks } from './useSeenMarks';

export function ProfileScreen({ studentId, tab: askedTab }: { studentId: string; tab?: ProfileTab }) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const own = useMe().students.find(({ id }) => id === studentId);
  const resource = useResource('getProfile', { studentId });
  const profile = resource.data;
  const student = profile?.student ?? own;
  const switcher = useSwitcher();
  const unseen: ProfileTab[] = profile ? unseenSections(profile, switcher) : [];

  const [chosenTab, openTab] = useChosenTab(askedTab);
  const tabs: ProfileTab[] = ['summary', ...(profile?.sections ?? [])];
  const tab = tabs.find((candidate) => candidate === chosenTab) ?? 'summary';
  useSeenMarks(profile, tab);

  const portrait = student && <Portrait student={student} photoId={profile?.photoId} />;

  function switchTo(siblingId: string) {
    selectStudent(siblingId);
    navigation.setParams({ studentId: siblingId, tab });
  }

  return (
    <Frame
      updatedAt={resource.updatedAt}
      footer={
        tab === 'permits' && profile?.canRequestPermit && <PermitRequestButton student={profile.student} />
      }
    >
      <TopBar
        title={student?.name ?? t('profile.title')}
        subtitle={joinWithDots(student?.class, student?.dorm)}
        leading={
          profile?.photoId ? (
            <Tappable
              aria-label={t('profile.photo.title')}
              onPress={() => navigation.navigate('StudentPhoto', { studentId })}
            >
              {portrait}
            </Tappable>
          ) : (
            portrait
          )
        }
        action={own && <SiblingSwitch currentId={studentId} onSwitch={switchTo} />}
        below={
          profile && (
            <TabStrip
              value={tab}
              onChange={openTab}
              tabs={tabs.map((value) => ({
                value,
                label: t(value === 'summary' ? 'profile.summary' : `records.section.${value}`),
                hasDot: value !== tab && unseen.includes(value),
              }))}
            />
          )
        }
      />
      {profile ? (
        <SwipedPages pages={tabs} value={tab} onChange={openTab}>
          <TabViews
            key={studentId}
            tabs={tabs}
            open={tab}
            profile={profile}
            resource={resource}
            openTab={openTab}
          />
        </SwipedPages>
      ) : (
        <ScrollBody>{resource.error ? <LoadFailure {...resource} /> : <Skeleton />}</ScrollBody>
      )}
    </Frame>
  );
}

/** The profile of whichever student the switcher has chosen. */
export function SelectedProfileScreen({ tab }: { tab?: ProfileTab }) {
  const student = useSelectedStudent();
  return student && <ProfileScreen studentId={student.id} tab={tab} />;
}
