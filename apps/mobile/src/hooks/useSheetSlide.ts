import { useId, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Dimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { moveTo, useMayMove } from '../stores/motion';
import { useSheets } from '../stores/sheets';
import { space } from '../theme';
import { isFlung } from '../utils/fling';

/** A sheet slides in once its height is known, follows a finger that drags it down, and slides out when it goes. */
export function useSheetSlide(onClose: () => void) {
  const id = useId();
  const [outOfSight] = useState(() => Dimensions.get('window').height);
  const [shift] = useState(() => new Animated.Value(useMayMove.getState() ? outOfSight : 0));
  const [height, setHeight] = useState<number>();
  const last = useRef({ id, height: 0, offset: 0 });

  useLayoutEffect(
    () => () => {
      if (useMayMove.getState() && last.current.height) useSheets.setState({ slidingOut: last.current });
    },
    [],
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!last.current.height) {
      shift.setValue(layout.height);
      moveTo(shift, 0);
      setHeight(layout.height);
    }
    last.current.height = layout.height;
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.m)
    .onUpdate(({ translationY }) => {
      if (useMayMove.getState()) shift.setValue(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isLetGo) => {
      last.current.offset = Math.max(0, translationY);
      // It goes back up in any case, since a sheet with typed text first asks whether to close.
      moveTo(shift, 0, () => (last.current.offset = 0));
      if (isLetGo && translationY > 0 && isFlung(translationY, velocityY)) onClose();
    });

  return { shift, height: height ?? outOfSight, onLayout, drag };
}
