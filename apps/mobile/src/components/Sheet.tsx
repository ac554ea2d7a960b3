import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { removeSheet, type SheetProps, showSheet, useHasModal, useSheets } from '../stores/sheets';
import { OverlayLayers } from './Overlays';
import { SheetSurface } from './SheetSurface';

/** The lowest sheet is drawn from its own props, so that a field never waits for the store to get its text. */
function SheetModal(lowest: SheetProps) {
  const [, ...upper] = useSheets(({ open }) => open);
  const topmost = upper.at(-1) ?? lowest;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={topmost.onClose}
      aria-label={topmost.title}
    >
      {/* On Android a Modal is a window of its own, which needs its own root for gestures. */}
      <GestureHandlerRootView>
        <SheetSurface {...lowest} isCovered={upper.length > 0} />
        {upper.map((sheet) => (
          <SheetSurface key={sheet.id} {...sheet} isCovered={sheet !== topmost} takesFocus />
        ))}
        <OverlayLayers />
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. Sheets share one Modal: when two stacked ones go at once,
 * iOS dismisses only the upper, and the lower stays unseen and takes every touch.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const id = useId();
  useLayoutEffect(() => showSheet(id, { title, onClose, children }), [id, title, onClose, children]);
  useLayoutEffect(() => () => removeSheet(id), [id]);
  // A tapped notice opens another screen, which the sheet would go on covering.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  const isLowest = useSheets(({ open }) => open[0]?.id === id);
  return useHasModal() && isLowest && <SheetModal {...{ title, onClose, children }} />;
}
