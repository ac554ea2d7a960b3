import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../theme';
import { MovingCards } from './MovingCards';

interface Viewport {
  /** Scrolls just far enough to show the view. */
  reveal: (view: View | null) => void;
  /** Reveals the view again whenever the room changes, as when the keyboard opens. */
  keep: (view: View | null) => void;
}

export const ViewportContext = createContext<Viewport | undefined>(undefined);

/** A ref for a view that is scrolled into sight at each new `occasion`, unless that is falsy. */
export function useScrollIntoView(occasion: unknown) {
  const viewport = useContext(ViewportContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (occasion) viewport?.reveal(view.current);
  }, [occasion, viewport]);
  return view;
}

/** A ScrollView whose content can ask to be in sight. */
export function Scroller({ onScroll, children, ...rest }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const kept = useRef<View>(null);

  const viewport = useMemo<Viewport>(
    () => ({
      reveal(view) {
        if (!content.current) return;
        view?.measureLayout(content.current, (_x, y, _width, height) => {
          const { top, height: room } = shown.current;
          const nearest = Math.min(y - space.s, Math.max(top, y + height + space.s - room));
          if (room && nearest !== top) scrollView.current?.scrollTo({ y: Math.max(0, nearest) });
        });
      },
      keep: (view) => void (kept.current = view),
    }),
    [],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        shown.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        viewport.reveal(kept.current);
      }}
      {...rest}
    >
      <MovingCards content={content}>
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </MovingCards>
    </ScrollView>
  );
}
