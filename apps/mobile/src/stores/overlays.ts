import { create } from 'zustand';

interface Confirmation {
  title: string;
  text?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ToastMessage {
  text: string;
  isFailure?: boolean;
  /** A plain confirmation, such as "Saved", does not replace it. */
  isSticky?: boolean;
  onPress?: () => void;
}

export const useOverlays = create<{
  confirmation?: Confirmation & { answer: (isConfirmed: boolean) => void };
  toast?: ToastMessage;
}>(() => ({}));

export function showToast(text: string, options?: Omit<ToastMessage, 'text'>): void {
  if (options?.isFailure || options?.isSticky || !useOverlays.getState().toast?.isSticky)
    useOverlays.setState({ toast: { text, ...options } });
}

/** Whoever taps on has seen the confirmation, which would otherwise cover the top of what opens next. */
export function dropConfirmingToast(): void {
  const { toast } = useOverlays.getState();
  if (toast && !toast.isFailure && !toast.onPress) useOverlays.setState({ toast: undefined });
}

/** Asks in a sheet, since `Alert.alert` does nothing on the web. */
export const askToConfirm = (question: Confirmation) =>
  new Promise<boolean>((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useOverlays.setState({ confirmation: undefined });
      resolve(isConfirmed);
    };
    useOverlays.setState({ confirmation: { ...question, answer } });
  });
