import { useConnection } from '../stores/connection';
import { CallError } from './callError';

/** Runs an `import()`. If its script doesn't arrive, it rejects as a call would: no signal, or a newer release. */
export async function loadCode<T>(importCode: () => Promise<T>): Promise<T> {
  try {
    return await importCode();
  } catch (error) {
    // Expo's loader names the script, but can't tell why it failed.
    const { request } = error as { request?: string };
    if (!request) throw error;
    const response = await fetch(request, { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
    if (response?.status !== 404) throw new CallError('unreachable');
    useConnection.setState({ hasNewRelease: true });
    throw new CallError('app_outdated');
  }
}
