import {
  type CallOptions,
  type EndpointName,
  type Endpoints,
  endpoints,
  formatRupiah,
  type InputOf,
  moneyHeaders,
  type OutputOf,
  type Schema,
} from '@pesantren/contract';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Stack } from '../../components/Layout';
import { PinPad } from '../../components/PinPad';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { type EntryForm, useEntryForm } from '../../hooks/useEntryForm';
import { useDiscardQuestion } from '../../hooks/useLeaveGuard';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { isOutcomeUnknown } from '../../services/callError';
import { useIsOnline } from '../../stores/connection';
import { showToast } from '../../stores/overlays';

type MoneyCallName = {
  [Name in EndpointName]: Endpoints[Name] extends { money: true } ? Name : never;
}[EndpointName];

type Values<Name extends MoneyCallName> = InputOf<Name> & FieldValues;

interface Props<Name extends MoneyCallName> extends Omit<ButtonProps, 'onPress'> {
  name: Name;
  initial: NoInfer<Partial<InputOf<Name>>>;
  /** What is about to happen, shown at each step. Like `initial`, it is read once, as the sheet opens. */
  summary: string;
  /** Asked for before the PIN. */
  fields?: (form: EntryForm<Values<Name>>) => ReactNode;
  /** By default, a toast. */
  onDone?: (result: OutputOf<Name>) => void;
}

/** What the fields hold, since they are out of sight while the PIN is entered. */
function TypedValues({ names, values }: { names: string[]; values: Record<string, unknown> }) {
  if (!names.length) return null;
  return (
    <Stack gap="none">
      {names.map((name) => {
        const value = values[name];
        return typeof value === 'number' ? (
          <Text key={name} variant="title" isCentred>
            {formatRupiah(value)}
          </Text>
        ) : (
          <Text key={name} isCentred numberOfLines={2}>
            {String(value)}
          </Text>
        );
      })}
    </Stack>
  );
}

function MoneySheet<Name extends MoneyCallName>({
  name,
  label,
  initial,
  summary: liveSummary,
  fields,
  onClose,
  onDone = () => showToast(t('common.saved')),
}: Props<Name> & { onClose: () => void }) {
  // The screen behind may refresh, but the order that is shown must stay the one that is sent.
  const [summary] = useState(liveSummary);
  const [isAtPin, setAtPin] = useState(!fields);
  const [isInDoubt, setInDoubt] = useState(false);
  const pinToken = useRef('');
  const isWanted = useRef(false);
  const askToDiscard = useDiscardQuestion();
  useEffect(() => () => void (isWanted.current = false), []);
  const call = api[name] as (input: InputOf<Name>, options: CallOptions) => Promise<OutputOf<Name>>;
  const amountField = 'amount' as FieldPath<NoInfer<Values<Name>>>;
  const form = useEntryForm({
    schema: endpoints[name].input as Schema<Values<Name>>,
    initial: initial as DefaultValues<Values<Name>>,
    fieldOfError: { exceeds_balance: amountField, exceeds_daily_limit: amountField },
    async send(values) {
      try {
        const result = await call(values, { headers: { [moneyHeaders.pinToken]: pinToken.current } });
        onClose();
        onDone(result);
      } catch (error) {
        setInDoubt(isOutcomeUnknown(error));
        if (fields && !isOutcomeUnknown(error)) setAtPin(false);
        throw error;
      }
    },
  });
  const { isDirty } = form.formState;

  async function sendWith(pin: string) {
    isWanted.current = true;
    pinToken.current = (await api.checkPin({ pin })).pinToken;
    // Closing the sheet meanwhile calls the order off.
    if (isWanted.current) await form.submit();
  }

  async function close() {
    if (form.isBusy) return;
    isWanted.current = false;
    if (!(isDirty || isInDoubt) || (await askToDiscard())) onClose();
  }

  return (
    <Sheet title={label} onClose={close}>
      <Text color="inkOnTint">{summary}</Text>
      {form.failure ? <Callout tone="bad" text={isInDoubt ? t('money.unanswered') : form.failure} /> : null}
      {/* The fields stay mounted, so that a refusal can be shown beside its own. */}
      <Stack gap="l" style={isAtPin && styles.hidden}>
        {fields?.(form)}
        <Button
          label={t('common.next')}
          onPress={form.handleSubmit(() => {
            Keyboard.dismiss();
            setAtPin(true);
          })}
        />
      </Stack>
      {isAtPin && (
        <>
          <TypedValues names={[...form.shownFields.keys()]} values={form.getValues()} />
          <Text variant="subtitle" isCentred>
            {t('auth.pinTitle')}
          </Text>
          <PinPad onEntered={sendWith} />
        </>
      )}
    </Sheet>
  );
}

/** Every money call starts here: its fields, then the PIN. It is disabled offline. */
export function MoneyButton<Name extends MoneyCallName>(props: Props<Name>) {
  const isOnline = useIsOnline();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...props} disabled={props.disabled || !isOnline} onPress={() => setOpen(true)} />
      {isOpen && <MoneySheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
