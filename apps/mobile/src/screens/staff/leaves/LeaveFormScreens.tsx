import { endpoints, type Holiday, type InputOf, instantAt, type Leave, shiftDate } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type PropsWithChildren, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { Callout } from '../../../components/Callout';
import { InstantField } from '../../../components/form/DateFields';
import { FormScreen, SubmitButton } from '../../../components/form/FormScreen';
import { Labelled } from '../../../components/form/Labelled';
import { TextField } from '../../../components/form/TextFields';
import { Chips } from '../../../components/inputs/Chips';
import { Stack } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { type EntryForm, useEntryForm } from '../../../hooks/useEntryForm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday, schoolZone } from '../../../services/clock';
import { LeaveGroupsField } from './LeaveGroupsField';
import { LeaveReview } from './LeaveReview';

type Terms = Pick<Leave, 'reason' | 'from' | 'to'>;
type Review = Pick<ComponentProps<typeof LeaveReview>, 'terms' | 'preview' | 'apply'>;

const HOLIDAYS_OFFERED = 4;

const periodOf = ({ first, last }: Pick<Holiday, 'first' | 'last'>) => ({
  from: instantAt(first, '08:00', schoolZone()),
  to: instantAt(last, '17:00', schoolZone()),
});

function TermFields<Values extends Terms>({ form }: { form: EntryForm<Values> }) {
  const name = (field: keyof Terms) => field as FieldPath<Values>;
  return (
    <>
      <TextField
        form={form}
        name={name('reason')}
        label={t('profile.permits.reason')}
        hint={t('staff.shownToFamily')}
      />
      <InstantField form={form} name={name('from')} label={t('profile.permits.from')} />
      <InstantField form={form} name={name('to')} label={t('profile.permits.to')} />
    </>
  );
}

interface ReviewedProps<Values extends Terms> extends PropsWithChildren {
  form: EntryForm<Values>;
  title: string;
  label: string;
  review?: Review;
  onClose: () => void;
}

/** Sending this form only opens the review, so what was typed stays guarded until that is confirmed. */
function ReviewedForm<Values extends Terms>({
  form,
  title,
  label,
  review,
  onClose,
  children,
}: ReviewedProps<Values>) {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  function leave() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('permits.leave.review')} />}>
      <Stack gap="l">{children}</Stack>
      {review && <LeaveReview {...review} label={label} onClose={onClose} onDone={leave} />}
    </Screen>
  );
}

function HolidayChips({ form }: { form: EntryForm<InputOf<'grantLeave'>> }) {
  const today = schoolToday();
  const coming = useMe()
    .school.holidays.filter(({ first }) => first >= today)
    .sort((a, b) => a.first.localeCompare(b.first))
    .slice(0, HOLIDAYS_OFFERED);
  const [chosen, setChosen] = useState<string>();
  function fillIn(id: string) {
    const holiday = coming.find((candidate) => candidate.id === id);
    if (!holiday) return;
    setChosen(id);
    form.reset(
      { ...form.getValues(), reason: holiday.name, ...periodOf(holiday) },
      { keepDefaultValues: true },
    );
  }
  if (!coming.length) return null;
  const label = t('permits.leave.holidays');
  return (
    <Labelled label={label}>
      <Chips
        label={label}
        choices={coming.map(({ id, name }) => ({ value: id, label: name }))}
        value={chosen}
        onPress={fillIn}
      />
    </Labelled>
  );
}

export function LeaveFormScreen() {
  const [review, setReview] = useState<Review>();
  const today = schoolToday();
  const form = useEntryForm({
    schema: endpoints.grantLeave.input,
    initial: { reason: '', ...periodOf({ first: shiftDate(today, 1), last: shiftDate(today, 2) }) },
    send: async (terms) =>
      setReview({ terms, preview: await api.previewLeave(terms), apply: () => api.grantLeave(terms) }),
    fieldOfError: { nobody_in_group: 'groups' },
  });
  return (
    <ReviewedForm
      form={form}
      title={t('permits.leave.add')}
      label={t('permits.leave.grant')}
      review={review}
      onClose={() => setReview(undefined)}
    >
      <HolidayChips form={form} />
      <TermFields form={form} />
      <LeaveGroupsField form={form} />
    </ReviewedForm>
  );
}

export function LeaveCorrectionScreen({ id, reason, from, to }: Terms & { id: string }) {
  const [review, setReview] = useState<Review>();
  const form = useEntryForm({
    schema: endpoints.correctLeave.input,
    initial: { id, reason, from, to, note: '' },
    send: async ({ note, ...terms }) =>
      setReview({
        terms,
        preview: await api.previewLeave(terms),
        apply: () => api.correctLeave({ ...terms, note }),
      }),
  });
  return (
    <ReviewedForm
      form={form}
      title={t('permits.leave.correct')}
      label={t('common.save')}
      review={review}
      onClose={() => setReview(undefined)}
    >
      <TermFields form={form} />
      <TextField form={form} name="note" label={t('permits.note')} hint={t('staff.shownToFamily')} />
    </ReviewedForm>
  );
}

export function LeaveCancellationScreen({ id, reason }: Pick<Leave, 'id' | 'reason'>) {
  const form = useEntryForm({
    schema: endpoints.cancelLeave.input,
    initial: { id, note: '' },
    send: api.cancelLeave,
  });
  return (
    <FormScreen
      form={form}
      title={t('permits.leave.cancel')}
      subtitle={reason}
      submitLabel={t('staff.permit.confirmCancel')}
      doneText={t('records.permit.cancelled')}
    >
      <Callout tone="waiting" text={t('permits.leave.cancelEffect')} />
      <TextField
        form={form}
        name="note"
        label={t('permits.cancelNote')}
        hint={t('staff.shownToFamily')}
        multiline
      />
    </FormScreen>
  );
}
