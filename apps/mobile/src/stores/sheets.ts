import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { MOTION_MS } from './motion';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

export interface ClosedSheet {
  id: string;
  height: number;
  /** How far it had been dragged down. */
  offset: number;
}

export const useSheets = create<{
  /** The lowest first. It owns the one Modal, in which the others are drawn too. */
  open: (SheetProps & { id: string })[];
  /** iOS presents no Modal while another is being dismissed. */
  isModalClosing: boolean;
  slidingOut?: ClosedSheet;
}>(() => ({ open: [], isModalClosing: false }));

export function showSheet(id: string, props: SheetProps): void {
  const open = [...useSheets.getState().open];
  const place = open.findIndex((sheet) => sheet.id === id);
  open[place < 0 ? open.length : place] = { id, ...props };
  useSheets.setState({ open });
}

export function removeSheet(id: string): void {
  const { open } = useSheets.getState();
  useSheets.setState({ open: open.filter((sheet) => sheet.id !== id) });
  if (Platform.OS !== 'ios' || open[0]?.id !== id) return;
  useSheets.setState({ isModalClosing: true });
  setTimeout(() => useSheets.setState({ isModalClosing: false }), MOTION_MS);
}

export const useHasModal = () => useSheets(({ open, isModalClosing }) => open.length > 0 && !isModalClosing);
