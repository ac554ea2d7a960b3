import { useCallback, useState } from 'react';
import { schoolToday } from '../../services/clock';
import type { RollDraft } from './rollLines';

interface Choice {
  date: string;
  sessionKey?: string;
}

interface State {
  /** `on` is the day on which it was made. */
  pinned?: Choice & { on: string };
  draft?: RollDraft;
}

const untouched: RollDraft = { taps: {} };

const isFromEarlierDay = ({ pinned }: State) => Boolean(pinned && pinned.on !== schoolToday());

/**
 * Which roll is open, and its unsaved taps. A choice of roll ends at midnight. Taps that are unsaved then are
 * `isLeftOver`: they stay with their roll and take no more, until they are saved or discarded.
 */
export function useRollDraft(askedSessionKey?: string) {
  const [state, setState] = useState<State>(() => ({
    pinned: askedSessionKey
      ? { date: schoolToday(), on: schoolToday(), sessionKey: askedSessionKey }
      : undefined,
  }));
  const isOld = isFromEarlierDay(state);
  return {
    pinned: isOld && !state.draft ? undefined : state.pinned,
    draft: state.draft ?? untouched,
    isTouched: Boolean(state.draft),
    isLeftOver: isOld && Boolean(state.draft),
    pin: (choice: Choice) => setState(({ draft }) => ({ draft, pinned: { ...choice, on: schoolToday() } })),
    clear: () => setState(({ pinned }) => ({ pinned })),
    // The first tap of the morning can come before the screen has noticed the new day.
    edit: useCallback(
      (change: (draft: RollDraft) => RollDraft) =>
        setState((before) => {
          if (!isFromEarlierDay(before)) return { ...before, draft: change(before.draft ?? untouched) };
          return before.draft ? { ...before } : { draft: change(untouched) };
        }),
      [],
    ),
  };
}
