import type { Group, GroupKind } from '../areas/students/directory';
import { groupNameKey } from './groupNames';

/** As they are written in files and in stored text, whatever the reader's language. */
export const groupKindWords: Record<GroupKind, string> = {
  class: 'Kelas',
  diniyah: 'Kelas diniyah',
  halaqah: 'Halaqah',
  dorm: 'Asrama',
  room: 'Kamar',
};

export const nameWithKind = ({ kind, name }: Group, word = groupKindWords[kind]): string =>
  `${name} (${word})`;

/** `Al-Fatih (Asrama)` if a group of another kind has that name too, and otherwise the bare name. */
export const distinctGroupName = (group: Group, among: readonly Group[], word?: string): string =>
  among.some(({ kind, name }) => kind !== group.kind && groupNameKey(name) === groupNameKey(group.name))
    ? nameWithKind(group, word)
    : group.name;
