import { DAY_MS, shiftDate, weekdayOf } from '@pesantren/contract';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../locales/translate';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface StepperProps {
  title: string;
  /** For a step other than a month. */
  labels?: [previous: string, next: string];
  onPrevious?: () => void;
  onNext?: () => void;
}

export function MonthStepper({
  title,
  labels = [t('common.previousMonth'), t('common.nextMonth')],
  onPrevious,
  onNext,
}: StepperProps) {
  return (
    <Inline gap="none">
      <IconButton
        look="plain"
        icon={ChevronLeftIcon}
        label={labels[0]}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Stack fills>
        <Text variant="subtitle" isCentred aria-live="polite">
          {title}
        </Text>
      </Stack>
      <IconButton
        look="plain"
        icon={ChevronRightIcon}
        label={labels[1]}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Inline>
  );
}

interface GridProps {
  firstDate: string;
  /** The first date of the next month. */
  endDate: string;
  renderDay: (date: string, dayNumber: number) => ReactNode;
}

/** The days of a month, of any calendar, in weeks that start on Monday. */
export function MonthGrid({ firstDate, endDate, renderDay }: GridProps) {
  const length = (Date.parse(endDate) - Date.parse(firstDate)) / DAY_MS;
  return (
    <View style={styles.grid}>
      {t('common.shortWeekdays')
        .split(' ')
        .map((name) => (
          <Text
            key={name}
            variant="caption"
            isCentred
            style={[styles.cell, styles.weekday]}
            maxFontSizeMultiplier={1.3}
            aria-hidden
          >
            {name}
          </Text>
        ))}
      {Array.from({ length: weekdayOf(firstDate) }, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
      {Array.from({ length }, (_, index) => shiftDate(firstDate, index)).map((date, index) => (
        <View key={date} style={styles.cell}>
          {renderDay(date, index + 1)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', padding: 1.5 },
  weekday: { fontSize: 12, paddingHorizontal: 0 },
});
