import { shortName, type Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { NewDot, Pill } from '../../components/Badges';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { Portrait } from '../../components/Portrait';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useMenu } from '../../hooks/useMenu';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { selectStudent, unseenSections, useSwitcher } from '../../stores/switcher';
import { colors, radii, sizes, space } from '../../theme';
import { type Description, describeToday } from '../../utils/whereaboutsText';
import { NightCard } from './NightCard';
import { SiblingAlert } from './SiblingAlert';

const CHIP_PHOTO = 32;

/** Reading each child's profile here also keeps it on the phone for when there is no signal. */
function StudentChip({ student, isChosen }: { student: Student; isChosen: boolean }) {
  const { students } = useMe();
  const profile = useResource('getProfile', { studentId: student.id }).data;
  const hasNews = useSwitcher((switcher) => Boolean(profile && unseenSections(profile, switcher).length));
  const name = shortName(
    student.name,
    students.flatMap((other) => (other.id === student.id ? [] : other.name)),
  );
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={hasNews ? t('home.hasNews', { name }) : name}
      onPress={() => selectStudent(student.id)}
      style={[styles.chip, Boolean(profile?.photoId) && styles.withPhoto, isChosen && styles.chosen]}
    >
      {profile?.photoId ? <Portrait student={student} photoId={profile.photoId} size={CHIP_PHOTO} /> : null}
      <Text variant="label" color={isChosen ? 'ink' : 'white'}>
        {name}
      </Text>
      {hasNews && <NewDot />}
    </Tappable>
  );
}

function TodayLine({ title, text, tone, isUrgent }: Description) {
  return (
    <Stack gap="xs" style={styles.words}>
      {isUrgent ? (
        <Pill tone={tone} label={title} />
      ) : (
        <Text variant="strong" color="white">
          {title}
        </Text>
      )}
      <Text variant="caption" color="accentSoft">
        {text}
      </Text>
    </Stack>
  );
}

function StudentCard({ student }: { student: Student }) {
  const navigation = useNavigation();
  const { school } = useMe();
  const now = useNow();
  const figures = useMenu('studentFigures');
  const profile = useResource('getProfile', { studentId: student.id }).data;
  const today = profile ? describeToday(profile, now, school) : [];
  return (
    <NightCard>
      <Tappable
        onPress={() => navigation.navigate('Profile', { studentId: student.id })}
        style={styles.opener}
      >
        <Inline>
          <Portrait student={student} photoId={profile?.photoId} size={sizes.control} />
          <Stack fills gap="none">
            <Text variant="heading" color="white">
              {student.name}
            </Text>
            {student.class ? (
              <Text variant="caption" color="accentSoft">
                {student.class}
              </Text>
            ) : null}
          </Stack>
          <ChevronRightIcon size={20} color={colors.accentSoft} />
        </Inline>
        {today.map((fact) => (
          <TodayLine key={fact.title} {...fact} />
        ))}
      </Tappable>
      {figures.length > 0 && (
        <Inline wraps gap="s" style={styles.figures}>
          {figures.map(({ name, component: Figures }) => (
            <Figures key={name} studentId={student.id} />
          ))}
        </Inline>
      )}
    </NightCard>
  );
}

/** The student switcher, the chosen student's card, and what is urgent about the others. */
export function StudentsOverview({ selected }: { selected: Student }) {
  const navigation = useNavigation();
  const { students, studentId } = useMe();
  const isOwnAccount = students.length === 1 && studentId === selected.id;
  return (
    <>
      {!isOwnAccount && (
        <Inline gap="s">
          <Inline role="radiogroup" aria-label={t('common.student')} wraps gap="s" style={styles.chips}>
            {students.map((student) => (
              <StudentChip key={student.id} student={student} isChosen={student.id === selected.id} />
            ))}
          </Inline>
          <IconButton
            look="onDark"
            icon={PlusIcon}
            label={t('linking.title')}
            onPress={() => navigation.navigate('LinkStudent')}
          />
        </Inline>
      )}
      <StudentCard key={selected.id} student={selected} />
      {students.map(
        (student) => student.id !== selected.id && <SiblingAlert key={student.id} student={student} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
  chip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.l,
    borderRadius: radii.full,
    backgroundColor: colors.nightBorder,
  },
  withPhoto: { paddingLeft: (sizes.target - CHIP_PHOTO) / 2, gap: space.s },
  chosen: { backgroundColor: colors.white },
  opener: { gap: space.m },
  words: { alignItems: 'flex-start' },
  figures: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.nightBorder },
});
