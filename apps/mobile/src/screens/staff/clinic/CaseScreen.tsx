import type { ClinicVisit } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { Button } from '../../../components/Button';
import { CallFamily } from '../../../components/CallFamily';
import { Callout } from '../../../components/Callout';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { IllnessCard } from '../../../components/health/IllnessCard';
import { IconButton } from '../../../components/IconButton';
import { LoadedScreen } from '../../../components/Screen';
import { useIllnessNow } from '../../../hooks/useIllnessNow';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { useMayCorrect } from '../useMayCorrect';
import { PatientNotes } from './PatientFacts';

function CaseSteps({ illness }: { illness: ClinicVisit }) {
  const navigation = useNavigation();
  const { isOpen } = useIllnessNow()(illness);
  if (illness.recoveredAt)
    return (
      <DestructiveButton
        label={t('illness.clinic.undoRecovery')}
        effect={t('illness.clinic.undoEffect')}
        confirmLabel={t('illness.clinic.reopen')}
        act={() => api.undoRecovery({ studentId: illness.studentId, visitId: illness.id })}
      />
    );
  return (
    <>
      <Button
        kind={isOpen ? 'outline' : 'primary'}
        label={t('illness.clinic.followUp')}
        onPress={() => navigation.navigate('FollowUpForm', { illness })}
      />
      {isOpen && (
        <Button
          label={t('illness.clinic.recover')}
          onPress={() => navigation.navigate('RecoveryForm', { illness })}
        />
      )}
    </>
  );
}

/** One illness, which anyone of the clinic can follow up and close. */
export function CaseScreen({ studentId, id }: { studentId: string; id: string }) {
  const navigation = useNavigation();
  const resource = useResource('getIllness', { studentId, id });
  const stateOf = useIllnessNow();
  const mayCorrect = useMayCorrect();
  return (
    <LoadedScreen
      title={resource.data?.studentName ?? t('illness.entry.visit')}
      subtitle={resource.data?.studentClass}
      resource={resource}
      footer={resource.data && <CaseSteps illness={resource.data} />}
    >
      {(illness) => (
        <>
          {stateOf(illness).isDue && (
            <Callout
              tone="waiting"
              title={t('illness.clinic.question')}
              text={t('illness.clinic.questionText')}
            />
          )}
          <IllnessCard
            illness={illness}
            actionFor={(followUp) =>
              mayCorrect(followUp.staffId) && (
                <IconButton
                  icon={PencilIcon}
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('FollowUpForm', { illness, followUp })}
                />
              )
            }
          />
          <CallFamily studentId={studentId} studentName={illness.studentName} />
          <PatientNotes studentId={studentId} />
        </>
      )}
    </LoadedScreen>
  );
}
