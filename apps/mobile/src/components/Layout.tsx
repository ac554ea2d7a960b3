import { Children, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { space } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  fills?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap = 'm', fills, style, ...rest }: Props) {
  return <View style={[gaps[gap], fills && styles.fills, style]} {...rest} />;
}

export function Inline({ wraps, style, ...rest }: Props & { wraps?: boolean }) {
  return <Stack style={[styles.inline, wraps && styles.wraps, style]} {...rest} />;
}

/** Two equal columns, or one where large text leaves no room for two. */
export function Grid({ children }: PropsWithChildren) {
  const cell = [styles.cell, useIsCramped() && styles.wholeLine];
  return (
    <Inline wraps style={styles.grid}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Inline>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  fills: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
  wholeLine: { flexBasis: '100%' },
});
