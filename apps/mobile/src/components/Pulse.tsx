import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { easeTo, useMayMove } from '../stores/motion';
import { pulse } from '../theme';

/** Fades its children in and out. */
export function Pulse(props: ViewProps) {
  const [opacity] = useState(() => new Animated.Value(1));
  const mayMove = useMayMove();
  useEffect(() => {
    if (!mayMove) return;
    const loop = Animated.loop(
      Animated.sequence([pulse.opacity, 1].map((to) => easeTo(opacity, to, pulse.ms))),
    );
    // A short wait ends before the pulse could take time from it.
    const timer = setTimeout(() => loop.start(), pulse.ms / 2);
    return () => {
      clearTimeout(timer);
      loop.stop();
    };
  }, [opacity, mayMove]);
  return <Animated.View {...props} style={{ opacity }} />;
}
