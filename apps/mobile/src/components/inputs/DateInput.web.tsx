import { useState } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';
import type { DateInputProps } from './DateInput';
import { useChooserStyle } from './inputStyles';
import { dateFace, OpenerFace } from './Opener';

/** The browser's own picker lies invisible over our wording, since it would spell 4 March as 03/04 or 04/03. */
export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const [hasFocus, setFocus] = useState(false);
  const style = useChooserStyle();
  return (
    <View style={[style, hasFocus && { borderColor: colors.accentInk }]}>
      <OpenerFace {...dateFace(mode, value)} />
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          padding: 0,
          border: 0,
          opacity: 0,
        }}
      />
    </View>
  );
}
