import type { AttendanceStatus } from '@pesantren/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, radii, sizes, tones } from '../../../theme';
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
  const tone = status && tones[attendanceTones[status]];
  const shown = status ? `${dayNumber}\n${attendanceLetter(status)}` : dayNumber;
  return (
    <Tappable
      aria-label={`${shown}, ${t(status ? `records.attendance.${status}` : 'profile.notRecorded')}`}
      onPress={() => onPress(date)}
      style={[styles.day, { backgroundColor: tone?.tint }, isChosen && styles.chosen]}
    >
      <Text
        variant="label"
        isCentred
        maxFontSizeMultiplier={1.4}
        style={[styles.words, { color: tone?.ink ?? colors.inkSoft }]}
      >
        {shown}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  day: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.ink },
  words: { lineHeight: 16 },
});
