// npm runs this before packing and when installing from git, but also after every install in a checkout.
import { execSync } from 'node:child_process';
import { relative } from 'node:path';

const { INIT_CWD = '.', npm_command } = process.env;
const isCheckout = !relative('.', INIT_CWD).startsWith('..') && !['pack', 'publish'].includes(npm_command);

// Standard output stays free for the tarball's name.
if (!isCheckout) execSync('npm run build', { stdio: ['ignore', 2, 2] });
