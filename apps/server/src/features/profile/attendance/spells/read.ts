import {
  type ExpectedAbsence,
  type Flags,
  HOUR_MS,
  instantAt,
  isPermitted,
  later,
  type Role,
  type Spell,
  type SpellKind,
} from '@pesantren/contract';
import { prepared } from '../../../../platform/db/prepared';
import type { Db, Row } from '../../../../platform/db/tables';
import type { RequestContext } from '../../../../platform/services';
import { OPEN_END } from './derive';
import { excuseLeavers } from './leavers';

export type StudentSpell = Spell & { studentId: string; recordId: string };

export const illnessKinds: readonly SpellKind[] = ['referred', 'home', 'resting'];

const featureOf = (kind: SpellKind) =>
  kind === 'gate' ? 'security' : kind === 'permit' || kind === 'approved' ? 'permits' : 'health';

/** Spells that end after an instant. */
export const selectSpells = (db: Db, after: string) =>
  db
    .selectFrom('spells')
    .select(['studentId', 'recordId', 'kind', 'from', 'to', 'due', 'isEnded'])
    .where('to', '>=', after);

/** Those of a feature that is turned off are left out. */
export const spellsIn = (rows: readonly Row<'spells'>[], flags: Flags): StudentSpell[] =>
  rows
    .filter(({ kind }) => flags[featureOf(kind)]?.enabled !== false)
    .map((row) => ({ ...row, to: row.to === OPEN_END ? null : row.to, isEnded: row.isEnded === 1 }));

/** A reader who may not see health records learns that a child is sick, and nothing of the clinic. */
export function asSeenBy<S extends Spell>(roles: readonly Role[], flags: Flags, spells: readonly S[]): S[] {
  if (isPermitted('health', roles, flags)) return [...spells];
  return spells.flatMap((spell) =>
    spell.kind === 'visit' ? [] : illnessKinds.includes(spell.kind) ? { ...spell, kind: 'sick' } : spell,
  );
}

const selectOwn = prepared(['studentId', 'after'], (db, { studentId, after }) =>
  selectSpells(db, after).where('studentId', '=', studentId),
);

/** What a profile needs to say where the student is, today and on later days without signal. */
export async function currentSpells(
  context: RequestContext,
  student: { id: string; roles: readonly Role[] },
): Promise<Spell[]> {
  const { db, today, school, flags } = context;
  const rows = await selectOwn(db, {
    studentId: student.id,
    after: instantAt(today, '00:00', school.timeZone),
  });
  return asSeenBy(
    student.roles,
    flags,
    spellsIn(await excuseLeavers(context, rows, student.id), flags).filter(({ kind }) => kind !== 'approved'),
  );
}

/** What a roll suggests. A child is unwell for a while before reaching the clinic, and takes a while to get back. */
export const expectedAbsences = (spells: readonly StudentSpell[]): ExpectedAbsence[] =>
  spells.flatMap(({ studentId, kind, from, to }): ExpectedAbsence[] => {
    if (kind === 'gate') return [];
    if (featureOf(kind) === 'permits') return [{ studentId, status: 'permitted', from, to }];
    return [
      {
        studentId,
        status: 'sick',
        from: later(from, -HOUR_MS),
        to: kind === 'visit' ? later(from, HOUR_MS) : to,
      },
    ];
  });
