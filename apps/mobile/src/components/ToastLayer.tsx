import { useOverlays } from '../stores/overlays';
import { TapShield } from './TapCover';
import { Toast } from './Toast';

/** All that lies over the sign-in steps, which open no sheet. */
export function ToastLayer() {
  const toast = useOverlays((overlays) => overlays.toast);
  return (
    <>
      {toast && <Toast toast={toast} />}
      <TapShield />
    </>
  );
}
