import { type Group, type GroupKind, isCalendarDate } from '@pesantren/contract';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { type Resource, useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { groupsToRecord } from '../../services/rosters';
import { useIsOnline } from '../../stores/connection';
import { personalStore } from '../../stores/personal';
import { groupText } from '../../utils/groupText';

/** What was last chosen for each purpose, to be offered first the next time. */
const useLastChoices = personalStore<Record<string, string>>('lastChoices', {});

/** `lastPicked` is what was picked on this screen, for whichever purpose. */
export function useRememberedChoice(purpose: string, asked?: string) {
  const remembered = useLastChoices((choices) => choices[purpose]);
  const [picked, setPicked] = useState(asked ? { purpose, value: asked } : undefined);
  function choose(value: string) {
    setPicked({ purpose, value });
    void useLastChoices.setState({ [purpose]: value });
  }
  return {
    chosen: picked?.purpose === purpose ? picked.value : remembered,
    lastPicked: picked?.value,
    choose,
  };
}

/** The user's groups of today, or of an earlier date. Today's stand in when those can't be loaded. */
export function useOwnGroups(date = ''): Resource<Group[]> {
  const input = groupsToRecord(useMe());
  const isEarlier = isCalendarDate(date) && date < schoolToday();
  const current = useResource('listGroups', input);
  const dated = useResource('listGroups', isEarlier ? { ...input, date } : null);
  const isOnline = useIsOnline();
  const listed = isEarlier && (dated.data || (isOnline && !dated.error)) ? dated : current;
  return { ...listed, data: listed.data?.items.map(({ kind, name }) => ({ kind, name })) };
}

const keyOf = ({ kind, name }: Group) => `${kind} ${name}`;

/** The chosen group, and the props for the `Select` that changes it. It stays for a new purpose of its kind. */
export function useGroupChoice<Choice extends Group>(
  groups: readonly Choice[],
  purpose: string,
  usualKind: GroupKind = 'class',
  asked?: Group,
) {
  const { chosen, lastPicked, choose } = useRememberedChoice(purpose, asked && keyOf(asked));
  const usual = groups.filter(({ kind }) => kind === usualKind);
  const group =
    usual.find((candidate) => keyOf(candidate) === lastPicked) ??
    groups.find((candidate) => keyOf(candidate) === chosen) ??
    usual[0] ??
    groups[0];
  const choices = groups.map((choice) => ({ value: keyOf(choice), label: groupText(choice, groups) }));
  return {
    group,
    groupName: group && groupText(group, groups),
    picker: { label: t('staff.group'), choices, value: group && keyOf(group), onChange: choose },
  };
}
