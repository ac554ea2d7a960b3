import type { AttendanceStatus } from '@pesantren/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, radii, tones } from '../../../theme';
import { attendanceLetter } from '../../../utils/recordText';
import { attendanceTones } from '../../../utils/recordTones';

interface Props {
  date: string;
  dayNumber: number;
  status?: AttendanceStatus;
  isChosen: boolean;
  onPress: (date: string) => void;
}

export const DayCell = memo(function DayCell({ date, dayNumber, status, isChosen, onPress }: Props) {
  const shown = status ? `${dayNumber}\n${attendanceLetter(status)}` : dayNumber;
  // One Text renders several times faster than a Tappable around one, and a month has 31.
  return (
    <Text
      role="button"
      aria-label={`${shown}, ${t(status ? `records.attendance.${status}` : 'profile.notRecorded')}`}
      onPress={() => onPress(date)}
      variant="label"
      isCentred
      maxFontSizeMultiplier={1.4}
      style={[styles.day, status ? statusStyles[status] : styles.unrecorded, isChosen && styles.chosen]}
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
  chosen: { borderColor: colors.ink },
});
