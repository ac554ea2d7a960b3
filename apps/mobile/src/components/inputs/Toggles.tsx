import type { LucideIcon } from 'lucide-react-native';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Row, RowWords } from '../Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  caption,
  value,
  onChange,
  disabled,
  trailing,
}: Props & { trailing?: ReactNode }) {
  const Icon = value ? SquareCheckIcon : SquareIcon;
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon size={26} color={value ? colors.accentInk : colors.inkSoft} />
      <RowWords caption={caption} trailing={trailing}>
        <Text>{label}</Text>
      </RowWords>
    </Tappable>
  );
}

export function SwitchRow({
  label,
  caption,
  value,
  onChange,
  disabled,
  icon,
}: Props & { icon?: LucideIcon }) {
  const toggle = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={colors.white}
      trackColor={{ true: colors.accent, false: colors.inkSoft }}
      {...Platform.select({ web: { activeThumbColor: colors.white } })}
    />
  );
  return <Row icon={icon} title={label} caption={caption} trailing={toggle} />;
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
});
