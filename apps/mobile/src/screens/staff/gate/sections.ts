import type { Trip } from './trips';

const kinds = ['room', 'dorm', 'class'] as const;
export type GroupingKind = (typeof kinds)[number];

export interface Section {
  name: string;
  trips: Trip[];
}

/** Only those that the school uses. */
export const kindsIn = (trips: readonly Trip[]): GroupingKind[] =>
  kinds.filter((kind) => kind === 'class' || trips.some((trip) => trip[kind]));

// Making a collator is slow, and `localeCompare` makes one for each pair.
const { compare } = new Intl.Collator('id', { numeric: true });

export function sectionsOf(trips: readonly Trip[], kind: GroupingKind): Section[] {
  const sections = new Map<string, Section>();
  for (const trip of [...trips].sort((a, b) => compare(a.name, b.name))) {
    const name = trip[kind] ?? '';
    const section = sections.get(name) ?? { name, trips: [] };
    sections.set(name, section);
    section.trips.push(trip);
  }
  return [...sections.values()].sort((a, b) => compare(a.name, b.name));
}

export function matching(trips: Trip[], search = ''): Trip[] {
  const words = search.toLowerCase().split(/\s+/);
  return trips.filter(({ name, studentNo }) =>
    words.every((word) => `${name} ${studentNo}`.toLowerCase().includes(word)),
  );
}
