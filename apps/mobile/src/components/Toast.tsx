import BellIcon from 'lucide-react-native/icons/bell';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import XIcon from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { WindowInsetsContext } from '../hooks/windowInsets';
import { t } from '../locales/translate';
import { type ToastMessage, useOverlays } from '../stores/overlays';
import { colors, radii, shadows, sizes, space } from '../theme';
import { useHasConnectionBar } from './ConnectionBar';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TOAST_MS = 4_000;
const dismiss = () => useOverlays.setState({ toast: undefined });

/** A message under the header. Taps pass through it unless it leads somewhere. */
export function Toast({ toast }: { toast: ToastMessage }) {
  const { text, isFailure, onPress } = toast;
  const { top } = useContext(WindowInsetsContext);
  const hasBar = useHasConnectionBar();
  useEffect(() => {
    const timer = setTimeout(
      dismiss,
      toast.isFailure || toast.isSticky || toast.onPress ? 2 * TOAST_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const Icon = isFailure ? CircleAlertIcon : onPress ? BellIcon : CircleCheckIcon;
  const words = (
    <Text variant="strong" color="white">
      {text}
    </Text>
  );
  return (
    <Inline
      role="alert"
      style={[
        styles.toast,
        isFailure && styles.failure,
        !onPress && styles.untouchable,
        { top: top + sizes.topBar + (hasBar ? sizes.connectionBar : 0) + space.s },
      ]}
    >
      <Icon size={20} color={colors.white} />
      {onPress ? (
        <>
          <Tappable
            style={styles.words}
            onPress={() => {
              dismiss();
              onPress();
            }}
          >
            {words}
          </Tappable>
          <IconButton look="onDark" icon={XIcon} label={t('common.dismiss')} onPress={dismiss} />
        </>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.charcoal,
    ...shadows.raised,
  },
  failure: { backgroundColor: colors.danger },
  untouchable: { pointerEvents: 'none', paddingRight: space.l },
  words: { flex: 1, paddingVertical: space.l },
});
