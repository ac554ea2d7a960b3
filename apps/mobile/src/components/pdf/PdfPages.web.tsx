import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales/translate';
import { loadCode } from '../../services/codeLoader';
import { colors, space } from '../../theme';
import { IconButton } from '../IconButton';
import { Stack } from '../Layout';
import { Skeleton } from '../Loaded';
import type { PdfPagesProps } from './PdfPages';

const DRAWN_WIDTH = 1400;

/** Phone browsers show no PDF inside a page, so pdf.js draws it. */
async function drawPages(bytes: Uint8Array, into: HTMLElement): Promise<void> {
  const { getDocument } = await loadCode(() => import('unpdf/pdfjs'));
  // pdf.js takes over the buffer that it is given.
  const task = getDocument({ data: bytes.slice() });
  const pdf = await task.promise;
  for (let number = 1; number <= pdf.numPages && into.isConnected; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: DRAWN_WIDTH / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    // A picture takes far less memory than a canvas, which matters in a long book.
    const picture = Object.assign(new Image(), {
      src: canvas.toDataURL('image/webp'),
      alt: t('common.page', { number }),
    });
    picture.style.width = '100%';
    into.append(picture);
  }
  await task.destroy();
}

export function PdfPages({ bytes, onError }: PdfPagesProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [isZoomed, setZoomed] = useState(false);
  const [isDrawing, setDrawing] = useState(true);
  useEffect(() => {
    const pages = document.createElement('div');
    frame.current?.append(pages);
    drawPages(bytes, pages).then(() => setDrawing(false), onError);
    return () => pages.remove();
  }, [bytes, onError]);

  return (
    <Stack fills>
      <div
        tabIndex={0}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'auto',
          padding: space.s,
          background: colors.well,
        }}
      >
        <div ref={frame} style={{ width: isZoomed ? '220%' : '100%' }} />
        {isDrawing && <Skeleton />}
      </div>
      <View style={styles.zoom}>
        <IconButton
          icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
          label={t('common.zoom')}
          onPress={() => setZoomed(!isZoomed)}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ zoom: { position: 'absolute', right: space.l, bottom: space.l } });
