import { activeTerm, previousTerm, reportingTerm } from '@pesantren/contract';
import { useState } from 'react';
import { t } from '../locales/translate';
import { schoolToday } from '../services/clock';
import { groupsToRecord } from '../services/rosters';
import { termText } from '../utils/recordText';
import { useMe } from './useMe';
import { useResource } from './useResource';

const TERMS_OFFERED = 12;

/** The chosen term, at first the given or the current one, and the props for the `Select` that changes it. */
export function useTermPicker(initial?: string) {
  const current = activeTerm(useMe().school, schoolToday());
  const [chosen, onChange] = useState(initial ?? current);
  const choices = [];
  for (let value = current; choices.length < TERMS_OFFERED; value = previousTerm(value))
    choices.push({ value, label: termText(value) });
  const term = choices.some(({ value }) => value === chosen) ? chosen : current;
  return { term, termPicker: { label: t('common.term'), choices, value: term, onChange } };
}

/** For report cards, which are often finished in the next term's first weeks. */
export function useReportingTermPicker(initial?: string) {
  const { school } = useMe();
  return useTermPicker(initial ?? reportingTerm(school, schoolToday()));
}

/** The chosen class, or none for all of the user's classes, and the props for the `Select` that changes it. */
export function useClassPicker(term?: string) {
  const [chosen, onChange] = useState('');
  const loaded = useResource('listGroups', { ...groupsToRecord(useMe()), ...(term && { term }) }).data?.items;
  const groups = loaded ?? [];
  const choices = [
    { value: '', label: t('common.allClasses') },
    ...groups.flatMap(({ kind, name }) => (kind === 'class' ? { value: name, label: name } : [])),
  ];
  // Another term may have no class of that name.
  const value = !loaded || choices.some((choice) => choice.value === chosen) ? chosen : '';
  return {
    inClass: value || undefined,
    classPicker: { label: t('students.roster.class'), choices, value, onChange },
  };
}
