import { type AdmissionPeriod, endpoints, nextIntakeYear } from '@pesantren/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { DateField } from '../../../components/form/DateFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField, RupiahField, TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';

function RemovePeriodButton({ id }: { id: string }) {
  const navigation = useNavigation();
  async function remove() {
    await api.removeAdmissionPeriod({ id });
    navigation.dispatch(StackActions.popTo('AdmissionPeriods'));
  }
  return <DestructiveButton label={t('selection.removePeriod')} act={remove} />;
}

export function PeriodFormScreen({ period }: { period?: AdmissionPeriod }) {
  const { id, ...initial }: Partial<AdmissionPeriod> = period ?? {
    year: nextIntakeYear(schoolToday()),
    opensAt: schoolToday(),
  };
  const form = useEntryForm({
    schema: endpoints.addAdmissionPeriod.input,
    initial,
    send: (terms) => (id ? api.changeAdmissionPeriod({ id, ...terms }) : api.addAdmissionPeriod(terms)),
  });
  return (
    <FormScreen form={form} title={t(id ? 'selection.editPeriod' : 'selection.addPeriod')}>
      <NumberField
        form={form}
        name="year"
        label={t('selection.year')}
        hint={t('selection.yearHint')}
        inputMode="numeric"
        parse={Number}
      />
      <DateField form={form} name="opensAt" label={t('selection.opensAt')} />
      <DateField form={form} name="closesAt" label={t('selection.closesAt')} />
      <RupiahField
        form={form}
        name="fee"
        label={t('admission.fees.registration')}
        hint={t('selection.feeHint')}
      />
      <RupiahField
        form={form}
        name="reRegisterFee"
        label={t('admission.fees.re_registration')}
        hint={t('selection.feeHint')}
      />
      <TextField
        form={form}
        name="information"
        label={t('admission.information')}
        hint={t('selection.informationHint')}
        multiline
      />
      {id ? <RemovePeriodButton id={id} /> : null}
    </FormScreen>
  );
}
