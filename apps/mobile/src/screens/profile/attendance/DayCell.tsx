import type { AttendanceStatus } from '@pesantren/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, radii, tones } from '../../../theme';
import { attendanceLetter } from '../../../utils/recordText';
import { attendanceTones } from '../../../utils/recordTones';
import type { DayOff } from './daysOff';

interface Props {
  date: string;
  dayNumber: number;
  status?: AttendanceStatus;
  /** It shows only on a day without a mark. */
  offFor?: DayOff['reason'];
  isChosen: boolean;
  onPress: (date: string) => void;
}

export const DayCell = memo(function DayCell({ date, dayNumber, status, offFor, isChosen, onPress }: Props) {
  const words = t(
    status ? `records.attendance.${status}` : offFor ? `profile.attendance.${offFor}` : 'profile.notRecorded',
  );
  const sign = status ? attendanceLetter(status) : offFor && (offFor === 'holiday' ? words.charAt(0) : '–');
  const shown = sign ? `${dayNumber}\n${sign}` : dayNumber;
  const look = status ? statusStyles[status] : styles[offFor ?? 'unrecorded'];
  // One Text renders several times faster than a Tappable around one, and a month has 31.
  return (
    <Text
      role="button"
      aria-label={`${shown}, ${words}`}
      onPress={() => onPress(date)}
      variant="label"
      isCentred
      maxFontSizeMultiplier={1.4}
      style={[styles.day, look, isChosen && styles.chosen]}
    >
      {shown}
    </Text>
  );
});

const statusStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(attendanceTones).map(([status, tone]) => [
      status,
      { color: tones[tone].ink, backgroundColor: tones[tone].tint },
    ]),
  ),
);

// With two lines or one, a day is 44 points high.
const styles = StyleSheet.create({
  day: {
    paddingVertical: 4,
    lineHeight: 16,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  unrecorded: { paddingVertical: 12, color: colors.inkSoft },
  holiday: { color: tones.neutral.ink, backgroundColor: tones.neutral.tint },
  beforeArrival: { color: colors.inkSoft, fontWeight: '400' },
  notEnrolled: { color: colors.inkSoft, fontWeight: '400' },
  chosen: { borderColor: colors.ink },
});
