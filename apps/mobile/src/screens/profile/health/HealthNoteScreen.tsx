import { endpoints, type HealthNote, healthNoteKinds } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';

export function HealthNoteScreen({ studentId, note }: { studentId: string; note?: HealthNote }) {
  const navigation = useNavigation();
  const form = useEntryForm({
    schema: endpoints.addHealthNote.input,
    initial: { studentId, kind: note?.kind ?? 'allergy', text: note?.text ?? '' },
    send: (values) => (note ? api.changeHealthNote({ ...values, id: note.id }) : api.addHealthNote(values)),
  });
  return (
    <FormScreen form={form} title={t(note ? 'illness.notes.change' : 'illness.notes.add')}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('illness.notes.kindLabel')}
        choices={healthNoteKinds.map((value) => ({ value, label: t(`illness.notes.kind.${value}`) }))}
      />
      <TextField
        form={form}
        name="text"
        label={t('illness.notes.text')}
        hint={t('illness.notes.readers')}
        multiline
      />
      {note && (
        <DestructiveButton
          label={t('illness.notes.remove')}
          confirmLabel={t('common.remove')}
          act={async () => {
            form.reset();
            await api.removeHealthNote({ studentId, id: note.id });
            navigation.goBack();
          }}
        />
      )}
    </FormScreen>
  );
}
