import { type Group, groupKindWords, groupNameKey, nameWithKind } from '@pesantren/contract';
import type { GroupDirectory } from '../../students/history/groups';

/** Finds the groups in use that a name can mean. Its kind may stand before it, or after it in brackets. */
export function groupFinder(directory: GroupDirectory): (typed: string) => Group[] {
  const bare = new Map<string, Group[]>();
  const withKind = new Map<string, Group[]>();
  function add(index: typeof bare, spelling: string, group: Group): void {
    const key = groupNameKey(spelling);
    const others = index.get(key)?.filter(({ kind }) => kind !== group.kind) ?? [];
    index.set(key, [...others, group]);
  }
  for (const { kind, name } of directory.inUse()) {
    const group = { kind, name };
    add(bare, name, group);
    for (const word of [groupKindWords[kind], kind]) {
      add(withKind, nameWithKind(group, word), group);
      add(withKind, `${word} ${name}`, group);
    }
  }
  return (typed) => bare.get(groupNameKey(typed)) ?? withKind.get(groupNameKey(typed)) ?? [];
}
