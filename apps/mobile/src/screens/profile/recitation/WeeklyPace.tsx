import type { Memorisation } from '@pesantren/contract';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors } from '../../../theme';
import { dateText } from '../../../utils/timeText';

const TALLEST_BAR = 56;

export function WeeklyPace({ weeks }: Pick<Memorisation, 'weeks'>) {
  const counts = weeks.map(({ verses }) => verses);
  const most = Math.max(1, ...counts);
  const average = Math.round(counts.reduce((total, verses) => total + verses, 0) / weeks.length);
  const inWords = weeks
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
              {verses}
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
      <Text variant="caption">
        {t('profile.recitation.paceAverage', { verses: average, count: weeks.length })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.accentSoft },
  thisWeek: { backgroundColor: colors.accentInk },
});
