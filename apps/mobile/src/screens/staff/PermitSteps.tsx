import type { DeskPermit, PermitStage, PermitStatus } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Grid } from '../../components/Layout';
import { StepButton } from '../../components/StepButton';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots } from '../../utils/recordText';
import { statusOf, type Trip } from './gate/trips';
import { passingOf, queuePassings, useGate } from './gate/useGate';

interface Props {
  permit: DeskPermit;
  stage: PermitStage;
  /** False for the gate. */
  decides: boolean;
}

/** The buttons that move a permit on. */
export function PermitSteps({ permit, stage, decides }: Props) {
  const navigation = useNavigation();
  const { studentId, id, studentName } = permit;
  const [movedTo, setMovedTo] = useState<PermitStatus>();

  const moving = (move: typeof api.approvePermit) => async () => {
    const { status } = await move({ studentId, id });
    setMovedTo(status);
    return joinWithDots(studentName, t(`records.permit.${status}`));
  };

  const { lists, now } = useGate();
  const isThis = ({ permitId }: Trip) => permitId === id;
  const passing = (direction: 'in' | 'out') => async () => {
    await queuePassings([passingOf({ studentId, permitId: id, name: studentName }, direction)]);
    return undefined;
  };

  // A button that stayed until the list is read again would invite a second tap, just as the next student's slides under it.
  if (movedTo) return <Callout icon={CircleCheckIcon} text={t(`records.permit.${movedTo}`)} />;
  const passed = lists?.passed.find(isThis);
  // The gate's list knows of this phone's taps before the server does.
  if (stage !== 'closed' && passed && (passed.in || permit.status === 'approved'))
    return <Callout icon={CircleCheckIcon} text={t(`records.permit.${statusOf(passed, now)}`)} />;
  if (permit.status === 'out') return <StepButton label={t('staff.permit.checkIn')} take={passing('in')} />;
  if (stage === 'waiting')
    return (
      <Grid>
        <Button
          kind="danger"
          isSmall
          label={t('staff.permit.reject')}
          onPress={() => navigation.navigate('PermitRejection', permit)}
        />
        <StepButton label={t('staff.permit.approve')} take={moving(api.approvePermit)} />
      </Grid>
    );
  return (
    stage === 'approved' && (
      <Grid>
        {decides && (
          <DestructiveButton
            label={t('staff.permit.cancel')}
            question={t('staff.permit.cancelQuestion', { name: studentName })}
            confirmLabel={t('staff.permit.confirmCancel')}
            act={moving(api.cancelPermit)}
            doneText={joinWithDots(studentName, t('records.permit.cancelled'))}
          />
        )}
        {lists?.out.some(isThis) && <StepButton label={t('staff.permit.checkOut')} take={passing('out')} />}
      </Grid>
    )
  );
}
