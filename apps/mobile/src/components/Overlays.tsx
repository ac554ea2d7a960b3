import { useOverlays } from '../stores/overlays';
import { useHasModal, useSheets } from '../stores/sheets';
import { SheetSlidingOut } from './SheetPanel';
import { TapShield } from './TapCover';
import { Toast } from './Toast';

export function OverlayLayers() {
  const toast = useOverlays((overlays) => overlays.toast);
  const slidingOut = useSheets((sheets) => sheets.slidingOut);
  return (
    <>
      {slidingOut && <SheetSlidingOut key={slidingOut.id} {...slidingOut} />}
      {toast && <Toast toast={toast} />}
      <TapShield />
    </>
  );
}

/** What lies over every screen. Nothing shows above a Modal, so an open sheet draws it instead. */
export const Overlays = () => !useHasModal() && <OverlayLayers />;
