import { isUnused } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Badges';
import { CallFamily } from '../../components/CallFamily';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { PermitPill } from '../../components/RecordPills';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { t } from '../../locales/translate';
import { changeText } from '../../utils/permitText';
import { joinWithDots } from '../../utils/recordText';
import { durationText, momentText } from '../../utils/timeText';
import { PermitSteps } from './PermitSteps';

function Moment({ label, at }: { label: string; at: string }) {
  return (
    <Inline gap="s" style={styles.moment}>
      <Text variant="caption">{label}</Text>
      <Text style={styles.time}>{momentText(at)}</Text>
    </Inline>
  );
}

function Lateness({ deadline }: { deadline: string }) {
  const duration = durationText(Date.parse(useNow()) - Date.parse(deadline));
  return <Callout tone="bad" text={t('staff.permit.overdueBy', { duration })} />;
}

export function DeskPermitCard({ permit, stage, decides }: ComponentProps<typeof PermitSteps>) {
  const navigation = useNavigation();
  // A list cached under release 0.1.0 has no `changes`.
  const { studentName, leftAt, returnedAt, changes = [] } = permit;
  const lastChange = changes.at(-1);

  return (
    <View role="group" aria-label={studentName}>
      <Card>
        <Inline wraps gap="s">
          <Stack gap="none" style={styles.student}>
            <Text variant="subtitle">{studentName}</Text>
            <Text variant="caption">
              {joinWithDots(
                permit.studentNo,
                permit.studentClass,
                `${t('profile.permits.collectedBy')} ${permit.collectedBy}`,
              )}
            </Text>
          </Stack>
          {decides && stage !== 'closed' ? (
            <IconButton
              icon={PencilIcon}
              label={t('staff.permit.correct')}
              onPress={() => navigation.navigate('DeskPermitForm', permit)}
            />
          ) : stage === 'closed' && isUnused(permit) ? (
            <Pill tone="neutral" label={t('records.permit.lapsed')} />
          ) : (
            <PermitPill permit={stage === 'closed' && permit.status === 'out' ? { status: 'out' } : permit} />
          )}
        </Inline>
        {permit.reason ? <Text>{permit.reason}</Text> : null}
        <Stack gap="xs">
          <Moment
            label={t(leftAt ? 'staff.permit.leftAt' : 'profile.permits.from')}
            at={leftAt ?? permit.from}
          />
          <Moment label={t('profile.permits.to')} at={permit.to} />
          {returnedAt && <Moment label={t('staff.permit.returnedAt')} at={returnedAt} />}
        </Stack>
        {stage === 'overdue' && <Lateness deadline={permit.to} />}
        {lastChange && <Fact label={t(`permits.change.${lastChange.kind}`)} value={changeText(lastChange)} />}
        {decides && stage !== 'closed' && (
          <CallFamily studentId={permit.studentId} studentName={studentName} />
        )}
        <PermitSteps key={permit.status} permit={permit} stage={stage} decides={decides} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long pill drops below the name, sooner than squeeze it.
  student: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  moment: { alignItems: 'baseline' },
  time: { flex: 1, textAlign: 'right' },
});
