import { devotionFields, type DevotionKind, type SchoolDevotion, shape } from '@pesantren/contract';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';

const schema = shape.object(devotionFields);

export function DevotionFormScreen({ kind, devotion }: { kind: DevotionKind; devotion?: SchoolDevotion }) {
  const { title = '', arabic = '', meaning = '', source = '' } = devotion ?? {};
  const form = useEntryForm({
    schema,
    initial: { title, arabic, meaning, source },
    send: (fields) =>
      devotion ? api.correctDevotion({ id: devotion.id, ...fields }) : api.addDevotion({ kind, ...fields }),
  });
  return (
    <FormScreen
      form={form}
      title={t(devotion ? 'common.edit' : 'common.add')}
      subtitle={t(`islamic.devotions.${kind}`)}
    >
      <TextField form={form} name="title" label={t('islamic.titleField')} />
      <TextField
        form={form}
        name="arabic"
        label={t('islamic.devotions.arabic')}
        multiline
        autoCorrect={false}
      />
      <TextField form={form} name="meaning" label={t('islamic.devotions.meaning')} multiline />
      <TextField
        form={form}
        name="source"
        label={t('islamic.devotions.source')}
        hint={t('islamic.devotions.sourceHint')}
      />
    </FormScreen>
  );
}
