import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../inputs/Chips';
import { Select } from '../inputs/Select';
import { StudentChooser } from '../inputs/StudentSearch';
import { Checkbox } from '../inputs/Toggles';
import { Labelled } from './Labelled';
import { type FieldProps, useField } from './useField';

type Chosen = string | number;
type Props<Values extends FieldValues> = FieldProps<Values> & { choices: readonly Choice<Chosen>[] };

/** Chips. If the form holds an array, several can be chosen. */
export function ChoiceField<Values extends FieldValues>({ choices, ...props }: Props<Values>) {
  const { value, onChange, frame } = useField<Chosen | Chosen[], Values>(props, '');
  const toggled = (all: Chosen[], one: Chosen) =>
    all.includes(one) ? all.filter((other) => other !== one) : [...all, one];
  return (
    <Labelled {...frame}>
      <Chips
        label={props.label}
        choices={choices}
        value={value}
        onPress={(one) => onChange(Array.isArray(value) ? toggled(value, one) : one)}
      />
    </Labelled>
  );
}

export function SelectField<Values extends FieldValues>({ choices, ...props }: Props<Values>) {
  const { value, onChange, frame } = useField<Chosen, Values>(props, '');
  return (
    <Labelled {...frame}>
      <Select label={props.label} choices={choices} value={value} onChange={onChange} />
    </Labelled>
  );
}

export function CheckField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value, onChange, frame } = useField(props, false);
  return (
    <Labelled ref={frame.ref} error={frame.error}>
      <Checkbox label={props.label} caption={props.hint} value={value} onChange={onChange} />
    </Labelled>
  );
}

/** The form holds the student's id. */
export function StudentField<Values extends FieldValues>({
  initialName,
  ...props
}: FieldProps<Values> & { initialName?: string }) {
  const { value, onChange, frame } = useField(props, '');
  const [chosenName, setChosenName] = useState(initialName);
  return (
    <Labelled {...frame}>
      <StudentChooser
        label={props.label}
        chosenName={value && chosenName}
        onChoose={({ id, name }) => {
          setChosenName(name);
          onChange(id);
        }}
      />
    </Labelled>
  );
}
