import { View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import type { DateInputProps } from './DateInput';
import { inputStyles } from './inputStyles';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  return (
    <View style={[inputStyles.box, { paddingHorizontal: space.m }]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{
          height: sizes.control - 2,
          width: '100%',
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: '16px system-ui',
          color: colors.ink,
        }}
      />
    </View>
  );
}
