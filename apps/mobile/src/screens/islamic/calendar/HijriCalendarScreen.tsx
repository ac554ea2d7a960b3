import {
  comingObservances,
  dateInMonth,
  type HijriMonth,
  monthIndexOf,
  observancesIn,
  overriddenStarts,
  possibleStarts,
} from '@pesantren/islamic';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card, Rows, Section } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { MonthGrid, MonthStepper } from '../../../components/MonthGrid';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useIsAdmin } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { colors, radii, sizes, space, tones } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { dateText } from '../../../utils/timeText';
import { useLocalToday } from '../prayer/usePrayerClock';
import { MonthStartSheet } from './MonthStartSheet';
import { hijriDateText, hijriMonthText, useHijriMonths } from './useHijriMonths';

function HijriDay({ month, day, today }: { month: HijriMonth; day: number; today: string }) {
  const date = dateInMonth(month, day);
  const observance = observancesIn(month.month).find((each) => each.day === day);
  const isToday = date === today;
  const label = joinWithDots(
    isToday && t('common.today'),
    hijriDateText({ ...month, day }),
    dateText(date),
    observance && t(`islamic.hijri.days.${observance.key}`),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.day, observance && styles.observed, isToday && styles.today]}
    >
      <Text variant="strong" color={isToday ? 'white' : 'ink'} maxFontSizeMultiplier={1.3}>
        {day}
      </Text>
      <Text color={isToday ? 'white' : 'inkOnTint'} maxFontSizeMultiplier={1.1} style={styles.civil}>
        {`${Number(date.slice(8))}/${Number(date.slice(5, 7))}`}
      </Text>
    </View>
  );
}

function MainDays({ months, from, today }: { months: HijriMonth[]; from: string; today: string }) {
  return (
    <Section title={t('islamic.hijri.mainDays')}>
      <Rows>
        {comingObservances(months, from).map(({ key, month, day, date }) => (
          <Row
            key={key}
            title={t(`islamic.hijri.days.${key}`)}
            caption={`${dateText(date)}\n${hijriDateText({ ...month, day })}`}
            trailing={<Certainty month={month} today={today} />}
          />
        ))}
      </Rows>
    </Section>
  );
}

function Certainty({ month, today }: { month: HijriMonth; today: string }) {
  if (month.isAnnounced) return <Pill label={t('islamic.hijri.announced')} />;
  return month.startsOn > today && <Pill tone="waiting" label={t('islamic.hijri.estimate')} />;
}

export function HijriCalendarScreen() {
  const isAdmin = useIsAdmin();
  const today = useLocalToday();
  const { months, announced } = useHijriMonths();
  const [index, setIndex] = useState(() => monthIndexOf(months, today));
  const [isSetting, setSetting] = useState(false);
  const month = months[index];
  if (!month) {
    return (
      <Screen title={t('islamic.hijri.title')}>
        <Placeholder icon={CalendarDaysIcon} tone="neutral" title={t('islamic.hijri.outOfRange')} />
      </Screen>
    );
  }

  const starts = possibleStarts(months, month);
  const entered = announced.data?.items ?? [];
  return (
    <Screen
      title={t('islamic.hijri.title')}
      resource={announced}
      footer={
        isAdmin &&
        starts.length > 0 && (
          <Button kind="outline" label={t('islamic.hijri.setStart')} onPress={() => setSetting(true)} />
        )
      }
    >
      {isAdmin &&
        overriddenStarts(entered).map((start) => (
          <Callout
            key={start.startsOn}
            tone="waiting"
            text={t('islamic.hijri.overridden', {
              month: hijriMonthText(start),
              date: dateText(start.startsOn),
            })}
          />
        ))}
      <Card style={styles.card}>
        <MonthStepper
          title={hijriMonthText(month)}
          onPrevious={months[index - 1] && (() => setIndex(index - 1))}
          onNext={months[index + 1] && (() => setIndex(index + 1))}
        />
        <MonthGrid
          firstDate={month.startsOn}
          endDate={dateInMonth(month, month.days + 1)}
          renderDay={(_date, day) => <HijriDay month={month} day={day} today={today} />}
        />
        <Inline wraps gap="s" style={styles.span}>
          <Text variant="caption">{`${dateText(month.startsOn)} – ${dateText(dateInMonth(month, month.days))}`}</Text>
          <Certainty month={month} today={today} />
        </Inline>
      </Card>
      <Text variant="caption">{t('islamic.hijri.method')}</Text>
      <MainDays
        months={months}
        from={index === monthIndexOf(months, today) ? today : month.startsOn}
        today={today}
      />
      {isSetting && (
        <MonthStartSheet
          month={month}
          starts={starts}
          isEntered={entered.some((start) => start.year === month.year && start.month === month.month)}
          onClose={() => setSetting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.s },
  day: { minHeight: sizes.target, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  observed: { backgroundColor: tones.waiting.tint, borderWidth: 1, borderColor: colors.gold },
  today: { backgroundColor: colors.accentInk },
  civil: { fontSize: 10, lineHeight: 14 },
  span: { justifyContent: 'center' },
});
