import { useEffect, useState } from 'react';
import { Animated, StyleSheet, type ViewProps, View } from 'react-native';
import { easeTo } from '../stores/motion';
import { type ClosedSheet, useSheets } from '../stores/sheets';
import { colors, radii, sizes } from '../theme';

interface Placing {
  /** How far below its resting place the sheet is. */
  shift: Animated.Value;
}

/** Darkens the screen by as much as the sheet is in sight. */
export function Scrim({ shift, height }: Placing & { height: number }) {
  const opacity = shift.interpolate({ inputRange: [0, height], outputRange: [1, 0], extrapolate: 'clamp' });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]} />;
}

export const SheetPanel = ({ shift, style, ...rest }: Placing & ViewProps) => (
  <Animated.View {...rest} style={[styles.panel, style, { transform: [{ translateY: shift }] }]} />
);

/** The empty shape of a sheet that has closed, on its way out. */
export function SheetSlidingOut({ height, offset }: ClosedSheet) {
  const [shift] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const slide = easeTo(shift, height);
    slide.start(({ finished }) => finished && useSheets.setState({ slidingOut: undefined }));
    return slide.stop;
  }, [shift, height]);
  return (
    <View aria-hidden style={[sheetStyles.layer, styles.slidingOut]}>
      <Scrim shift={shift} height={height} />
      <SheetPanel shift={shift} style={{ height }} />
    </View>
  );
}

export const sheetStyles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', alignItems: 'center' },
});

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, pointerEvents: 'none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.pageWidth,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  slidingOut: { overflow: 'hidden', pointerEvents: 'none' },
});
