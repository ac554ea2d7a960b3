import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import which from 'which';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function postgresFolder() {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, 'bin'))
    : [];
  const onPath = which.sync('initdb', { nothrow: true });
  return debian.findLast((folder) => existsSync(join(folder, 'initdb'))) ?? (onPath && dirname(onPath));
}

export const programs = {
  postgres: postgresFolder(),
  micromamba: which.sync('micromamba', { nothrow: true }),
  chromium:
    process.env.CHROMIUM ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean),
};
