import type { LucideIcon } from 'lucide-react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { t } from '../../locales/translate';
import { colors } from '../../theme';
import { Inline, Stack } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { inputStyles } from './inputStyles';

interface Props {
  label: string;
  /** What is chosen now, in words. */
  text?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like a field, and opens a chooser. */
export function Opener({ label, text, icon: Icon = ChevronDownIcon, onPress }: Props) {
  return (
    <Tappable aria-label={text ? `${label}: ${text}` : label} onPress={onPress} style={inputStyles.box}>
      <Inline gap="s">
        <Stack fills>
          <Text color={text ? 'ink' : 'inkSoft'}>{text || t('common.choose')}</Text>
        </Stack>
        <Icon size={20} color={colors.inkSoft} />
      </Inline>
    </Tappable>
  );
}
