import { canMovePermit, isEnrolled, isOverdue, type Permit, type Profile } from '@pesantren/contract';
import ClockIcon from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { PermitPill } from '../../../components/RecordPills';
import { Text } from '../../../components/Text';
import { Tracker } from '../../../components/Tracker';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { askToConfirm } from '../../../stores/overlays';
import { inlineMomentText, momentText } from '../../../utils/timeText';
import { deadlineText } from '../../../utils/whereaboutsText';
import { permitSteps } from './steps';

export function PermitCard({ permit, profile }: { permit: Permit; profile: Profile }) {
  const now = useNow();
  // Nobody waits for a student who has left the school meanwhile.
  const isAwaited = permit.status === 'out' && isEnrolled(profile.student);
  const isMissed = isAwaited && isOverdue(permit, now);
  const cancel = useAction(async () => {
    const question = {
      title: t('profile.permits.cancelQuestion'),
      text: permit.reason,
      confirmLabel: t('profile.permits.cancel'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await api.cancelPermit({ studentId: permit.studentId, id: permit.id });
  });

  return (
    <Card>
      <Inline wraps gap="s">
        <Text variant="subtitle" style={styles.reason}>
          {permit.reason}
        </Text>
        <PermitPill permit={isAwaited ? permit : { status: permit.status }} />
      </Inline>
      {isAwaited ? (
        <Callout tone={isMissed ? 'bad' : 'info'} icon={ClockIcon} text={deadlineText(permit, now)} />
      ) : (
        <Text variant="caption">
          {t('profile.permits.period', { from: momentText(permit.from), to: inlineMomentText(permit.to) })}
        </Text>
      )}
      <Tracker steps={permitSteps(permit, isMissed)} />
      {profile.canRequestPermit && canMovePermit(permit.status, 'cancel') && (
        <Button
          kind="danger"
          isSmall
          label={t('profile.permits.cancel')}
          isBusy={cancel.isBusy}
          onPress={cancel.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ reason: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
