import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { t } from '../locales/translate';
import { colors, radii, sizes, space } from '../theme';
import { NewDot } from './Badges';
import { Tappable } from './Tappable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  look?: 'tinted' | 'plain' | 'onDark';
  hasDot?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon: Icon, label, look = 'tinted', hasDot, ...rest }: Props) {
  return (
    <Tappable
      aria-label={hasDot ? t('home.hasNews', { name: label }) : label}
      style={[styles.button, styles[look]]}
      {...rest}
    >
      <Icon size={22} color={look === 'onDark' ? colors.white : colors.accentInk} />
      {hasDot && <NewDot style={styles.dot} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.accentTint },
  plain: {},
  onDark: { backgroundColor: colors.nightBorder },
  dot: { position: 'absolute', top: space.s, right: space.s },
});
