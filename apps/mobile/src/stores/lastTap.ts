import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** A little longer than the gap in a double tap. */
export const HOLD_MS = 450;

/** How far down the window the shield is, while there is one. */
export const useTapShield = create<{ y?: number }>(() => ({}));

let lastTap: { control?: string; y?: number } = {};
let lifting: ReturnType<typeof setTimeout> | undefined;

/** A press by keyboard or screen reader has no place. */
export function noteTap(event: GestureResponderEvent | undefined, control?: string): void {
  lastTap = { control, y: event?.nativeEvent.pageY };
}

export const wasTappedLast = (control: string): boolean => lastTap.control === control;

/** What was under the finger has gone, so the second half of a double tap must not reach what is there now. */
export function shieldLastTap(): void {
  if (!lastTap.y) return;
  useTapShield.setState({ y: lastTap.y });
  clearTimeout(lifting);
  lifting = setTimeout(() => useTapShield.setState({ y: undefined }), HOLD_MS);
}
