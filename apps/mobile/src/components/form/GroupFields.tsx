import type { Group, GroupKind } from '@pesantren/contract';
import type { FieldValues } from 'react-hook-form';
import { useGroupsOfKind } from '../../hooks/useGroupsOfKind';
import { t } from '../../locales/translate';
import { errorText } from '../../utils/errorText';
import { Chips } from '../inputs/Chips';
import { Select } from '../inputs/Select';
import { TextBox } from '../inputs/TextBox';
import { Labelled } from './Labelled';
import { type FieldProps, useField } from './useField';

const SUGGESTIONS = 6;

const loosely = (name: string) => name.toLowerCase().replace(/[\s.-]/g, '');

/** Any name makes a group, so existing ones are suggested: `viii a` would otherwise split off from `VIII-A`. */
export function GroupNameField<Values extends FieldValues>({
  kind,
  ...props
}: FieldProps<Values> & { kind: GroupKind }) {
  const { value, onChange, frame, box } = useField(props, '');
  const { choices } = useGroupsOfKind(kind);
  const isSettled = !value || choices.some((choice) => choice.value === value);
  const similar = isSettled ? [] : choices.filter((choice) => loosely(choice.value).includes(loosely(value)));
  return (
    <Labelled {...frame}>
      <TextBox {...box} value={value} onChangeText={onChange} autoCorrect={false} />
      {similar.length > 0 && (
        <Chips
          label={t('students.roster.suggestions')}
          choices={similar.slice(0, SUGGESTIONS)}
          value={value}
          onPress={onChange}
        />
      )}
    </Labelled>
  );
}

/** A teacher's groups: a picker adds one, and pressing its chip takes it away. */
export function AssignedGroupsField<Values extends FieldValues>(
  props: FieldProps<Values> & { kind: GroupKind },
) {
  const { kind, label } = props;
  const { value: groups, onChange, frame } = useField<Group[], Values>(props, []);
  const existing = useGroupsOfKind(kind);
  const assigned = groups.filter((group) => group.kind === kind).map(({ name }) => name);
  const hint = existing.data
    ? !existing.data.length && t('users.noGroups')
    : Boolean(existing.error) && errorText(existing.error);
  return (
    <Labelled {...frame} hint={hint || undefined}>
      <Select
        label={label}
        choices={existing.choices.filter(({ value }) => !assigned.includes(value))}
        value={undefined}
        onChange={(name) => onChange([...groups, { kind, name }])}
      />
      {assigned.length > 0 && (
        <Chips
          label={t('users.assigned')}
          choices={assigned.map((name) => ({ value: name, label: `${name}  ×` }))}
          value={assigned}
          onPress={(name) => onChange(groups.filter((group) => group.kind !== kind || group.name !== name))}
        />
      )}
    </Labelled>
  );
}
