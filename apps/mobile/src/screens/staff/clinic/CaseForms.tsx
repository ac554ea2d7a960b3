import { type ClinicVisit, endpoints, type FollowUp } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { DateField, InstantField } from '../../../components/form/DateFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useIllnessNow } from '../../../hooks/useIllnessNow';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { serverNow } from '../../../services/clock';
import { outcomeChoices } from '../../../utils/illnessText';
import { joinWithDots } from '../../../utils/recordText';
import { weekdayDateText } from '../../../utils/timeText';

const captionOf = ({ studentName, complaint }: ClinicVisit) => joinWithDots(studentName, complaint);

export function FollowUpScreen({ illness, followUp }: { illness: ClinicVisit; followUp?: FollowUp }) {
  const navigation = useNavigation();
  const { studentId } = illness;
  const earlier = illness.followUps.slice(
    0,
    followUp && illness.followUps.findIndex(({ id }) => id === followUp.id),
  );
  const before = useIllnessNow()({ ...illness, followUps: earlier });
  const form = useEntryForm({
    schema: endpoints.addFollowUp.input,
    initial: {
      studentId,
      visitId: illness.id,
      date: followUp?.date ?? serverNow(),
      note: followUp?.note ?? '',
      outcome: followUp?.outcome ?? undefined,
      until: followUp?.until ?? undefined,
    },
    send({ visitId, ...typed }) {
      const values = {
        ...typed,
        until: (typed.outcome ?? before.outcome) === 'back' ? undefined : typed.until,
      };
      return followUp
        ? api.correctFollowUp({ ...values, id: followUp.id })
        : api.addFollowUp({ ...values, visitId });
    },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' }) || before.outcome;
  return (
    <FormScreen
      form={form}
      title={t(followUp ? 'staff.correction' : 'illness.clinic.followUp')}
      subtitle={captionOf(illness)}
    >
      <TextField
        form={form}
        name="note"
        label={t('illness.clinic.followUpNote')}
        hint={t('staff.shownToFamily')}
        multiline
      />
      <ChoiceField
        form={form}
        name="outcome"
        label={t('illness.clinic.outcome')}
        choices={[{ value: '', label: t('illness.clinic.unchanged') }, ...outcomeChoices()]}
      />
      {outcome !== 'back' && (
        <DateField
          form={form}
          name="until"
          label={t('illness.clinic.until')}
          hint={
            before.outcome === 'back'
              ? t('illness.clinic.untilHint')
              : t('illness.clinic.keepUntilHint', { day: weekdayDateText(before.lastDay) })
          }
        />
      )}
      <InstantField form={form} name="date" label={t('staff.time')} />
      {followUp && (
        <DestructiveButton
          label={t('illness.clinic.removeFollowUp')}
          effect={t('staff.removeEffect')}
          confirmLabel={t('staff.confirmRemoval')}
          act={async () => {
            form.reset();
            await api.removeFollowUp({ studentId, id: followUp.id });
            navigation.goBack();
          }}
        />
      )}
    </FormScreen>
  );
}

export function RecoveryScreen({ illness }: { illness: ClinicVisit }) {
  const form = useEntryForm({
    schema: endpoints.recordRecovery.input,
    initial: { studentId: illness.studentId, visitId: illness.id, recoveredAt: serverNow() },
    send: (values) => api.recordRecovery(values),
  });
  return (
    <FormScreen form={form} title={t('illness.clinic.recover')} subtitle={captionOf(illness)}>
      <InstantField
        form={form}
        name="recoveredAt"
        label={t('staff.time')}
        hint={t('illness.clinic.recoverHint')}
      />
    </FormScreen>
  );
}
