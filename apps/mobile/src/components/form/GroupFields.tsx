import type { GroupKind } from '@pesantren/contract';
import type { FieldValues } from 'react-hook-form';
import { useGroupsOfKind } from '../../hooks/useGroupsOfKind';
import { t } from '../../locales/translate';
import { Chips } from '../inputs/Chips';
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
