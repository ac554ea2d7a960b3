import {
  field,
  nextTerm,
  previousTerm,
  schoolFields,
  type SchoolSettings,
  schoolZones,
  shape,
  termOf,
  zoneLabel,
} from '@pesantren/contract';
import { useState } from 'react';
import { ChoiceField, SelectField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { phoneText, termText } from '../../utils/recordText';
import { changedValues } from './editing';

const { sessions, subjects, ...detailFields } = schoolFields;
const details = shape.object({ ...detailFields, currentTerm: shape.orBlank(field.term) });

/** A school may run a term behind the calendar or ahead of it. */
function termChoices(school: SchoolSettings) {
  const now = termOf(schoolToday(), school);
  const terms = new Set([previousTerm(now), now, nextTerm(now), school.currentTerm ?? now]);
  return [
    { value: '', label: t('school.settings.byCalendar') },
    ...[...terms].sort().map((value) => ({ value, label: termText(value) })),
  ];
}

export function SchoolDetailsScreen() {
  const { school } = useMe();
  const { name, address, timeZone, officePhone = '', clinicPhone, currentTerm, passMark } = school;
  const [initial] = useState({
    name,
    address,
    timeZone,
    officePhone,
    clinicPhone,
    currentTerm: currentTerm ?? '',
    passMark,
  });
  const form = useEntryForm({
    schema: details,
    initial: {
      ...initial,
      officePhone: phoneText(initial.officePhone),
      clinicPhone: phoneText(initial.clinicPhone),
    },
    send(values) {
      const changes = changedValues(initial, values);
      return api.updateSchool({
        ...changes,
        currentTerm: changes.currentTerm === '' ? null : changes.currentTerm,
      });
    },
  });
  return (
    <FormScreen title={t('school.settings.details')} form={form}>
      <TextField form={form} name="name" label={t('school.settings.name')} autoCapitalize="words" />
      <TextField form={form} name="address" label={t('school.settings.address')} multiline />
      <TextField
        form={form}
        name="officePhone"
        label={t('school.settings.officePhone')}
        hint={t('school.settings.officePhoneHint')}
        inputMode="tel"
      />
      <ChoiceField
        form={form}
        name="timeZone"
        label={t('school.settings.zone')}
        choices={schoolZones.map((value) => ({ value, label: zoneLabel(value) }))}
      />
      <TextField
        form={form}
        name="clinicPhone"
        label={t('school.settings.clinicPhone')}
        hint={t('school.settings.clinicPhoneHint')}
        inputMode="tel"
      />
      <SelectField
        form={form}
        name="currentTerm"
        label={t('school.settings.term')}
        hint={t('school.settings.termHint')}
        choices={termChoices(school)}
      />
      <NumberField
        form={form}
        name="passMark"
        label={t('school.settings.passMark')}
        hint={t('school.settings.passMarkHint')}
      />
    </FormScreen>
  );
}
