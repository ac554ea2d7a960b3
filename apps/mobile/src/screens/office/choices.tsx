import { activeTerm, previousTerm } from '@pesantren/contract';
import { useState } from 'react';
import { Select } from '../../components/inputs/Select';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { groupsToRecord } from '../../services/rosters';
import { termText } from '../../utils/recordText';

const TERMS_OFFERED = 12;

/** The chosen term, at first the current one, and the field that changes it. */
export function useTermPicker() {
  const current = activeTerm(useMe().school, schoolToday());
  const [term, setTerm] = useState(current);
  const choices = [];
  for (let value = current; choices.length < TERMS_OFFERED; value = previousTerm(value))
    choices.push({ value, label: termText(value) });
  return {
    term,
    termPicker: <Select label={t('office.term')} choices={choices} value={term} onChange={setTerm} />,
  };
}

/** The chosen class, or none for all of the user's classes, and the field that changes it. */
export function useClassPicker() {
  const [chosen, setChosen] = useState('');
  const groups = useResource('listGroups', groupsToRecord(useMe())).data?.items ?? [];
  const choices = [
    { value: '', label: t('office.allClasses') },
    ...groups.flatMap(({ kind, name }) => (kind === 'class' ? { value: name, label: name } : [])),
  ];
  return {
    inClass: chosen || undefined,
    classPicker: (
      <Select label={t('office.field.class')} choices={choices} value={chosen} onChange={setChosen} />
    ),
  };
}
