import { useEffect } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { EntryForm } from '../../hooks/useEntryForm';

export interface FieldProps<Values extends FieldValues> {
  form: EntryForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Binds an input to one value of a form. `frame` holds the props for its `Labelled`. */
export function useField<Value, Values extends FieldValues>(
  { form, name, label, hint }: FieldProps<Values>,
  blank: Value,
) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: (field.value ?? blank) as Value,
    onChange: (value: Value) => field.onChange(value),
    ref: field.ref,
    frame: { label, hint, error: fieldState.error?.message },
  };
}
