import { formatRupiah, parseRupiah, parseScore } from '@pesantren/contract';
import { useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { type faultText, rupiahFaultText } from '../../utils/errorText';
import { joinWithDots } from '../../utils/recordText';
import { TextBox } from '../inputs/TextBox';
import { Labelled } from './Labelled';
import { type FieldProps, useField } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> & TextInputProps;

export function TextField<Values extends FieldValues>({ form, name, label, hint, ...input }: Props<Values>) {
  const { value, onChange, frame, box } = useField({ form, name, label, hint }, '');
  return (
    <Labelled {...frame}>
      <TextBox {...box} value={value} onChangeText={onChange} {...input} />
    </Labelled>
  );
}

export function PinField<Values extends FieldValues>(props: Props<Values>) {
  return <TextField secureTextEntry inputMode="numeric" maxLength={6} autoComplete="off" {...props} />;
}

/** Keeps the text as typed, and gives the form the number that `parse` reads in it: by default `85,5` or `85.5`. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  parse = parseScore,
  wordFault,
  ...input
}: Props<Values> & { parse?: (typed: string) => number | undefined; wordFault?: typeof faultText }) {
  const { value, onChange, frame, box } = useField<number | string, Values>(
    { form, name, label, hint },
    '',
    wordFault,
  );
  const [typed, setTyped] = useState('');
  const read = (text: string) => (text.trim() ? (parse(text) ?? NaN) : '');
  return (
    <Labelled {...frame}>
      <TextBox
        {...box}
        inputMode="decimal"
        value={Object.is(read(typed), value) ? typed : String(value)}
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        {...input}
      />
    </Labelled>
  );
}

/** Takes `50000`, `50.000` or `Rp 50.000`, and shows how it was read, since a zero too many is easy to miss. */
export function RupiahField<Values extends FieldValues>({ hint, ...props }: Props<Values>) {
  const amount: unknown = useWatch({ control: props.form.control, name: props.name });
  const reading = Number.isSafeInteger(amount) && formatRupiah(amount as number);
  return (
    <NumberField
      parse={parseRupiah}
      wordFault={rupiahFaultText}
      inputMode="numeric"
      placeholder="Rp"
      hint={joinWithDots(reading, hint)}
      {...props}
    />
  );
}
