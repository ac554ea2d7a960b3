import type { FieldFault, Group, InputOf, Student } from '@pesantren/contract';
import { useState } from 'react';
import { Rows } from '../../components/Card';
import { Labelled } from '../../components/form/Labelled';
import { useField } from '../../components/form/useField';
import { SearchBox } from '../../components/inputs/TextBox';
import { Checkbox } from '../../components/inputs/Toggles';
import { Loaded } from '../../components/Loaded';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { faultText } from '../../utils/errorText';
import { distinctName } from '../../utils/recordText';

type NewActivity = InputOf<'addActivity'>;

const wordFault = (fault: FieldFault) =>
  fault.code === 'too_few' ? t('staff.activity.noneChosen') : faultText(fault);

/** The whole group, or some of its students. */
export function ParticipantsField({ form, group }: { form: EntryForm<NewActivity>; group: Group }) {
  const label = t('staff.activity.participants');
  const {
    value: chosen,
    onChange,
    frame,
    box: { onFocus, onBlur },
  } = useField<string[], NewActivity>({ form, name: 'studentIds', label }, [], wordFault);
  const members = useResource('listParticipants', group);
  const [typed, setTyped] = useState('');
  const matches = ({ name, studentNo }: Student) =>
    `${name} ${studentNo}`.toLowerCase().includes(typed.trim().toLowerCase());
  return (
    <>
      <Labelled {...frame}>
        <SearchBox
          label={t('common.findStudent')}
          value={typed}
          onChangeText={setTyped}
          onFocus={onFocus}
          onBlur={onBlur}
        />
      </Labelled>
      <Loaded resource={members}>
        {({ items }) => (
          <Rows>
            <Checkbox
              label={t('staff.activity.wholeGroup', { name: group.name })}
              caption={t('staff.activity.chosen', { chosen: chosen.length, all: items.length })}
              value={chosen.length === items.length}
              onChange={(isAll) => onChange(isAll ? items.map(({ id }) => id) : [])}
            />
            {items.filter(matches).map((student) => (
              <Checkbox
                key={student.id}
                label={distinctName(student, items)}
                value={chosen.includes(student.id)}
                onChange={(isIn) =>
                  onChange(isIn ? [...chosen, student.id] : chosen.filter((id) => id !== student.id))
                }
              />
            ))}
          </Rows>
        )}
      </Loaded>
    </>
  );
}
