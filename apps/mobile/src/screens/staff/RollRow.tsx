import { type AttendanceStatus, attendanceStatuses } from '@pesantren/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { t } from '../../locales/translate';
import { colors, radii, sizes, space, tones } from '../../theme';
import { attendanceLetter } from '../../utils/recordText';
import { attendanceTones } from '../../utils/recordTones';
import type { RollLine } from './rollLines';

interface Props extends Omit<RollLine, 'change'> {
  name: string;
  onTap: (studentId: string, status: AttendanceStatus) => void;
}

export const RollRow = memo(function RollRow({ student, status, isSuggested, isOut, name, onTap }: Props) {
  return (
    <Inline wraps gap="xs" style={styles.row}>
      <View style={styles.name}>
        <Text variant="strong">{name}</Text>
        {isOut && (
          <Text variant="caption" color="danger">
            {t('staff.roll.outOfGate')}
          </Text>
        )}
        {isSuggested && (
          <Text variant="caption">{t(status === 'sick' ? 'staff.roll.sick' : 'staff.roll.onPermit')}</Text>
        )}
      </View>
      <Inline role="radiogroup" aria-label={name} gap="xs" style={styles.keys}>
        {attendanceStatuses.map((choice) => (
          <Tappable
            key={choice}
            role="radio"
            aria-label={t(`records.attendance.${choice}`)}
            aria-checked={choice === status}
            onPress={() => onTap(student.id, choice)}
            style={[styles.key, choice === status && { backgroundColor: tones[attendanceTones[choice]].ink }]}
          >
            <Text variant="subtitle" color={choice === status ? 'white' : 'inkOnTint'}>
              {attendanceLetter(choice)}
            </Text>
          </Tappable>
        ))}
      </Inline>
    </Inline>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
  // On a narrow screen the keys drop below the name and share the whole width.
  name: { flexGrow: 100, flexShrink: 1, flexBasis: 92 },
  keys: { flexGrow: 1 },
  key: {
    flexGrow: 1,
    width: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.well,
  },
});
