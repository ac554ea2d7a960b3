import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { webRoot as built } from './school';

const renamed = (text) => text.replace(/-[0-9a-f]{32,}(?=\.(js|html))/g, '$&1');

/** A copy of the web build to serve. `release` puts the next one in its place: new file names, and one new word. */
export function replaceableWebBuild() {
  const webRoot = mkdtempSync(join(tmpdir(), 'pesantren-web-'));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  cpSync(built, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  return {
    webRoot,
    release(oldWord, newWord) {
      for (const name of readdirSync(webRoot, { recursive: true }).filter((path) =>
        /\.(js|html)$/.test(path),
      )) {
        const content = readFileSync(join(webRoot, name), 'utf8');
        rmSync(join(webRoot, name));
        writeFileSync(join(webRoot, renamed(name)), renamed(content).replaceAll(oldWord, newWord));
      }
    },
  };
}
