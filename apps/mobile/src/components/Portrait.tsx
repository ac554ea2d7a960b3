import type { Student } from '@pesantren/contract';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useResource } from '../hooks/useResource';
import { useStudentPhoto } from '../hooks/useStudentPhoto';
import { t } from '../locales/translate';
import { colors, radii, sizes } from '../theme';
import { Monogram } from './Badges';

interface Props {
  student: Pick<Student, 'id' | 'name'>;
  photoId: string | undefined;
  size?: number;
}

/** A student's photo; the monogram while it loads, and when there is none. */
export function Portrait({ student: { id, name }, photoId, size = sizes.target }: Props) {
  const uri = useStudentPhoto(id, photoId).data;
  if (!uri) return <Monogram name={name} size={size} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('profile.photo.of', { name })}
      // The image's own cache is not encrypted.
      cachePolicy="none"
      style={[styles.photo, { width: size, height: size }]}
    />
  );
}

/** For one of the user's own students, whose profile is on the phone already. */
export function OwnPortrait({ student }: Pick<Props, 'student'>) {
  const profile = useResource('getProfile', { studentId: student.id }).data;
  return <Portrait student={student} photoId={profile?.photoId} />;
}

// The line keeps a white shirt from melting into the card.
const styles = StyleSheet.create({
  photo: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
});
