import { type Student, whereaboutsIn } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Monogram, NewDot, Pill } from '../../components/Badges';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useMenu } from '../../hooks/useMenu';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { selectStudent, unseenSections, useSwitcher } from '../../stores/switcher';
import { colors, radii, sizes, space } from '../../theme';
import { joinWithDots } from '../../utils/recordText';
import { describeWhereabouts } from '../../utils/whereaboutsText';
import { NightCard } from './NightCard';

/** The first word of a name that no sibling shares, since brothers are often all Muhammad. */
function shortName({ id, name }: Student, family: readonly Student[]): string {
  const taken = family.filter((other) => other.id !== id).flatMap((other) => other.name.split(' '));
  return name.split(' ').find((word) => !taken.includes(word)) ?? name;
}

/** Reading each child's profile here also keeps it on the phone for when there is no signal. */
function StudentChip({ student, isChosen }: { student: Student; isChosen: boolean }) {
  const { students } = useMe();
  const profile = useResource('getProfile', { studentId: student.id }).data;
  const hasNews = useSwitcher((switcher) => Boolean(profile && unseenSections(profile, switcher).length));
  const name = shortName(student, students);
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={hasNews ? t('home.hasNews', { name }) : name}
      onPress={() => selectStudent(student.id)}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      <Text variant="label" color={isChosen ? 'ink' : 'white'}>
        {name}
      </Text>
      {hasNews && <NewDot />}
    </Tappable>
  );
}

function StudentCard({ student }: { student: Student }) {
  const navigation = useNavigation();
  const { school } = useMe();
  const now = useNow();
  const figures = useMenu('studentFigures');
  const profile = useResource('getProfile', { studentId: student.id }).data;
  const whereabouts = profile && describeWhereabouts(whereaboutsIn(profile, now, school), now, school);
  return (
    <NightCard>
      <Tappable onPress={() => navigation.navigate('Profile', { studentId: student.id })}>
        <Inline>
          <Monogram name={student.name} />
          <Stack fills gap="none" style={styles.words}>
            <Text variant="heading" color="white">
              {student.name}
            </Text>
            {whereabouts?.tone === 'bad' ? (
              <Pill tone="bad" label={whereabouts.title} />
            ) : (
              <Text variant="caption" color="accentSoft">
                {joinWithDots(student.class, whereabouts?.title)}
              </Text>
            )}
          </Stack>
          <ChevronRightIcon size={20} color={colors.accentSoft} />
        </Inline>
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

/** The student switcher, and the chosen student's card. */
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
  chosen: { backgroundColor: colors.white },
  words: { alignItems: 'flex-start' },
  figures: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.nightBorder },
});
