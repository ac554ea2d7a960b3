import type { FieldFault, Group, GroupActivity, InputOf, Student } from '@pesantren/contract';
import { useState } from 'react';
import { Rows, Section } from '../../components/Card';
import { Labelled } from '../../components/form/Labelled';
import { useField } from '../../components/form/useField';
import { Select } from '../../components/inputs/Select';
import { SearchBox } from '../../components/inputs/TextBox';
import { Checkbox } from '../../components/inputs/Toggles';
import { Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { faultText } from '../../utils/errorText';
import { groupText } from '../../utils/groupText';
import { distinctName } from '../../utils/recordText';
import { useOwnGroups } from './useGroupChoice';

type NewActivity = InputOf<'addActivity'>;

const wordFault = (fault: FieldFault) =>
  fault.code === 'too_few' ? t('staff.activity.noneChosen') : faultText(fault);

interface Props {
  form: EntryForm<NewActivity>;
  firstGroup: Group | undefined;
  /** Those who took part when the form was opened. */
  records: GroupActivity['records'];
}

/** A whole group or some of its students, and likewise from the teacher's other groups. */
export function ParticipantsField({ form, firstGroup, records }: Props) {
  const label = t('staff.activity.participants');
  const {
    value: chosen,
    onChange,
    frame,
    box: { onFocus, onBlur },
  } = useField<string[], NewActivity>({ form, name: 'studentIds', label }, [], wordFault);
  const groups = useOwnGroups().data ?? [];
  const [pickedGroup, pickGroup] = useState(firstGroup);
  const group = pickedGroup ?? groups[0];
  const members = useResource('listParticipants', group ?? null);
  const [typed, setTyped] = useState('');
  // Whoever has been chosen stays in view, also when unticked or under another group.
  const [names, setNames] = useState(
    new Map(records.map(({ studentId, studentName }) => [studentId, studentName])),
  );

  function mark(students: Pick<Student, 'id' | 'name'>[], isIn: boolean) {
    const ids = students.map(({ id }) => id);
    setNames(new Map([...names, ...students.map(({ id, name }) => [id, name] as const)]));
    onChange([...chosen.filter((id) => !ids.includes(id)), ...(isIn ? ids : [])]);
  }
  const checkbox = (student: Pick<Student, 'id' | 'name'>, name = student.name) => (
    <Checkbox
      key={student.id}
      label={name}
      value={chosen.includes(student.id)}
      onChange={(isIn) => mark([student], isIn)}
    />
  );
  const matches = ({ name, studentNo }: Student) =>
    `${name} ${studentNo}`.toLowerCase().includes(typed.trim().toLowerCase());
  const items = members.data?.items ?? [];
  const chosenHere = items.filter(({ id }) => chosen.includes(id)).length;
  const others = [...names].filter(([id]) => !items.some((student) => student.id === id));

  return (
    <>
      <Labelled {...frame}>
        <Stack gap="s">
          {groups.length > 1 && (
            <Select
              label={t('staff.group')}
              choices={groups.map((choice, value) => ({ value, label: groupText(choice, groups) }))}
              value={groups.findIndex(({ kind, name }) => kind === group?.kind && name === group.name)}
              onChange={(index) => pickGroup(groups[index])}
            />
          )}
          <SearchBox
            label={t('common.findStudent')}
            value={typed}
            onChangeText={setTyped}
            onFocus={onFocus}
            onBlur={onBlur}
          />
        </Stack>
      </Labelled>
      {group && (
        <Loaded resource={members}>
          {() => (
            <Rows>
              <Checkbox
                label={t('staff.activity.wholeGroup', { name: group.name })}
                caption={t('staff.activity.chosen', { chosen: chosenHere, all: items.length })}
                value={chosenHere > 0 && chosenHere === items.length}
                onChange={(isAll) => mark(items, isAll)}
              />
              {items.filter(matches).map((student) => checkbox(student, distinctName(student, items)))}
            </Rows>
          )}
        </Loaded>
      )}
      {others.length > 0 && (
        <Section title={t('activities.form.others')}>
          <Rows>{others.map(([id, name]) => checkbox({ id, name }))}</Rows>
        </Section>
      )}
    </>
  );
}
