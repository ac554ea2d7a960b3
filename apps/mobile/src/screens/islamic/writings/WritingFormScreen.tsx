import { field, limits, shape, type Writing, writingFields, type WritingKind } from '@pesantren/contract';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { Labelled } from '../../../components/form/Labelled';
import { TextField } from '../../../components/form/TextFields';
import { useField } from '../../../components/form/useField';
import { Opener } from '../../../components/inputs/Opener';
import { useAction } from '../../../hooks/useAction';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { CallError } from '../../../services/callError';
import { chooseFile } from '../../../services/chooseFile';

const formats = ['text', 'pdf'] as const;

const schema = shape.object({
  ...writingFields,
  format: shape.oneOf(formats),
  body: shape.optional(shape.text(limits.articleLength)),
  fileName: shape.optional(field.freeText),
});

const missing = (name: string) =>
  new CallError('invalid_input', 422, { fields: { [name]: { code: 'required' } } });

export function WritingFormScreen({ kind, writing }: { kind: WritingKind; writing?: Writing }) {
  const [pdf, setPdf] = useState<Uint8Array>();
  const form = useEntryForm({
    schema,
    initial: {
      title: writing?.title ?? '',
      source: writing?.source ?? '',
      format: writing?.pdfBytes ? 'pdf' : 'text',
      body: writing?.body ?? '',
      fileName: '',
    },
    fieldOfError: { empty_file: 'fileName', not_a_pdf: 'fileName', pdf_needs_password: 'fileName' },
    async send({ title, source, format, body }) {
      if (format === 'text' && !body) throw missing('body');
      if (writing) return api.correctWriting({ id: writing.id, title, source, body });
      if (format === 'text' && body) return api.publishWriting({ kind, title, source, body });
      if (!pdf) throw missing('fileName');
      return api.uploadWriting({ kind, title, source }, { file: pdf });
    },
  });
  const fileName = useField(
    { form, name: 'fileName', label: t('islamic.writings.file'), hint: t('islamic.writings.fileHint') },
    '',
  );
  const choosing = useAction(async () => {
    const file = await chooseFile(limits.pdfBytes, ['application/pdf']);
    if (!file) return;
    setPdf(file.bytes);
    fileName.onChange(file.name);
  });

  return (
    <FormScreen
      form={form}
      title={writing ? t('common.edit') : t(`islamic.${kind}.add`)}
      submitLabel={writing ? undefined : t('islamic.writings.publish')}
    >
      <TextField form={form} name="title" label={t('islamic.titleField')} />
      <TextField form={form} name="source" label={t(`islamic.${kind}.source`)} />
      {!writing && (
        <ChoiceField
          form={form}
          name="format"
          label={t('islamic.writings.format')}
          choices={formats.map((value) => ({ value, label: t(`islamic.writings.${value}`) }))}
        />
      )}
      {form.watch('format') === 'text' ? (
        <TextField form={form} name="body" label={t('islamic.writings.body')} multiline style={styles.body} />
      ) : (
        !writing && (
          <Labelled {...fileName.frame}>
            <Opener
              label={fileName.frame.label}
              text={fileName.value}
              icon={FileUpIcon}
              onPress={choosing.run}
            />
          </Labelled>
        )
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
