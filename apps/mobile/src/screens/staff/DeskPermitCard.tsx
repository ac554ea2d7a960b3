import { canMovePermit, type DeskPermit, type PermitStage } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Grid, Inline, Stack } from '../../components/Layout';
import { PermitPill } from '../../components/RecordPills';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { dotted } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { StepButton } from '../../components/StepButton';

interface Props {
  permit: DeskPermit;
  stage: PermitStage;
  /** False for the gate. */
  decides: boolean;
}

export function DeskPermitCard({ permit, stage, decides }: Props) {
  const navigation = useNavigation();
  const { studentId, id, studentName, leftAt, returnedAt } = permit;

  const moving = (move: typeof api.approvePermit) => async () => {
    const { status } = await move({ studentId, id });
    return dotted(studentName, t(`records.permit.${status}`));
  };

  async function cancel() {
    const question = {
      title: t('staff.permit.cancelQuestion', { name: studentName }),
      confirmLabel: t('staff.permit.confirmCancel'),
      isDestructive: true,
    };
    return (await askToConfirm(question)) ? moving(api.cancelPermit)() : undefined;
  }

  return (
    <View role="group" aria-label={studentName}>
      <Card>
        <Inline gap="s">
          <Stack fills gap="none">
            <Text variant="subtitle">{studentName}</Text>
            <Text variant="caption">
              {dotted(permit.studentClass, `${t('staff.permit.collectedBy')}: ${permit.collectedBy}`)}
            </Text>
          </Stack>
          {decides && stage !== 'closed' ? (
            <IconButton
              icon={PencilIcon}
              label={t('staff.permit.correct')}
              onPress={() => navigation.navigate('DeskPermitForm', permit)}
            />
          ) : stage === 'closed' && canMovePermit(permit.status, 'cancel') ? (
            <Pill tone="neutral" label={t('staff.permit.lapsed')} />
          ) : (
            <PermitPill permit={permit} />
          )}
        </Inline>
        {permit.reason ? <Text>{permit.reason}</Text> : null}
        <Grid>
          <Fact
            label={t(leftAt ? 'staff.permit.leftAt' : 'staff.permit.from')}
            value={momentText(leftAt ?? permit.from)}
          />
          <Fact label={t('staff.permit.to')} value={momentText(permit.to)} />
        </Grid>
        {returnedAt && <Fact label={t('staff.permit.returnedAt')} value={momentText(returnedAt)} />}
        {permit.decisionNote ? (
          <Fact label={t('staff.permit.rejection')} value={permit.decisionNote} />
        ) : null}
        {stage === 'waiting' && (
          <Grid>
            <Button
              kind="danger"
              isSmall
              label={t('staff.permit.reject')}
              onPress={() => navigation.navigate('PermitRejection', permit)}
            />
            <StepButton label={t('staff.permit.approve')} take={moving(api.approvePermit)} />
          </Grid>
        )}
        {stage === 'approved' && (
          <Grid>
            {decides && <StepButton kind="danger" label={t('staff.permit.cancel')} take={cancel} />}
            <StepButton label={t('staff.permit.checkOut')} take={moving(api.checkOut)} />
          </Grid>
        )}
        {permit.status === 'out' && (
          <StepButton label={t('staff.permit.checkIn')} take={moving(api.checkIn)} />
        )}
      </Card>
    </View>
  );
}
