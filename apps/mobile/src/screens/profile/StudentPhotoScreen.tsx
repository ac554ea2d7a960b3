import type { Profile } from '@pesantren/contract';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { PhotoButtons } from '../../components/photo/PhotoButtons';
import { Portrait } from '../../components/Portrait';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { useStudentPhoto } from '../../hooks/useStudentPhoto';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { showToast } from '../../stores/overlays';
import { space } from '../../theme';
import { errorText } from '../../utils/errorText';
import { joinWithDots } from '../../utils/recordText';

const PHOTO_SIZE = 180;

function PhotoEditor({ student: { id: studentId }, photoId }: Profile) {
  async function save(file: Uint8Array) {
    await api.setStudentPhoto({ studentId }, { file });
    showToast(t('profile.photo.saved'));
  }
  return (
    <>
      <Text variant="caption">{t('profile.photo.advice')}</Text>
      <PhotoButtons onPhoto={save} />
      {photoId ? (
        <DestructiveButton
          label={t('profile.photo.remove')}
          effect={t('profile.photo.removeEffect')}
          act={() => api.removeStudentPhoto({ studentId })}
        />
      ) : null}
    </>
  );
}

export function StudentPhotoScreen({ studentId }: { studentId: string }) {
  const resource = useResource('getProfile', { studentId });
  const { data: photo, error } = useStudentPhoto(studentId, resource.data?.photoId);
  return (
    <LoadedScreen title={t('profile.photo.title')} resource={resource}>
      {(profile) => (
        <>
          <Card style={styles.card}>
            <Portrait student={profile.student} photoId={profile.photoId} size={PHOTO_SIZE} />
            <Text variant="heading" isCentred>
              {profile.student.name}
            </Text>
            <Text variant="caption" isCentred>
              {joinWithDots(profile.student.studentNo, profile.student.class)}
            </Text>
          </Card>
          {error && !photo ? <Callout tone="neutral" text={errorText(error)} /> : null}
          {profile.canChangePhoto ? (
            <PhotoEditor {...profile} />
          ) : (
            <Text variant="caption" isCentred>
              {t(profile.photoId ? 'profile.photo.bySchool' : 'profile.photo.noneYet')}
            </Text>
          )}
        </>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.s, paddingVertical: space.xl },
});
