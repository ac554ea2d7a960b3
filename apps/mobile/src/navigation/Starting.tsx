import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Stack } from '../components/Layout';
import { t } from '../locales/translate';
import { colors, space } from '../theme';

/** Stands in until Home can show: a spinner, or its children if they say what went wrong. */
export function Starting({ children }: PropsWithChildren) {
  return (
    <Stack fills style={styles.page}>
      {children || (
        <ActivityIndicator size="large" color={colors.accentInk} aria-label={t('common.loading')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'center', padding: space.gutter } });
