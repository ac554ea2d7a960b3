import { useWindowDimensions } from 'react-native';

/** Below this, half a screen no longer holds a long Indonesian word. */
const TWO_COLUMNS = 275;

/** Whether the phone's text size leaves room for only one column. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < TWO_COLUMNS;
}
