import { createContext, useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../theme';
import { MovingCards } from './MovingCards';

interface Viewport {
  /** Scrolls just far enough to show the view. */
  reveal: (view: View | null) => void;
  /** Reveals the view again whenever the room changes, as when the keyboard opens. */
  keep: (view: View | null) => void;
  /** Calls back once, when the view comes into sight. Returns the function that stops waiting. */
  whenSeen: (view: View | null, onSeen: () => void) => () => void;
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

/** Whether the view that takes this ref has been in sight yet. */
export function useHasBeenSeen() {
  const viewport = useContext(ViewportContext);
  const view = useRef<View>(null);
  const [isSeen, setSeen] = useState(!viewport);
  useEffect(() => viewport?.whenSeen(view.current, () => setSeen(true)), [viewport]);
  return [view, isSeen] as const;
}

/** A ScrollView whose content can ask to be in sight. */
export function Scroller({ onScroll, children, ...rest }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const kept = useRef<View>(null);
  const unseen = useRef(new Map<() => void, View | null>());

  const lookAt = useCallback((view: View | null, onSeen: () => void) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: room } = shown.current;
      if (height && y < top + room && y + height > top && unseen.current.delete(onSeen)) onSeen();
    });
  }, []);
  const lookAround = () => unseen.current.forEach(lookAt);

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
      whenSeen(view, onSeen) {
        unseen.current.set(onSeen, view);
        lookAt(view, onSeen);
        return () => void unseen.current.delete(onSeen);
      },
    }),
    [lookAt],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        shown.current.top = event.nativeEvent.contentOffset.y;
        lookAround();
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        viewport.reveal(kept.current);
        lookAround();
      }}
      onContentSizeChange={lookAround}
      {...rest}
    >
      <MovingCards content={content}>
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </MovingCards>
    </ScrollView>
  );
}
