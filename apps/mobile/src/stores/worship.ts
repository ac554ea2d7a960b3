import type { Place } from '@pesantren/islamic';
import { personalStore } from './personal';

interface PrayerPlace {
  /** Kept on the phone only. */
  place?: Place & { province?: string };
  /** Picked from the list, so that the phone's location does not replace it. */
  isPicked: boolean;
}

export const usePrayerPlace = personalStore<PrayerPlace>('prayerPlace', { isPicked: false });

export const useReadingMark = personalStore<{ lastRead?: { surah: number; verse: number } }>(
  'readingMark',
  {},
);
