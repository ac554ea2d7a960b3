import { type Applicant, endpoints, genders, relations } from '@pesantren/contract';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { stepBar } from './stepBar';

interface Props {
  saved?: Applicant;
  save: (child: Applicant) => Promise<unknown>;
  onSaved: () => void;
}

export function ChildStep({ saved, save, onSaved }: Props) {
  const { applicantName, birthDate, gender, relation, priorSchool, address } = saved ?? {};
  const form = useEntryForm({
    schema: endpoints.startApplication.input,
    initial: { applicantName, birthDate, gender, relation, priorSchool, address },
    send: save,
  });
  const field = (name: keyof Applicant) => ({ form, name, label: t(`admission.field.${name}`) });

  return (
    <FormScreen
      {...stepBar('child')}
      form={form}
      submitLabel={t('admission.saveAndContinue')}
      onDone={onSaved}
    >
      <TextField {...field('applicantName')} hint={t('admission.nameHint')} autoCapitalize="words" />
      <DateField {...field('birthDate')} />
      <ChoiceField
        {...field('gender')}
        choices={genders.map((value) => ({ value, label: t(`admission.genders.${value}`) }))}
      />
      <ChoiceField
        {...field('relation')}
        choices={relations.map((value) => ({ value, label: t(`records.relation.${value}`) }))}
      />
      <TextField {...field('priorSchool')} autoCapitalize="words" />
      <TextField {...field('address')} multiline />
    </FormScreen>
  );
}
