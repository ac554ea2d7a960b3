import { shiftDate } from '@pesantren/contract';
import { type Place, prayerSchedule, scheduleEntries, type UpcomingPrayer } from '@pesantren/islamic';
import { useState } from 'react';
import { Rows } from '../../../components/Card';
import { Frame } from '../../../components/Frame';
import { Chips } from '../../../components/inputs/Chips';
import { Inline, Stack } from '../../../components/Layout';
import { MonthStepper } from '../../../components/MonthGrid';
import { NightHeader } from '../../../components/NightHeader';
import { Row } from '../../../components/Row';
import { ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { BackButton, TopBar } from '../../../components/TopBar';
import { t } from '../../../locales/translate';
import { skiesBefore } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { clockText, weekdayDateText } from '../../../utils/timeText';
import { MonthSchedule } from './MonthSchedule';
import { PlaceChooser } from './PlaceChooser';
import { placeText, scheduleIcons, useLocalToday, usePrayerClock, zoneText } from './usePrayerClock';

const spans = ['day', 'month'] as const;

function DaySchedule({ place, today, next }: { place: Place; today: string; next: UpcomingPrayer }) {
  const [daysAhead, setDaysAhead] = useState(0);
  const date = shiftDate(today, daysAhead);
  const times = prayerSchedule({ ...place, date });
  return (
    <Rows>
      <MonthStepper
        title={weekdayDateText(date)}
        labels={[t('islamic.prayer.previousDay'), t('islamic.prayer.nextDay')]}
        onPrevious={() => setDaysAhead(daysAhead - 1)}
        onNext={() => setDaysAhead(daysAhead + 1)}
      />
      {scheduleEntries.map((entry) => {
        const isNext = date === next.date && entry === next.prayer;
        return (
          <Row
            key={entry}
            icon={scheduleIcons[entry]}
            tone={isNext ? 'good' : 'neutral'}
            title={t(`islamic.prayer.${entry}`)}
            caption={isNext ? t('islamic.prayer.next') : undefined}
            trailing={
              <Text variant="subtitle" color={isNext ? 'accentInk' : 'ink'}>
                {clockText(times[entry])}
              </Text>
            }
          />
        );
      })}
    </Rows>
  );
}

export function PrayerScheduleScreen() {
  const clock = usePrayerClock();
  const today = useLocalToday();
  const [span, setSpan] = useState<(typeof spans)[number]>('day');
  const spanChips = (
    <Chips
      label={t('islamic.prayer.title')}
      choices={spans.map((value) => ({ value, label: t(`islamic.prayer.${value}`) }))}
      value={span}
      onPress={setSpan}
    />
  );
  if (clock && span === 'month')
    return (
      <Frame>
        <TopBar
          title={t('islamic.prayer.title')}
          subtitle={joinWithDots(placeText(clock.place), zoneText(clock.place))}
        />
        <MonthSchedule place={clock.place} today={today}>
          {spanChips}
        </MonthSchedule>
      </Frame>
    );

  const top = (
    <NightHeader sky={clock && skiesBefore[clock.next.prayer]}>
      <Inline>
        <BackButton />
        <Text role="heading" variant="heading" color="white">
          {t('islamic.prayer.title')}
        </Text>
      </Inline>
      <Stack gap="xs">
        {clock && (
          <Text variant="display" color="white">
            {clock.nextText}
          </Text>
        )}
        <Text color="white">{clock?.waitText ?? t('islamic.place.none')}</Text>
      </Stack>
    </NightHeader>
  );
  return (
    <Frame hasDarkTop>
      <ScrollBody top={top}>
        <PlaceChooser />
        {clock && (
          <>
            {spanChips}
            <DaySchedule place={clock.place} today={today} next={clock.next} />
            <Text variant="caption">{t('islamic.prayer.method', { zone: zoneText(clock.place) })}</Text>
          </>
        )}
      </ScrollBody>
    </Frame>
  );
}
