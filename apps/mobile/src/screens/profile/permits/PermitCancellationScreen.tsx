import { endpoints, isPermitted } from '@pesantren/contract';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { joinWithDots } from '../../../utils/recordText';

interface Props {
  studentId: string;
  id: string;
  studentName: string;
  reason?: string;
}

export function PermitCancellationScreen({ studentId, id, studentName, reason }: Props) {
  const { roles, flags } = useMe();
  const isDesk = isPermitted('decidePermit', roles, flags);
  const form = useEntryForm({
    schema: endpoints.cancelPermit.input,
    initial: { studentId, id, note: '' },
    send: api.cancelPermit,
  });
  return (
    <FormScreen
      form={form}
      title={t('profile.permits.cancelQuestion')}
      subtitle={joinWithDots(studentName, reason)}
      submitLabel={t('profile.permits.cancel')}
      doneText={joinWithDots(studentName, t('records.permit.cancelled'))}
    >
      <TextField
        form={form}
        name="note"
        label={t('permits.cancelNote')}
        hint={t(isDesk ? 'staff.shownToFamily' : 'permits.cancelNoteHint')}
        multiline
      />
    </FormScreen>
  );
}
