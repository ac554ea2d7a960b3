import { useRef, useState } from 'react';
import { showToast } from '../stores/overlays';
import { errorText } from '../utils/errorText';

/**
 * Runs one write at a time. A failure shows as a toast, unless
 * `showsError` says that the screen shows `error` itself. `run` resolves to whether it worked.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { showsError = false } = {},
) {
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });
  // A second tap can arrive before the first has been rendered.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await action(...args);
      setState({ isBusy: false });
      return true;
    } catch (error) {
      setState({ isBusy: false, error });
      if (!showsError) showToast(errorText(error), { isFailure: true });
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run };
}
