#!/usr/bin/env node
import { VERSION } from '@pesantren/contract';
import { Command } from 'commander';
import { Refusal } from '../platform/errors';
import { addGatewayCommand } from './gateway';
import { addImportCommands } from './imports';
import { addOfficeCommands } from './office';
import { wantsJson } from './output';
import { addPhotoCommand } from './photos';
import { addSafekeepingCommands } from './safekeeping';
import { addServingCommands } from './serving';

const program = new Command('pesantren')
  .description('Runs one boarding school. DATA_DIR, DATABASE_URL, HOST and PORT say where.')
  // Commander prints the version before it has read the options that follow.
  .version(process.argv.includes('--json') ? JSON.stringify({ version: VERSION }) : VERSION)
  .option('--json', 'print only JSON on standard output');

addServingCommands(program);
addGatewayCommand(program);
addOfficeCommands(program);
addImportCommands(program);
addPhotoCommand(program);
addSafekeepingCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  const body =
    error instanceof Refusal ? error.body : { code: 'server_error', message: (error as Error).message };
  if (wantsJson(program)) console.log(JSON.stringify(body));
  console.error(body.message);
  // Open database connections would keep the process alive; exit once the output has drained.
  process.stdout.write('', () => process.exit(1));
}
