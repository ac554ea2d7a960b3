import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { create } from 'zustand';

export const MOTION_MS = 200;

/** False under the phone's "reduce motion", and until the phone has said. */
export const useMayMove = create(() => false);

const follow = (isReduced: boolean) => useMayMove.setState(!isReduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export const easeTo = (value: Animated.Value, toValue: number, duration = MOTION_MS) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.quad),
    useNativeDriver: Platform.OS !== 'web',
  });

/** Glides there, or jumps under "reduce motion". */
export const moveTo = (value: Animated.Value, toValue: number, onArrival?: () => void): void =>
  easeTo(value, toValue, useMayMove.getState() ? MOTION_MS : 0).start(
    ({ finished }) => finished && onArrival?.(),
  );
