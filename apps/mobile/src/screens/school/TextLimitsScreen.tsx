import { parseRupiah, textSettings, textSettingsOf } from '@pesantren/contract';
import { useState } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { changedValues } from './editing';

const limitNames = ['urgentTextsPerDay', 'invitationsPerDay', 'invitationsPerMinute'] as const;

export function TextLimitsScreen() {
  const [initial] = useState(textSettingsOf(useMe().school));
  const form = useEntryForm({
    schema: textSettings,
    initial,
    send: (values) => api.updateSchool(changedValues(initial, values)),
  });
  return (
    <FormScreen title={t('texts.limits')} form={form}>
      {limitNames.map((name) => (
        <NumberField
          key={name}
          form={form}
          name={name}
          label={t(`texts.settings.${name}`)}
          hint={t(`texts.limitHint.${name}`)}
          inputMode="numeric"
          // Whole numbers, where 3.000 is three thousand and not three.
          parse={parseRupiah}
        />
      ))}
    </FormScreen>
  );
}
