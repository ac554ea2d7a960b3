import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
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
  // A tapped notice opens another screen, which the sheet would go on covering.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', props.onClose), [navigation, props.onClose]);

  const isCovered = useOverlays(
    ({ confirmation, openSheets }) => Boolean(confirmation) || openSheets.slice(0, -1).includes(id),
  );
  return <SheetSurface {...props} isCovered={isCovered} above={<Overlays host={id} />} />;
}
