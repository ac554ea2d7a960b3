import { field, schoolFields, schoolZones, shape } from '@pesantren/contract';
import type { Command } from 'commander';
import { parseRoles } from '../access/caller';
import { createSchool } from '../features/school/createSchool';
import { findOrAddUser, readUser, setStaffRoles } from '../features/users/accounts';
import { liftCodeBlock } from '../features/users/auth/codeBlocks';
import { resetPin } from '../features/users/auth/pinResets';
import { decideIdentity } from '../features/users/identity/claims';
import { validated } from '../platform/errors';
import { findSchoolState } from '../platform/schoolState';
import type { Services } from '../platform/services';
import { transact, type Transaction } from '../platform/transaction';
import { dataDirFor } from './environment';
import { asTable, report } from './output';
import { commandError, openServices, withSchool } from './school';

const newSchool = shape.object({
  name: schoolFields.name,
  adminPhone: field.phone,
  timezone: schoolFields.timeZone,
});

interface Rescue {
  makeAdmin?: boolean;
  resetPin?: boolean;
  verifyIdentity?: boolean;
  liftCodeLimit?: boolean;
}

async function rescueUser(services: Services, tx: Transaction, phone: string, rescue: Rescue) {
  const user = rescue.makeAdmin
    ? await findOrAddUser(tx, phone)
    : await tx.db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
  if (!user) throw commandError(`No user has the number ${phone}.`);

  if (rescue.makeAdmin) await setStaffRoles(tx, user.id, [...parseRoles(user.roles), 'admin']);
  const reset = rescue.resetPin ? await resetPin(services, tx, user.id) : undefined;
  if (rescue.liftCodeLimit) await liftCodeBlock(tx, 'phone', phone);
  if (rescue.verifyIdentity) await decideIdentity(tx, user.id, 'verified');
  const { name, roles, identityStatus, pinHash } = await readUser(tx.db, user.id);
  return { phone, name, roles: parseRoles(roles), identityStatus, hasPin: pinHash !== null, ...reset };
}

export function addOfficeCommands(program: Command): void {
  program
    .command('init')
    .description('create a real, empty school')
    .requiredOption('--name <name>', "the school's name")
    .requiredOption('--admin-phone <phone>', "the first administrator's number")
    .addOption(
      program
        .createOption('--timezone <zone>', 'WIB, WITA or WIT')
        .choices(schoolZones)
        .default('Asia/Jakarta'),
    )
    .action(async (options: unknown, command: Command) => {
      const { name, adminPhone, timezone } = validated(newSchool, options);
      const services = await openServices(dataDirFor('real'));
      const existing = await findSchoolState(services.db);
      if (existing) throw commandError(`"${existing.school.name}" is here already. Nothing was changed.`);
      await createSchool(services, 'real', { name, timeZone: timezone }, (tx) =>
        rescueUser(services, tx, adminPhone, { makeAdmin: true }),
      );
      await services.db.destroy();
      report(
        command,
        { name, adminPhone, timezone },
        `Created ${name}. Run "serve", and sign in as ${adminPhone}.`,
      );
    });

  program
    .command('user <phone>')
    .description('show a user, or rescue a school whose only admin is stuck')
    .option('--make-admin', 'give the admin role, adding the user if needed')
    .option('--reset-pin', 'clear the PIN, end every sign-in, and print the code that sets the next PIN')
    .option('--lift-code-limit', 'let the number ask for sign-in codes again')
    .option('--verify-identity', 'mark the identity as verified')
    .action(async (typed: string, rescue: Rescue, command: Command) => {
      const { phone } = validated(shape.object({ phone: field.phone }), { phone: typed });
      const user = await withSchool((services) =>
        transact(services, null, (tx) => rescueUser(services, tx, phone, rescue)),
      );
      const { resetCode, expiresAt, ...facts } = user;
      const table = asTable(
        [{ ...facts, roles: user.roles.join(' '), hasPin: user.hasPin ? 'yes' : 'no' }],
        '',
      );
      const reset = `\n\nReset code: ${resetCode}\nGive it to this person only. They enter it with their new PIN, before ${expiresAt}.`;
      report(command, user, resetCode ? table + reset : table);
    });

  program
    .command('students')
    .description('list the students')
    .action(async (_options: unknown, command: Command) => {
      const students = await withSchool(({ db }) =>
        db
          .selectFrom('students')
          .select(['studentNo', 'name', 'class', 'dorm', 'status'])
          .orderBy('studentNo')
          .execute(),
      );
      report(command, students, asTable(students, 'No students yet. Add them with "import students".'));
    });
}
