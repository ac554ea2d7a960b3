import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../theme';
import { ConnectionBar, useHasConnectionBar } from './ConnectionBar';
import { Stack } from './Layout';

export const IsTabContext = createContext(false);

export const useIsTab = () => useContext(IsTabContext);

function FocusedStatusBar({ isOnDark }: { isOnDark: boolean }) {
  return useIsFocused() && <StatusBar style={isOnDark ? 'light' : 'dark'} />;
}

interface Props extends PropsWithChildren {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  updatedAt?: number;
  hasDarkTop?: boolean;
}

/** What every screen stands in. Its children see only the insets that the connection and tab bars leave. */
export function Frame({ footer, updatedAt, hasDarkTop = false, children }: Props) {
  const outer = useSafeAreaInsets();
  const hasBar = useHasConnectionBar();
  const bottom = useIsTab() ? 0 : outer.bottom;
  const hasFooter = Boolean(footer);
  const insets = useMemo(
    () => ({ ...outer, top: hasBar ? 0 : outer.top, bottom: hasFooter ? 0 : bottom }),
    [outer, hasBar, hasFooter, bottom],
  );
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <FocusedStatusBar isOnDark={hasDarkTop || hasBar} />
      {hasBar && <ConnectionBar updatedAt={updatedAt} />}
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {hasFooter && (
        <Stack gap="s" style={[styles.footer, { paddingBottom: bottom + space.l }]}>
          {footer}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.s },
});
