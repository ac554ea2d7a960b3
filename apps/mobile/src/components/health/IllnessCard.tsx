import type { FollowUp, HealthVisit } from '@pesantren/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIllnessNow } from '../../hooks/useIllnessNow';
import { t } from '../../locales/translate';
import { colors, radii, space, type Tone, tones } from '../../theme';
import { decisionText, outcomeTones, stateBadge } from '../../utils/illnessText';
import { momentText } from '../../utils/timeText';
import { Pill } from '../Badges';
import { Card } from '../Card';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';

interface Entry extends Partial<Pick<FollowUp, 'note' | 'outcome' | 'until' | 'staffName'>> {
  id: string;
  title: string;
  date?: string;
  tone?: Tone;
  action?: ReactNode;
}

function EntryLine({ entry, isLast }: { entry: Entry; isLast: boolean }) {
  const { title, date, note, outcome = null, until = null, staffName, action } = entry;
  const { ink } = tones[entry.tone ?? (outcome ? outcomeTones[outcome] : 'neutral')];
  const decision = decisionText(outcome, until);
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { borderColor: ink }, Boolean(date) && { backgroundColor: ink }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack fills gap="xs" style={!isLast && styles.spaced}>
        <View>
          <Text variant="strong">{title}</Text>
          {date ? <Text variant="caption">{momentText(date)}</Text> : null}
        </View>
        {note ? <Text selectable>{note}</Text> : null}
        {decision ? (
          <Text variant="label" style={{ color: ink }}>
            {decision}
          </Text>
        ) : null}
        {staffName ? <Text variant="caption">{staffName}</Text> : null}
      </Stack>
      {action}
    </View>
  );
}

interface Props {
  illness: HealthVisit;
  /** A button beside a follow-up. */
  actionFor?: (followUp: FollowUp) => ReactNode;
}

/** An illness from its visit, through the follow-ups, to its recovery. */
export function IllnessCard({ illness, actionFor }: Props) {
  const now = useIllnessNow()(illness);
  const { complaint, action: note, followUps, recoveredAt, ...visit } = illness;
  const entries: Entry[] = [
    { ...visit, note, title: t('illness.entry.visit') },
    ...followUps.map((followUp) => ({
      ...followUp,
      title: t('illness.entry.followUp'),
      action: actionFor?.(followUp),
    })),
  ];
  if (recoveredAt)
    entries.push({ id: 'end', title: t('illness.entry.recovery'), date: recoveredAt, tone: 'good' });
  if (now.state === 'lapsed') entries.push({ id: 'end', title: t('illness.now.lapsed'), tone: 'waiting' });
  return (
    <Card>
      <Inline wraps gap="s">
        <Text role="heading" aria-level={3} variant="subtitle" style={styles.complaint}>
          {complaint}
        </Text>
        {now.state !== 'back' && <Pill {...stateBadge(now)} />}
      </Inline>
      <View>
        {entries.map((entry, index) => (
          <EntryLine key={entry.id} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  complaint: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  entry: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: 12, height: 12, borderWidth: 2, borderRadius: radii.full },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.l },
});
