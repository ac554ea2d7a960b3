const scripts = new Map<string, Promise<unknown>>();

function loadScript(src: string): Promise<unknown> {
  const loading =
    scripts.get(src) ??
    new Promise((onload, reject) => {
      function onerror() {
        scripts.delete(src);
        // Named as Expo's loader does, for `loadCode`.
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
