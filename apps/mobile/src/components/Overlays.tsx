import BellIcon from 'lucide-react-native/icons/bell';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { WindowInsetsContext } from '../hooks/windowInsets';
import { t } from '../locales/translate';
import { useOverlays } from '../stores/overlays';
import { colors, radii, shadows, sizes, space } from '../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { SheetSurface } from './SheetSurface';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TOAST_MS = 4_000;
const dismissToast = () => useOverlays.setState({ toast: undefined });

/** The current toast and question, shown by the topmost host only. */
export function Overlays({ host }: { host?: string }) {
  const { toast, confirmation, openSheets } = useOverlays();
  const { top } = useContext(WindowInsetsContext);
  useEffect(() => {
    const timer =
      toast && setTimeout(dismissToast, toast.isFailure || toast.onPress ? 2 * TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (openSheets[openSheets.length - 1] !== host) return null;

  const ToastIcon = toast?.isFailure ? CircleAlertIcon : toast?.onPress ? BellIcon : CircleCheckIcon;
  return (
    <>
      {toast && (
        <View
          role="alert"
          style={[styles.toastPlace, { top: top + 76, pointerEvents: toast.onPress ? 'box-none' : 'none' }]}
        >
          <Tappable
            role={toast.onPress ? 'button' : 'none'}
            style={[styles.toast, toast.isFailure && styles.failure]}
            onPress={() => {
              dismissToast();
              toast.onPress?.();
            }}
          >
            <ToastIcon size={20} color={colors.white} />
            <Stack fills>
              <Text variant="strong" color="white">
                {toast.text}
              </Text>
            </Stack>
          </Tappable>
        </View>
      )}
      {confirmation && (
        <SheetSurface title={confirmation.title} onClose={() => confirmation.answer(false)}>
          {confirmation.text ? <Text color="inkOnTint">{confirmation.text}</Text> : null}
          <Button
            kind={confirmation.isDestructive ? 'danger' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => confirmation.answer(true)}
          />
          <Button kind="outline" label={t('common.cancel')} onPress={() => confirmation.answer(false)} />
        </SheetSurface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toastPlace: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: sizes.pageWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radii.card,
    backgroundColor: colors.charcoal,
    ...shadows.raised,
  },
  failure: { backgroundColor: colors.danger },
});
