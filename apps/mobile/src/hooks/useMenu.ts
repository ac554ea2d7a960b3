import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, createContext, useContext } from 'react';
import type { TextKey } from '../locales/translate';

/** A tool's order counts on across the groups, from 100 for the first: Home shows the lowest. */
export const toolGroups = ['students', 'families', 'finance', 'school', 'teaching', 'care'] as const;

interface MenuEntry {
  label: TextKey;
  icon: LucideIcon;
  order: number;
}

/** Where a screen is offered. */
export interface Placement {
  tab?: MenuEntry;
  /** On Home. */
  tile?: MenuEntry;
  /** On the Staff tab. */
  tool?: MenuEntry & { group: (typeof toolGroups)[number] };
  /** A block on Home: above the tiles if its order is negative, else below. */
  homeCard?: { component: ComponentType; order: number };
  /** Figures inside the student's dark card on Home. */
  studentFigures?: { component: ComponentType<{ studentId: string }>; order: number };
}

/** The screens that this user may open, from the route table. */
export const MenuContext = createContext<(Placement & { name: string; open: () => void })[]>([]);

export const useMenu = <Place extends keyof Placement>(place: Place) =>
  useContext(MenuContext)
    .flatMap((route) => {
      const entry: Placement[Place] = route[place];
      return entry ? [{ ...entry, name: route.name, open: route.open }] : [];
    })
    .sort((a, b) => a.order - b.order);

/** The function that opens a screen without parameters, if this user may. */
export const useOpener = (name: string) => useContext(MenuContext).find((route) => route.name === name)?.open;
