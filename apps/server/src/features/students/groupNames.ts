import { enrolledStatuses, type GroupKind, groupKinds } from '@pesantren/contract';
import type { Db } from '../../platform/db/tables';

/** The gaps stay, since `X IPA` and `XI PA` are two classes. */
const wordsOf = (name: string) =>
  name
    .toLowerCase()
    .match(/\d+|[^\d\s\p{Pd}./_]+/gu)
    ?.join(' ') ?? name;

export const isSameGroupName = (one: string, other: string): boolean => wordsOf(one) === wordsOf(other);

/** Gives the fields back with the class and halaqah spelt as the school spells them. */
export type GroupSpeller = <Fields extends { [Kind in GroupKind]?: string }>(fields: Fields) => Fields;

/**
 * A student typed into `viii a` would be missing from the roll of VIII-A's teacher. A name that is new
 * keeps its first spelling. The student who is being edited does not count, so that a slip can be corrected.
 */
export async function readGroupSpeller(db: Db, editedStudentId?: string): Promise<GroupSpeller> {
  let students = db
    .selectFrom('students')
    .select(groupKinds)
    .distinct()
    .where('status', 'in', enrolledStatuses);
  if (editedStudentId) students = students.where('id', '!=', editedStudentId);
  const inUse = [
    ...(await db.selectFrom('assignments').select(['kind', 'name']).distinct().orderBy('name').execute()),
    ...(await students.orderBy('class').orderBy('halaqah').execute()).flatMap((student) =>
      groupKinds.map((kind) => ({ kind, name: student[kind] })),
    ),
  ];

  const spellings = new Map<string, string[]>();
  function spellingsLike(kind: GroupKind, name: string): string[] {
    const key = `${kind} ${wordsOf(name)}`;
    const known = spellings.get(key) ?? [];
    spellings.set(key, known);
    return known;
  }
  for (const { kind, name } of inUse) spellingsLike(kind, name).push(name);

  return (fields) => {
    const respelt = { ...fields };
    for (const kind of groupKinds) {
      const typed = fields[kind];
      if (!typed) continue;
      const known = spellingsLike(kind, typed);
      if (!known.length) known.push(typed);
      if (!known.includes(typed)) respelt[kind] = known[0];
    }
    return respelt;
  };
}
