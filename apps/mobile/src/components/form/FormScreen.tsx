import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales/translate';
import { showToast } from '../../stores/overlays';
import { Button, type ButtonProps } from '../Button';
import { Callout } from '../Callout';
import { Stack } from '../Layout';
import { Screen, type ScreenProps } from '../Screen';

interface SubmitProps<Values extends FieldValues> extends Partial<ButtonProps> {
  form: EntryForm<Values>;
}

/** The button that sends a form, under whatever went wrong that no field shows. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label = t('common.save'),
  ...button
}: SubmitProps<Values>) {
  return (
    <>
      {form.failure ? <Callout tone="bad" text={form.failure} /> : null}
      <Button label={label} isBusy={form.isBusy} onPress={form.submit} {...button} />
    </>
  );
}

interface Props<Values extends FieldValues> extends ScreenProps {
  form: EntryForm<Values>;
  submitLabel?: string;
  doneText?: string;
  /** Something beside the fields would be lost by leaving, such as a photo. */
  hasOtherChanges?: boolean;
  /** What follows a successful send. By default a toast of `doneText`, and going back. */
  onDone?: () => void;
}

/** A screen of fields. It asks before typed text is thrown away. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  doneText = t('common.saved'),
  hasOtherChanges = false,
  onDone,
  footer,
  children,
  ...screen
}: Props<Values>) {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard((form.formState.isDirty || hasOtherChanges) && !form.isBusy);

  async function submit() {
    if (!(await form.submit())) return;
    allowLeaving();
    if (onDone) return onDone();
    showToast(doneText);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      {...screen}
      footer={
        <>
          <SubmitButton form={form} label={submitLabel} onPress={submit} />
          {footer}
        </>
      }
    >
      <Stack gap="l">{children}</Stack>
    </Screen>
  );
}
