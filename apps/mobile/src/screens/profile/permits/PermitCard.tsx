import {
  canMovePermit,
  isEnrolled,
  isLapsed,
  isOverdue,
  type Permit,
  type Profile,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { PermitPill } from '../../../components/RecordPills';
import { Text } from '../../../components/Text';
import { Tracker } from '../../../components/Tracker';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { periodText } from '../../../utils/permitText';
import { deadlineText } from '../../../utils/whereaboutsText';
import { permitSteps } from './steps';

export function PermitCard({ permit, profile }: { permit: Permit; profile: Profile }) {
  const navigation = useNavigation();
  const now = useNow();
  // Nobody waits for a student who has left the school meanwhile, or who leaves it before lessons start again.
  const isLeaver = profile.spells.some(({ kind, to, due }) => kind === 'permit' && !to && !due);
  const isAwaited = permit.status === 'out' && isEnrolled(profile.student) && !isLeaver;
  const isMissed = isAwaited && isOverdue(permit, now);
  const { studentId, id, reason } = permit;

  return (
    <Card>
      <Inline wraps gap="s">
        <Text variant="subtitle" style={styles.reason}>
          {reason}
        </Text>
        <PermitPill permit={permit.status === 'out' && !isAwaited ? { status: permit.status } : permit} />
      </Inline>
      {isAwaited ? (
        <Callout tone={isMissed ? 'bad' : 'info'} icon={ClockIcon} text={deadlineText(permit, now)} />
      ) : (
        <Text variant="caption">{periodText(permit)}</Text>
      )}
      <Tracker steps={permitSteps(permit, now, isMissed)} />
      {profile.canRequestPermit && canMovePermit(permit.status, 'cancel') && !isLapsed(permit, now) && (
        <Button
          kind="danger"
          isSmall
          label={t('profile.permits.cancel')}
          onPress={() =>
            navigation.navigate('PermitCancellation', {
              studentId,
              id,
              reason,
              studentName: profile.student.name,
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ reason: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
