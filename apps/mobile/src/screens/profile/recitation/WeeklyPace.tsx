import { type Memorisation, mondayOf } from '@pesantren/contract';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors } from '../../../theme';
import { dateText } from '../../../utils/timeText';

const TALLEST_BAR = 56;

/** The weeks before the records began on `since` are unknown, so they count for no average. */
export function WeeklyPace({ weeks, since }: Pick<Memorisation, 'weeks'> & { since: string }) {
  const recorded = weeks.filter(({ monday }) => monday >= mondayOf(since));
  const counts = recorded.map(({ verses }) => verses);
  const most = Math.max(1, ...counts);
  const average = Math.round(counts.reduce((total, verses) => total + verses, 0) / recorded.length);
  const inWords = recorded
    .map(({ monday, verses }) => t('profile.recitation.weekOf', { date: dateText(monday), verses }))
    .join('; ');
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {t('profile.recitation.pace')}
      </Text>
      <Inline accessible role="img" aria-label={inWords} gap="s" style={styles.bars}>
        {weeks.map(({ monday, verses }, index) => (
          <Stack key={monday} fills gap="xs">
            <Text variant="caption" isCentred numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {monday >= mondayOf(since) ? verses : '–'}
            </Text>
            <View
              style={[
                styles.bar,
                index === weeks.length - 1 && styles.thisWeek,
                { height: 2 + (verses / most) * TALLEST_BAR },
              ]}
            />
          </Stack>
        ))}
      </Inline>
      {recorded.length > 1 && (
        <Text variant="caption">
          {t('profile.recitation.paceAverage', { verses: average, count: recorded.length })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.accentSoft },
  thisWeek: { backgroundColor: colors.accentInk },
});
