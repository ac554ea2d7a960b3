import { conductGrades, type InputOf } from '@pesantren/contract';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { Labelled } from '../../components/form/Labelled';
import { TextField } from '../../components/form/TextFields';
import { Chips } from '../../components/inputs/Chips';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';

interface Props {
  form: EntryForm<InputOf<'saveHomeroomNote'>>;
}

export function ConductField({ form }: Props) {
  const grades = conductGrades.map((value) => ({ value, label: t(`cards.conduct.${value}`) }));
  return (
    <ChoiceField
      form={form}
      name="conduct"
      label={t('cards.part.conduct')}
      choices={[...grades, { value: '', label: t('cards.noConduct') }]}
    />
  );
}

/** Most subjects need none, so each field appears when it is asked for. */
export function DescriptionFields({ form }: Props) {
  const { curriculum } = useMe().school;
  const descriptions = useWatch({ control: form.control, name: 'descriptions' }) ?? {};
  const others = curriculum.filter(({ id, isRetired }) => !isRetired && !(id in descriptions));
  return (
    <>
      {curriculum
        .filter(({ id }) => id in descriptions)
        .map(({ id, name }) => (
          <TextField
            key={id}
            form={form}
            name={`descriptions.${id}`}
            label={t('cards.descriptionOf', { subject: name })}
            multiline
          />
        ))}
      {others.length > 0 && (
        <Labelled label={t('cards.describe')} hint={t('cards.describeHint')}>
          <Chips
            label={t('cards.describe')}
            choices={others.map(({ id, name }) => ({ value: id, label: name }))}
            value=""
            onPress={(id) => form.setValue('descriptions', { ...descriptions, [id]: '' })}
          />
        </Labelled>
      )}
    </>
  );
}
