import { useHasModal, useSheets } from '../stores/sheets';
import { SheetSlidingOut } from './SheetPanel';
import { ToastLayer } from './ToastLayer';

export function OverlayLayers() {
  const slidingOut = useSheets((sheets) => sheets.slidingOut);
  return (
    <>
      {slidingOut && <SheetSlidingOut key={slidingOut.id} {...slidingOut} />}
      <ToastLayer />
    </>
  );
}

/** What lies over every screen. Nothing shows above a Modal, so an open sheet draws it instead. */
export const Overlays = () => !useHasModal() && <OverlayLayers />;
