import type { Group, GroupKind } from '@pesantren/contract';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { type Resource, useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { groupsToRecord } from '../../services/rosters';
import { personalStore } from '../../stores/personal';

/** What was last chosen for each purpose, to be offered first the next time. */
const useLastChoices = personalStore<Record<string, string>>('lastChoices', {});

export function useRememberedChoice(purpose: string) {
  const remembered = useLastChoices((choices) => choices[purpose]);
  const [picked, setPicked] = useState<string>();
  function choose(value: string) {
    setPicked(value);
    void useLastChoices.setState({ [purpose]: value });
  }
  return [picked ?? remembered, choose] as const;
}

export function useOwnGroups(): Resource<Group[]> {
  const listed = useResource('listGroups', groupsToRecord(useMe()));
  return { ...listed, data: listed.data?.items.map(({ kind, name }) => ({ kind, name })) };
}

const keyOf = ({ kind, name }: Group) => `${kind} ${name}`;

/** The chosen group, and the props for the `Select` that changes it. */
export function useGroupChoice(groups: OwnGroups, purpose: string, usualKind: GroupKind = 'class') {
  const [chosen, onChange] = useRememberedChoice(purpose);
  const group =
    groups.find((candidate) => keyOf(candidate) === chosen) ??
    groups.find(({ kind }) => kind === usualKind) ??
    groups[0];
  const choices = groups.map((choice) => ({ value: keyOf(choice), label: choice.name }));
  return { group, picker: { label: t('staff.group'), choices, value: keyOf(group), onChange } };
}

export type OwnGroups = readonly [Group, ...Group[]];
