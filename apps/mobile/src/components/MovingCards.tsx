import {
  createContext,
  type PropsWithChildren,
  type RefObject,
  useCallback,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';
import { useHold } from '../hooks/useHold';
import { sizes } from '../theme';
import { type Band, TapCover } from './TapCover';

interface Page {
  content: RefObject<View | null>;
  /** One for each card. */
  checks: Set<() => void>;
  cover: (band: Band) => void;
}

const PageContext = createContext<Page | undefined>(undefined);

function spanning(a: Band, b: Band = a): Band {
  const top = Math.min(a.top, b.top);
  return { top, height: Math.max(a.top + a.height, b.top + b.height) - top };
}

/** A page's content, in which a card that has just moved takes no taps. */
export function MovingCards({ content, children }: PropsWithChildren<Pick<Page, 'content'>>) {
  const [covered, hold] = useHold<Band>();
  const page = useMemo<Page>(
    () => ({ content, checks: new Set(), cover: (band) => hold((before) => spanning(band, before)) }),
    [content, hold],
  );
  // A browser reports that a view changed size but not that it moved, so the page's size sets off the checks.
  return (
    <View ref={content} collapsable={false} onLayout={() => page.checks.forEach((check) => check())}>
      <PageContext value={page}>{children}</PageContext>
      {covered && <TapCover band={covered} />}
    </View>
  );
}

/** A ref for a card whose place on the page is watched. */
export function useMovingCard() {
  const page = useContext(PageContext);
  const card = useRef<View>(null);
  const lastTop = useRef<number>(undefined);
  const check = useCallback(() => {
    if (!page?.content.current) return;
    card.current?.measureLayout(page.content.current, (_x, top, _width, height) => {
      // A screen under another has no size.
      if (!height) return;
      // After a smaller shift, the same control is still under the finger.
      if (Math.abs(top - (lastTop.current ?? top)) > sizes.target / 2) page.cover({ top, height });
      lastTop.current = top;
    });
  }, [page]);
  useLayoutEffect(() => {
    check();
    page?.checks.add(check);
    return () => void page?.checks.delete(check);
  });
  return card;
}
