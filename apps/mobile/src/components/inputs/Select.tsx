import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../locales/translate';
import { colors, sizes, space } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { Choice } from './Chips';
import { inputStyles, useChooserStyle } from './inputStyles';
import { Opener } from './Opener';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** The platform's picker, for more choices than chips can hold. */
export function Select<Value extends string | number>({ label, choices, value, onChange }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const style = useChooserStyle();
  const chosen = choices.find((choice) => choice.value === value);
  const picker = (
    <Picker<string>
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={chosen ? String(chosen.value) : ''}
      onValueChange={(picked) => {
        const choice = choices.find((candidate) => String(candidate.value) === picked);
        if (choice) onChange(choice.value);
      }}
      style={[inputStyles.text, Platform.OS === 'web' && styles.web]}
      itemStyle={inputStyles.text}
    >
      {[...(chosen ? [] : [{ value: '', label: t('common.choose') }]), ...choices].map((choice) => (
        <Picker.Item key={choice.value} value={String(choice.value)} label={choice.label} />
      ))}
    </Picker>
  );
  if (Platform.OS === 'web') return <View style={style}>{picker}</View>;
  if (Platform.OS === 'android') return <View style={[style, styles.android]}>{picker}</View>;
  // On iOS the picker is a tall wheel.
  return (
    <>
      <Opener label={label} text={chosen?.label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  web: { minHeight: sizes.control - 2, borderWidth: 0, backgroundColor: colors.white, fontFamily: 'System' },
  android: { paddingHorizontal: space.xs },
});
