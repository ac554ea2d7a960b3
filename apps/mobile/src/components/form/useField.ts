import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { EntryForm } from '../../hooks/useEntryForm';
import { faultText } from '../../utils/errorText';
import { useScrollIntoView, ViewportContext } from '../Scroller';

export interface FieldProps<Values extends FieldValues> {
  form: EntryForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Binds an input to one value of a form. `frame` holds the props for its `Labelled`, and `box` for a `TextBox`. */
export function useField<Value, Values extends FieldValues>(
  { form, name, label, hint }: FieldProps<Values>,
  blank: Value,
  wordFault = faultText,
) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.set(name, wordFault);
    return () => void shownFields.delete(name);
  }, [shownFields, name, wordFault]);

  const viewport = useContext(ViewportContext);
  const box = useRef<TextInput>(null);
  const [timesRefused, setTimesRefused] = useState(0);
  // The form focuses the field that it refuses, whose error may lie under the keyboard or the footer.
  useImperativeHandle(field.ref, () => ({
    focus() {
      box.current?.focus();
      setTimesRefused((times) => times + 1);
    },
  }));
  const frame = useScrollIntoView(timesRefused);

  const error = fieldState.error?.message;
  return {
    value: (field.value ?? blank) as Value,
    onChange: (value: Value) => field.onChange(value),
    frame: { ref: frame, label, hint, error },
    box: {
      ref: box,
      label,
      isInvalid: Boolean(error),
      onFocus: () => viewport?.keep(frame.current),
      onBlur: () => viewport?.keep(null),
    },
  };
}
