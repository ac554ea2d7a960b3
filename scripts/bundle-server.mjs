import { build } from 'esbuild';
import { readFileSync, rmSync } from 'node:fs';

// As deep as src/cli, so that the web build is at the same relative path from both.
const outdir = 'apps/server/dist/cli';
// The package's own dependencies are those that can't be bundled: they load native code or files of their own.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['apps/server/src/cli/main.ts', 'apps/server/src/**/*Worker.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  // CommonJS libraries require Node's own modules, and their deprecations are nothing that a school can act on.
  banner: {
    js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);
process.noDeprecation = true;`,
  },
  logLevel: 'error',
});
