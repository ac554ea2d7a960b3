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

const scripts = new Map<string, Promise<unknown>>();

function loadScript(src: string): Promise<unknown> {
  const loading =
    scripts.get(src) ??
    new Promise((onload, reject) => {
      function onerror() {
        scripts.delete(src);
        reject(Object.assign(new Error(`${src} did not load.`), { request: src }));
      }
      document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
    });
  scripts.set(src, loading);
  return loading;
}

/**
 * Metro puts whatever two chunks share into one script, which it would load before the sign-in screen.
 * The build moves that script into a meta tag, so await this before importing any screen behind sign-in.
 */
export async function loadSharedCode(): Promise<void> {
  const tags = document.querySelectorAll<HTMLMetaElement>('meta[name=shared-code]');
  await Promise.all(Array.from(tags, ({ content }) => loadScript(content)));
}
