import { monthOf, shiftDate, shiftMonth } from '@pesantren/contract';
import { dailyPrayers, type Place, prayerSchedule } from '@pesantren/islamic';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { MonthStepper } from '../../../components/MonthGrid';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, radii, space } from '../../../theme';
import { clockText, monthText } from '../../../utils/timeText';

const columns = ['imsak', ...dailyPrayers] as const;

function Line({ cells, look }: { cells: string[]; look?: 'header' | 'today' }) {
  return (
    <Inline role="row" gap="none" style={[styles.line, look === 'today' && styles.today]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={look === 'header' ? 'columnheader' : 'cell'}
          variant={look === 'today' ? 'label' : 'caption'}
          color={look ? ({ header: 'inkSoft', today: 'accentInk' } as const)[look] : 'ink'}
          isCentred
          maxFontSizeMultiplier={1.1}
          style={[index ? styles.time : styles.day, look === 'header' && styles.header]}
        >
          {cell}
        </Text>
      ))}
    </Inline>
  );
}

/** Fills the screen under `children`. Only the days scroll, so their headings stay. */
export function MonthSchedule({
  place,
  today,
  children,
}: PropsWithChildren<{ place: Place; today: string }>) {
  const { bottom } = useSafeAreaInsets();
  const [month, setMonth] = useState(monthOf(today));
  const days = useMemo(
    () =>
      Array.from({ length: 31 }, (_, index) => shiftDate(`${month}-01`, index))
        .filter((date) => monthOf(date) === month)
        .map((date) => ({ date, times: prayerSchedule({ ...place, date }) })),
    [place, month],
  );
  return (
    <Stack fills style={[styles.page, { paddingBottom: bottom + space.l }]}>
      {children}
      <Card style={styles.card}>
        <MonthStepper
          title={monthText(month)}
          onPrevious={() => setMonth(shiftMonth(month, -1))}
          onNext={() => setMonth(shiftMonth(month, 1))}
        />
        <View role="table" aria-label={monthText(month)} style={styles.table}>
          <Line
            look="header"
            cells={(['date', ...columns] as const).map((column) => t(`islamic.prayer.${column}`))}
          />
          <ScrollView role="rowgroup" tabIndex={Platform.OS === 'web' ? 0 : undefined}>
            {days.map(({ date, times }, index) => (
              <Line
                key={date}
                look={date === today ? 'today' : undefined}
                cells={[String(index + 1), ...columns.map((column) => clockText(times[column]))]}
              />
            ))}
          </ScrollView>
        </View>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.gutter, paddingTop: space.l },
  table: { flex: 1 },
  card: { flex: 1, padding: space.xs, gap: 0 },
  line: { paddingVertical: space.s, borderRadius: radii.tile },
  today: { backgroundColor: colors.accentTint },
  day: { width: 26 },
  time: { flex: 1 },
  header: { fontSize: 11, letterSpacing: -0.2 },
});
