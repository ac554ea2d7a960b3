import type { Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { selectStudent } from '../../stores/switcher';
import { radii, space, tones } from '../../theme';
import { describeUrgency } from '../../utils/whereaboutsText';

/** What is urgent about a child who is not the chosen one, if anything is. */
export function SiblingAlert({ student }: { student: Student }) {
  const navigation = useNavigation();
  const { school } = useMe();
  const now = useNow();
  const profile = useResource('getProfile', { studentId: student.id }).data;
  const urgency = profile && describeUrgency(profile, now, school);
  if (!urgency) return null;
  const { ink, tint } = tones[urgency.tone];

  function open() {
    selectStudent(student.id);
    navigation.navigate('Profile', { studentId: student.id });
  }

  return (
    <Tappable aria-live="polite" onPress={open} style={[styles.alert, { backgroundColor: tint }]}>
      <TriangleAlertIcon size={22} color={ink} />
      <Stack fills gap="none">
        <Text variant="strong">{student.name}</Text>
        <Text variant="strong" style={{ color: ink }}>
          {urgency.title}
        </Text>
        <Text variant="caption" color="inkOnTint">
          {urgency.text}
        </Text>
      </Stack>
      <ChevronRightIcon size={20} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radii.card,
  },
});
