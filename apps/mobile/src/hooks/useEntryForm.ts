import {
  type ErrorCode,
  type FieldFault,
  loadValidators,
  type Schema,
  validate,
  type Validated,
} from '@pesantren/contract';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CallError, codeOf } from '../services/callError';
import { loadCode } from '../services/codeLoader';
import { errorText, faultText } from '../utils/errorText';
import { useAction } from './useAction';

interface EntryOptions<Values extends FieldValues> {
  /** Usually `endpoints.NAME.input`, so that form and server share their rules. */
  schema: Schema<Values>;
  initial: NoInfer<DefaultValues<Values>>;
  send: (values: NoInfer<Values>) => Promise<unknown>;
  /** The field beside which each of these refusals is shown. */
  fieldOfError?: Partial<Record<ErrorCode, FieldPath<NoInfer<Values>>>>;
}

export interface EntryForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Validates and sends. Resolves to whether it worked. */
  submit: () => Promise<boolean>;
  isBusy: boolean;
  /** What went wrong, if no field shows it. It goes when the user types on. */
  failure?: string;
  /** The fields on the screen, each with the way that it words a fault. */
  shownFields: Map<string, typeof faultText>;
}

/** A field that was left blank and may not be counts as left out, which suits an optional one. */
function check<Values>(schema: Schema<Values>, typed: FieldValues): Validated<Values> {
  const { faults } = validate(schema, typed, { everyFault: true });
  const filled = Object.entries(typed).filter(([name, value]) => value !== '' || !faults?.[name]);
  return validate(schema, Object.fromEntries(filled), { everyFault: true });
}

/** A form that keeps what was typed when sending fails, and shows each refusal beside its field. */
export function useEntryForm<Values extends FieldValues>({
  schema,
  initial,
  send,
  fieldOfError,
}: EntryOptions<Values>): EntryForm<Values> {
  const [shownFields] = useState(() => new Map<string, typeof faultText>());
  const messageOf = (name: string, fault: FieldFault) => (shownFields.get(name) ?? faultText)(fault);
  const [failure, setFailure] = useState<string>();
  const form = useForm<Values>({
    defaultValues: initial,
    shouldFocusError: false,
    async resolver(typed) {
      await loadCode(loadValidators);
      const checked = check(schema, typed);
      if (!checked.faults) return { values: checked.value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [name, fault] of Object.entries(checked.faults))
        set(errors, name || 'form', { type: fault.code, message: messageOf(name, fault) });
      return { values: {}, errors };
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setFailure(undefined),
      }),
    [form],
  );

  function showFailure(message: string) {
    // Together with the keyboard, the message would leave a small phone no room for the fields.
    Keyboard.dismiss();
    setFailure(message);
  }

  function show(messages: [field: string, message: string][]) {
    const topmost = [...shownFields.keys()].find((shown) => messages.some(([name]) => name === shown));
    for (const [name, message] of messages.reverse()) {
      if (shownFields.has(name))
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: name === topmost });
      else showFailure(message);
    }
  }

  const { run, isBusy } = useAction(
    async () => {
      setFailure(undefined);
      try {
        await loadCode(loadValidators);
        const { faults } = check(schema, form.getValues());
        // Only once this has run to its end does the form clear a field's error as it is corrected.
        await form.handleSubmit((values) => send(values))();
        if (faults) throw new CallError('invalid_input', 422, { fields: faults });
      } catch (error) {
        const faults = error instanceof CallError && error.details.fields;
        if (faults) show(Object.entries(faults).map(([name, fault]) => [name, messageOf(name, fault)]));
        else show([[fieldOfError?.[codeOf(error) as ErrorCode] ?? '', errorText(error)]]);
        throw error;
      }
    },
    { showsError: true },
  );

  return { ...form, submit: () => run(), isBusy, failure, shownFields };
}
