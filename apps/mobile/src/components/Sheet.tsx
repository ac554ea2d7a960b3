import { useEffect, useId } from 'react';
import { useOverlays } from '../stores/overlays';
import { Overlays } from './Overlays';
import { type SheetProps, SheetSurface } from './SheetSurface';

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  const id = useId();
  // iOS shows nothing above a modal but its own children, so an open sheet hosts the toasts and questions.
  useEffect(() => {
    useOverlays.setState(({ openSheets }) => ({ openSheets: [...openSheets, id] }));
    return () =>
      useOverlays.setState(({ openSheets }) => ({ openSheets: openSheets.filter((other) => other !== id) }));
  }, [id]);
  return <SheetSurface {...props} above={<Overlays host={id} />} />;
}
