import type { LucideIcon } from 'lucide-react-native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ClockIcon from 'lucide-react-native/icons/clock';
import { Keyboard } from 'react-native';
import { t } from '../../locales/translate';
import { colors } from '../../theme';
import { clockText, dateText } from '../../utils/timeText';
import { Inline, Stack } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useChooserStyle } from './inputStyles';

interface FaceProps {
  /** What is chosen now, in words. */
  text?: string;
  icon?: LucideIcon;
}

export function OpenerFace({ text, icon: Icon = ChevronDownIcon }: FaceProps) {
  return (
    <Inline gap="s">
      <Stack fills>
        <Text color={text ? 'ink' : 'inkSoft'}>{text || t('common.choose')}</Text>
      </Stack>
      <Icon size={20} color={colors.inkSoft} />
    </Inline>
  );
}

export const dateFace = (mode: 'date' | 'time', value: string): FaceProps =>
  mode === 'date'
    ? { text: value && dateText(value), icon: CalendarIcon }
    : { text: clockText(value), icon: ClockIcon };

/** Looks like a field, and opens a chooser. */
export function Opener({ label, onPress, ...face }: FaceProps & { label: string; onPress: () => void }) {
  const style = useChooserStyle();
  function open() {
    // The keyboard of the field before would otherwise come back over the form when the chooser closes.
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Tappable aria-label={`${label}: ${face.text || t('common.choose')}`} onPress={open} style={style}>
      <OpenerFace {...face} />
    </Tappable>
  );
}
