import type { SignedScore } from '@pesantren/contract';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radii, space, tones } from '../../../theme';

export function TeacherComment({ comment, teacherName }: SignedScore) {
  return (
    <Stack gap="xs" style={styles.quote}>
      <Text>{comment}</Text>
      {teacherName ? (
        <Text variant="caption" color="inkOnTint">
          {teacherName}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { padding: space.m, borderRadius: radii.tile, backgroundColor: tones.good.tint },
});
