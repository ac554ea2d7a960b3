import type { GroupKind } from '@pesantren/contract';
import { useMemo } from 'react';
import { usePages } from './usePages';

/** The groups of one kind that have enrolled students. */
export function useGroupsOfKind(kind: GroupKind) {
  const groups = usePages('listGroups', {});
  const data = useMemo(() => groups.data?.filter((group) => group.kind === kind), [groups.data, kind]);
  return { ...groups, data, choices: data?.map(({ name }) => ({ value: name, label: name })) ?? [] };
}
