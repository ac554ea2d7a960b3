import { type Group } from '@pesantren/contract';
import { audit } from '../../../platform/audit';
import { found, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { announceRosterChanges, lockRoster } from '../changes';
import { followYearEnd, renameInYearEnd } from '../yearEnd/settle';
import { GroupDirectory, isYearly } from './groups';
import { readHistories, storeHistories } from './history';
import { overlay } from './spans';

/** The group keeps its students and teachers, and its earlier days keep the old name. Returns how many students it has. */
export async function renameGroup(tx: Transaction, { kind, name }: Group, to: string): Promise<number> {
  const { db, today } = tx;
  await lockRoster(tx);
  const directory = await GroupDirectory.read(tx);
  const ids = directory
    .named(kind, name)
    .filter((group) => directory.isInUse(group))
    .map(({ id }) => id);
  found(ids[0]);
  if (directory.named(kind, to).some((group) => !ids.includes(group.id) && directory.isInUse(group)))
    throw new Refusal('group_name_taken');
  await db.updateTable('groups').set({ name: to }).where('id', 'in', ids).execute();
  const spans = await db
    .selectFrom('memberships')
    .selectAll()
    .where('groupId', 'in', ids)
    .where('lastDay', '>=', today)
    .execute();
  const histories = await readHistories(
    db,
    spans.map(({ studentId }) => studentId),
  );
  for (const span of spans) {
    const history = found(histories.get(span.studentId));
    history[kind] = overlay(history[kind], {
      ...span,
      name: to,
      firstDay: span.firstDay > today ? span.firstDay : today,
    });
  }
  await storeHistories(tx, histories);
  if (isYearly(kind)) {
    await renameInYearEnd(tx, kind, name, to);
    await followYearEnd(tx, [...histories.keys()]);
  }
  await audit(tx, { action: 'group.renamed', recordId: ids[0], detail: { from: name, to } });
  await announceRosterChanges(tx, [...histories.keys()]);
  return histories.size;
}
