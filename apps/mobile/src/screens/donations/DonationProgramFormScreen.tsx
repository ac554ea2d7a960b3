import { type DonationProgram, endpoints } from '@pesantren/contract';
import { CheckField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { RupiahField, TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';

export function DonationProgramFormScreen({ program }: { program?: DonationProgram }) {
  const { id, title, description, target, endsAt, active = true } = program ?? {};
  const form = useEntryForm({
    schema: endpoints.addDonationProgram.input,
    initial: { title, description, target, endsAt, active },
    send: (terms) => (id ? api.changeDonationProgram({ id, ...terms }) : api.addDonationProgram(terms)),
  });
  return (
    <FormScreen form={form} title={t(id ? 'donations.edit' : 'donations.add')}>
      <TextField form={form} name="title" label={t('donations.name')} />
      <TextField form={form} name="description" label={t('donations.about')} multiline />
      <RupiahField form={form} name="target" label={t('donations.target')} />
      <DateField form={form} name="endsAt" label={t('donations.endsAt')} />
      <CheckField form={form} name="active" label={t('donations.active')} hint={t('donations.activeHint')} />
    </FormScreen>
  );
}
