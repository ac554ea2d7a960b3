import { limits } from '@pesantren/contract';
import XIcon from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '../../components/form/Labelled';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { PhotoButtons } from '../../components/photo/PhotoButtons';
import { Thumbnail } from '../../components/photo/Thumbnail';
import { useActivityPhoto } from '../../hooks/useActivityPhoto';
import { t } from '../../locales/translate';
import { radii, space } from '../../theme';

/** A stored photo's id, or one that is yet to be sent. */
export type DraftPhoto = string | Uint8Array;

function Preview({ photo, label }: { photo: DraftPhoto; label: string }) {
  const isStored = typeof photo === 'string';
  const stored = useActivityPhoto(isStored ? photo : undefined, 'thumbnail');
  return <Thumbnail data={isStored ? stored.data : photo} error={stored.error} label={label} />;
}

export function PhotoStrip({
  photos,
  onRemove,
}: {
  photos: DraftPhoto[];
  onRemove?: (photo: DraftPhoto) => void;
}) {
  return (
    <Inline gap="s">
      {photos.map((photo, index) => {
        const place = { position: index + 1, total: photos.length };
        return (
          <View key={typeof photo === 'string' ? photo : index} style={styles.photo}>
            <Preview photo={photo} label={t('activities.photo.position', place)} />
            {onRemove && (
              <View style={styles.corner}>
                <IconButton
                  icon={XIcon}
                  label={t('activities.form.removePhoto', place)}
                  onPress={() => onRemove(photo)}
                />
              </View>
            )}
          </View>
        );
      })}
    </Inline>
  );
}

export function PhotosField({
  photos,
  onChange,
}: {
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
}) {
  const limit = limits.photosPerActivity;
  return (
    <Labelled label={t('activities.form.photos')} hint={t('activities.form.photosHint', { limit })}>
      <Stack gap="s">
        {photos.length > 0 && (
          <PhotoStrip
            photos={photos}
            onRemove={(photo) => onChange(photos.filter((other) => other !== photo))}
          />
        )}
        {photos.length < limit && <PhotoButtons onPhoto={(photo) => onChange([...photos, photo])} />}
      </Stack>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  photo: { flexBasis: '32%', flexShrink: 1, aspectRatio: 1, borderRadius: radii.tile, overflow: 'hidden' },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
