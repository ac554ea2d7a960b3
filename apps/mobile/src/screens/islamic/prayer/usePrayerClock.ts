import { MINUTE_MS, schoolZones, zoneLabel } from '@pesantren/contract';
import { findCity, type Place, type ScheduleEntry, upcomingPrayer, wallClock } from '@pesantren/islamic';
import type { LucideIcon } from 'lucide-react-native';
import CloudMoonIcon from 'lucide-react-native/icons/cloud-moon';
import CloudSunIcon from 'lucide-react-native/icons/cloud-sun';
import MoonIcon from 'lucide-react-native/icons/moon';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import SunIcon from 'lucide-react-native/icons/sun';
import SunDimIcon from 'lucide-react-native/icons/sun-dim';
import SunriseIcon from 'lucide-react-native/icons/sunrise';
import SunsetIcon from 'lucide-react-native/icons/sunset';
import { useMemo } from 'react';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { usePrayerPlace } from '../../../stores/worship';
import { joinWithDots } from '../../../utils/recordText';
import { clockText, durationText } from '../../../utils/timeText';

export const scheduleIcons: Record<ScheduleEntry, LucideIcon> = {
  imsak: MoonStarIcon,
  fajr: CloudMoonIcon,
  sunrise: SunriseIcon,
  duha: SunDimIcon,
  dhuhr: SunIcon,
  asr: CloudSunIcon,
  maghrib: SunsetIcon,
  isha: MoonIcon,
};

/** The user's place; until there is one, the town that the school picked. Nothing is guessed. */
export function usePlace(): Place | undefined {
  const { place } = usePrayerPlace();
  const town = useResource('getSchoolTown', place ? null : {}).data?.town;
  return place ?? (town ? findCity(town) : undefined);
}

export const placeText = ({ name }: Place) => name ?? t('islamic.place.yours');

export function zoneText({ timeZone }: Place): string {
  const indonesian = schoolZones.find((zone) => zone === timeZone);
  return indonesian ? zoneLabel(indonesian) : t('islamic.place.localTime');
}

/** The date at the user's place, which may lie in another zone than the school. */
export function useLocalToday(): string {
  const { school } = useMe();
  const { timeZone } = usePlace() ?? school;
  return wallClock(Date.parse(useNow(10_000)), timeZone).date;
}

/** The next prayer, once there is a place. */
export function usePrayerClock() {
  const place = usePlace();
  const minute = Math.floor(Date.parse(useNow(10_000)) / MINUTE_MS);
  return useMemo(() => {
    if (!place) return undefined;
    const next = upcomingPrayer(place, minute * MINUTE_MS);
    const wait = t('islamic.prayer.wait', { duration: durationText(next.minutesLeft * MINUTE_MS) });
    return {
      place,
      next,
      nextText: `${t(`islamic.prayer.${next.prayer}`)} ${clockText(next.time)} ${zoneText(place)}`,
      waitText: joinWithDots(wait, placeText(place)),
    };
  }, [place, minute]);
}
