import * as Haptics from 'expo-haptics';
import DeleteIcon from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { t } from '../locales/translate';
import { colors, radii, sizes, space } from '../theme';
import { errorText } from '../utils/errorText';
import { Callout } from './Callout';
import { Inline, Stack } from './Layout';
import { useScrollIntoView } from './Scroller';
import { Tappable } from './Tappable';
import { Text } from './Text';

const PIN_LENGTH = 6;
const SHORT_WINDOW = 700;

/** Six dots and a keypad. It calls `onEntered` with the sixth digit, and shows why if that rejects. */
export function PinPad({ onEntered }: { onEntered: (pin: string) => Promise<unknown> }) {
  const [pin, setPin] = useState('');
  const { run, isBusy, error } = useAction(onEntered, { showsError: true });
  const keyStyle = [styles.key, useWindowDimensions().height < SHORT_WINDOW && styles.lowKey];
  // A failure's message can push the last keys out of sight.
  const pad = useScrollIntoView(!isBusy);

  async function press(digit: string) {
    void Haptics.selectionAsync();
    const entered = pin + digit;
    setPin(entered);
    if (entered.length < PIN_LENGTH) return;
    const hasWorked = await run(entered);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType[hasWorked ? 'Success' : 'Error']);
    setPin('');
  }

  const digitKey = (digit: string) => (
    <Tappable key={digit} disabled={isBusy} onPress={() => press(digit)} style={[keyStyle, styles.digit]}>
      <Text variant="title">{digit}</Text>
    </Tappable>
  );

  return (
    <Stack ref={pad} gap="l">
      <Inline
        accessible
        role="img"
        aria-label={t('common.pinDigits', { count: pin.length })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filled]} />
        ))}
      </Inline>
      {error ? <Callout tone="bad" text={errorText(error)} /> : null}
      <Inline wraps gap="s">
        {[...'123456789'].map(digitKey)}
        <View style={keyStyle}>
          {isBusy && <ActivityIndicator color={colors.accentInk} aria-label={t('common.loading')} />}
        </View>
        {digitKey('0')}
        <Tappable
          aria-label={t('common.eraseDigit')}
          disabled={isBusy}
          onPress={() => setPin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <DeleteIcon size={26} color={colors.ink} />
        </Tappable>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dots: { justifyContent: 'center', paddingVertical: space.m },
  dot: { width: 16, height: 16, borderRadius: radii.full, borderWidth: 2, borderColor: colors.accentInk },
  filled: { backgroundColor: colors.accentInk },
  key: { flexGrow: 1, flexBasis: '30%', minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  lowKey: { minHeight: sizes.target },
  digit: {
    borderRadius: radii.card,
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
