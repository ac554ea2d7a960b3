import { MINUTE_MS, schoolZones, zoneLabel } from '@pesantren/contract';
import { cityOfAddress, type Place, type ScheduleEntry, upcomingPrayer, wallClock } from '@pesantren/islamic';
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
import { t } from '../../../locales/translate';
import { usePrayerPlace } from '../../../stores/worship';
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

/** The user's place; until there is one, the school's town. */
export function usePlace(): Place {
  const { address, timeZone } = useMe().school;
  const { place } = usePrayerPlace();
  return useMemo(() => place ?? cityOfAddress(address, timeZone), [place, address, timeZone]);
}

export const placeText = ({ name }: Place) => name ?? t('islamic.place.yours');

export function zoneText({ timeZone }: Place): string {
  const indonesian = schoolZones.find((zone) => zone === timeZone);
  return indonesian ? zoneLabel(indonesian) : t('islamic.place.localTime');
}

/** The date and the next prayer at the user's place, which may lie in another zone than the school. */
export function usePrayerClock() {
  const place = usePlace();
  const minute = Math.floor(Date.parse(useNow(10_000)) / MINUTE_MS);
  return useMemo(() => {
    const next = upcomingPrayer(place, minute * MINUTE_MS);
    return {
      place,
      next,
      today: wallClock(minute * MINUTE_MS, place.timeZone).date,
      nextText: `${t(`islamic.prayer.${next.prayer}`)} ${clockText(next.time)} ${zoneText(place)}`,
      waitText: t('islamic.prayer.wait', { duration: durationText(next.minutesLeft * MINUTE_MS) }),
    };
  }, [place, minute]);
}
