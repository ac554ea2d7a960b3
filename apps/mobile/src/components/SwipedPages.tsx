import { type PropsWithChildren, useLayoutEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { moveTo, useMayMove } from '../stores/motion';
import { space } from '../theme';
import { isFlung } from '../utils/fling';

/** Further than a scroller waits, so that a row of chips keeps its own sideways scroll. */
const SWIPE_STARTS = 24;
const SLIDES_IN_FROM = 80;

interface Props<Page> extends PropsWithChildren {
  pages: readonly Page[];
  value: Page;
  onChange: (page: Page) => void;
}

/** A swipe turns to the next page or the one before. */
export function SwipedPages<Page>({ pages, value, onChange, children }: Props<Page>) {
  const [shift] = useState(() => new Animated.Value(0));
  const isTurning = useRef(false);
  useLayoutEffect(() => {
    if (isTurning.current) moveTo(shift, 0);
    isTurning.current = false;
  }, [shift, value]);
  const pageTowards = (dragged: number) => pages[pages.indexOf(value) - Math.sign(dragged)];

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
    .failOffsetY([-space.m, space.m])
    // The left edge is for going back.
    .hitSlop({ left: -space.gutter })
    .onUpdate(({ translationX, pointerType }) => {
      // A mouse that drags is selecting text.
      if (pointerType === PointerType.MOUSE || !useMayMove.getState()) return;
      shift.setValue(pageTowards(translationX) ? translationX : translationX / 4);
    })
    .onEnd(({ translationX, velocityX, pointerType }, isLetGo) => {
      const page = pageTowards(translationX);
      if (!isLetGo || !page || pointerType === PointerType.MOUSE || !isFlung(translationX, velocityX))
        return moveTo(shift, 0);
      if (useMayMove.getState()) shift.setValue(-Math.sign(translationX) * SLIDES_IN_FROM);
      isTurning.current = true;
      onChange(page);
    });

  return (
    <GestureHandlerRootView style={styles.window}>
      <GestureDetector gesture={swipe} touchAction="auto" userSelect="auto" enableContextMenu>
        <Animated.View style={[styles.page, { transform: [{ translateX: shift }] }]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' }, page: { flex: 1 } });
