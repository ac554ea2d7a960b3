import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDownload } from '../../hooks/useDownload';
import { t } from '../../locales/translate';
import { colors, radii } from '../../theme';
import { Loaded } from '../Loaded';
import { Tappable } from '../Tappable';
import { useJpegSource } from './useJpegSource';

const ZOOM = 3;
const ID_CARD_RATIO = 1.6;

/** A JPEG that a tap enlarges, for its small print. */
export function PhotoView({ bytes, label }: { bytes: Uint8Array; label: string }) {
  const source = useJpegSource(bytes);
  const [aspectRatio, setAspectRatio] = useState(ID_CARD_RATIO);
  const [width, setWidth] = useState(0);
  const [isZoomed, setZoomed] = useState(false);
  return (
    <ScrollView
      horizontal
      style={styles.window}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Tappable aria-label={`${label}: ${t('common.zoom')}`} onPress={() => setZoomed(!isZoomed)}>
        <Image
          source={source}
          accessibilityLabel={label}
          cachePolicy="none"
          allowDownscaling={false}
          contentFit="contain"
          onLoad={(loaded) => setAspectRatio(loaded.source.width / loaded.source.height)}
          style={{ width: isZoomed ? width * ZOOM : width, aspectRatio }}
        />
      </Tappable>
    </ScrollView>
  );
}

export function DownloadedPhoto({ load, label }: { load: () => Promise<Uint8Array>; label: string }) {
  return <Loaded resource={useDownload(load)}>{(bytes) => <PhotoView bytes={bytes} label={label} />}</Loaded>;
}

const styles = StyleSheet.create({
  window: { flexGrow: 0, borderRadius: radii.tile, backgroundColor: colors.well },
});
