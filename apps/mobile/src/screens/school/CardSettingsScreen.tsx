import { cardParts, cardSettings, type OutputOf, predicatesFrom } from '@pesantren/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/form/FormScreen';
import { Labelled } from '../../components/form/Labelled';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useField } from '../../components/form/useField';
import { Chips } from '../../components/inputs/Chips';
import { Checkbox } from '../../components/inputs/Toggles';
import { Stack } from '../../components/Layout';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type EntryForm, useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { scoreText } from '../../utils/recordText';
import { changedValues } from './editing';
import { SchoolLogo } from './SchoolLogo';

type Stored = OutputOf<'getCardSettings'>;
type Settings = Stored['settings'];
interface FieldProps {
  form: EntryForm<Settings>;
}

const toggled = <T,>(all: readonly T[], one: T) =>
  all.includes(one) ? all.filter((other) => other !== one) : [...all, one];

function PredicateFields({ form }: FieldProps) {
  const usual = predicatesFrom(useMe().school.passMark);
  const isOwn = Boolean(useWatch({ control: form.control, name: 'predicates' }));
  const label = t('cards.settings.predicates');
  const starts = { A: scoreText(usual.A), B: scoreText(usual.B), C: scoreText(usual.C) };
  return (
    <>
      <Labelled
        label={label}
        hint={isOwn ? t('cards.settings.ownHint') : t('cards.settings.byPassMarkHint', starts)}
      >
        <Chips
          label={label}
          choices={(['byPassMark', 'own'] as const).map((value) => ({
            value,
            label: t(`cards.settings.${value}`),
          }))}
          value={isOwn ? 'own' : 'byPassMark'}
          onPress={(chosen) => {
            if ((chosen === 'own') !== isOwn)
              form.setValue('predicates', isOwn ? null : usual, { shouldDirty: true });
          }}
        />
      </Labelled>
      {isOwn &&
        (['A', 'B', 'C'] as const).map((letter) => (
          <NumberField
            key={letter}
            form={form}
            name={`predicates.${letter}`}
            label={t('cards.settings.startOf', { letter })}
          />
        ))}
    </>
  );
}

function SessionField({ form }: FieldProps) {
  const { sessions } = useMe().school;
  const byClass = sessions.filter(({ kind }) => kind === 'class').map(({ key }) => key);
  const { value, onChange, frame } = useField(
    { form, name: 'sessions', label: t('cards.settings.sessions'), hint: t('cards.settings.sessionsHint') },
    byClass,
  );
  return (
    <Labelled {...frame}>
      <Chips
        label={frame.label}
        choices={sessions.map(({ key, name }) => ({ value: key, label: name }))}
        value={value}
        onPress={(key) => onChange(toggled(value, key))}
      />
    </Labelled>
  );
}

function PartField({ form }: FieldProps) {
  const { value, onChange, frame } = useField<Settings['leftOut'], Settings>(
    { form, name: 'leftOut', label: t('cards.settings.parts') },
    [],
  );
  return (
    <Labelled {...frame}>
      <Stack gap="none">
        {cardParts.map((part) => (
          <Checkbox
            key={part}
            label={t(`cards.part.${part}`)}
            value={!value.includes(part)}
            onChange={() => onChange(toggled(value, part))}
          />
        ))}
      </Stack>
    </Labelled>
  );
}

function SettingsForm({ settings, logo }: Stored) {
  const [initial] = useState(settings);
  const form = useEntryForm({
    schema: cardSettings,
    initial,
    send: (values) => api.updateCardSettings(changedValues(initial, values)),
  });
  return (
    <FormScreen title={t('cards.settings.title')} form={form}>
      <Text variant="caption">{t('cards.settings.effect')}</Text>
      <SchoolLogo logo={logo} />
      <TextField
        form={form}
        name="headName"
        label={t('cards.settings.headName')}
        hint={t('cards.settings.headNameHint')}
        autoCapitalize="words"
      />
      <TextField form={form} name="headTitle" label={t('cards.settings.headTitle')} />
      <TextField form={form} name="place" label={t('cards.settings.place')} autoCapitalize="words" />
      <PredicateFields form={form} />
      <SessionField form={form} />
      <PartField form={form} />
    </FormScreen>
  );
}

export function CardSettingsScreen() {
  const resource = useResource('getCardSettings', {});
  if (resource.data) return <SettingsForm {...resource.data} />;
  return (
    <LoadedScreen title={t('cards.settings.title')} resource={resource}>
      {() => null}
    </LoadedScreen>
  );
}
