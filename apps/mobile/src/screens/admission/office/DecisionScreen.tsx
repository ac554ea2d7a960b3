import { endpoints, type SelectionDecision } from '@pesantren/contract';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';

interface Props {
  id: string;
  applicantName: string;
  status: SelectionDecision;
}

export function DecisionScreen({ id, applicantName, status }: Props) {
  const form = useEntryForm({
    schema: endpoints.decideApplication.input,
    initial: { id, status, note: '' },
    send: api.decideApplication,
  });
  const label = t(`selection.decide.${status}`);
  return (
    <FormScreen
      form={form}
      title={label}
      subtitle={applicantName}
      submitLabel={label}
      doneText={t('selection.familyTold')}
    >
      <TextField
        form={form}
        name="note"
        label={t('selection.note')}
        hint={t(`selection.noteHint.${status}`)}
        multiline
      />
    </FormScreen>
  );
}
