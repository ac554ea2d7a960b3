import type { Activity } from '@pesantren/contract';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { IconButton } from '../../../components/IconButton';
import { Inline, Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { PhotoView } from '../../../components/photo/PhotoView';
import { Thumbnail } from '../../../components/photo/Thumbnail';
import { useHasBeenSeen } from '../../../components/Scroller';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useActivityPhoto } from '../../../hooks/useActivityPhoto';
import { t } from '../../../locales/translate';
import { radii } from '../../../theme';
import { errorText } from '../../../utils/errorText';

interface PhotoProps {
  activity: Activity;
  id: string;
}

const placeOf = ({ activity: { photoIds, title }, id }: PhotoProps) => ({
  position: photoIds.indexOf(id) + 1,
  total: photoIds.length,
  title,
});

function Tile({ isSeen, onPress, ...photo }: PhotoProps & { isSeen: boolean; onPress: () => void }) {
  const thumbnail = useActivityPhoto(isSeen ? photo.id : undefined, 'thumbnail', photo.activity.studentId);
  const label = t('activities.photo.name', placeOf(photo));
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.tile}>
      <Thumbnail {...thumbnail} label={label} />
    </Tappable>
  );
}

/** The thumbnail stands in until the full photo has come. */
function FullPhoto(photo: PhotoProps) {
  const thumbnail = useActivityPhoto(photo.id, 'thumbnail', photo.activity.studentId);
  const full = useActivityPhoto(photo.id, 'full', photo.activity.studentId);
  return (
    <Loaded resource={{ ...full, data: full.data ?? thumbnail.data }}>
      {(bytes) => (
        <>
          <PhotoView bytes={bytes} label={t('activities.photo.name', placeOf(photo))} />
          {full.data ? null : full.error ? (
            <>
              <Callout tone="neutral" text={errorText(full.error)} />
              <Button kind="outline" isSmall label={t('common.retry')} onPress={full.reload} />
            </>
          ) : (
            <Text variant="caption" isCentred>
              {t('activities.photo.sharpening')}
            </Text>
          )}
        </>
      )}
    </Loaded>
  );
}

function PhotoSheet({ onOpen, ...photo }: PhotoProps & { onOpen: (id?: string) => void }) {
  const { photoIds, title } = photo.activity;
  const place = placeOf(photo);
  const stepTo = (id: string | undefined) => ({ disabled: !id, onPress: () => onOpen(id) });
  return (
    <Sheet title={title} onClose={() => onOpen()}>
      <FullPhoto key={photo.id} {...photo} />
      {place.total > 1 && (
        <Inline>
          <IconButton
            icon={ChevronLeftIcon}
            label={t('activities.photo.previous')}
            {...stepTo(photoIds[place.position - 2])}
          />
          <Stack fills>
            <Text variant="caption" isCentred>
              {t('activities.photo.position', place)}
            </Text>
          </Stack>
          <IconButton
            icon={ChevronRightIcon}
            label={t('activities.photo.next')}
            {...stepTo(photoIds[place.position])}
          />
        </Inline>
      )}
    </Sheet>
  );
}

/** One photo wide, two side by side, or one large beside two small. They load once they are in sight. */
export function Gallery({ activity }: { activity: Activity }) {
  const [view, isSeen] = useHasBeenSeen();
  const [openId, setOpenId] = useState<string>();
  const { photoIds } = activity;
  const [first, ...rest] = photoIds.map((id) => (
    <Tile key={id} activity={activity} id={id} isSeen={isSeen} onPress={() => setOpenId(id)} />
  ));
  return (
    <>
      <View ref={view} collapsable={false} style={styles.gallery}>
        <View style={{ flex: Math.max(1, rest.length) }}>{first}</View>
        {rest.length > 0 && <View style={styles.column}>{rest}</View>}
      </View>
      {openId && photoIds.includes(openId) ? (
        <PhotoSheet activity={activity} id={openId} onOpen={setOpenId} />
      ) : null}
    </>
  );
}

const SEAM = 3;

const styles = StyleSheet.create({
  gallery: {
    flexDirection: 'row',
    gap: SEAM,
    aspectRatio: 1.6,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  column: { flex: 1, gap: SEAM },
  tile: { flex: 1 },
});
