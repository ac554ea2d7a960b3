import { DAY_MS, later, type Profile, type ProfileSection, profileSections } from '@pesantren/contract';
import { serverNow } from '../services/clock';
import { personalStore } from './personal';

interface Switcher {
  selectedId?: string;
  /** For each linked student, the instant up to which each section of the profile has been seen. */
  seenThrough: Record<string, Record<ProfileSection, string>>;
}

export const useSwitcher = personalStore<Switcher>('switcher', { seenThrough: {} });

export const selectStudent = (selectedId: string) => void useSwitcher.setState({ selectedId });

/** Starts and stops keeping marks as students are linked and unlinked. */
export function followStudents(ids: readonly string[]): void {
  const { seenThrough } = useSwitcher.getState();
  // At a first look the last day is news, not the whole history.
  const dayAgo = later(serverNow(), -DAY_MS);
  const unseen = Object.fromEntries(profileSections.map((section) => [section, dayAgo])) as Record<
    ProfileSection,
    string
  >;
  void useSwitcher.setState({
    seenThrough: Object.fromEntries(ids.map((id) => [id, seenThrough[id] ?? unseen])),
  });
}

export const unseenSections = ({ student, sections, latest }: Profile, { seenThrough }: Switcher) =>
  sections.filter((section) => {
    const seen = seenThrough[student.id];
    return seen && (latest[section] ?? '') > seen[section];
  });

export function markSeen(profile: Profile, sections: readonly ProfileSection[]): void {
  const state = useSwitcher.getState();
  const seen = state.seenThrough[profile.student.id];
  const fresh = unseenSections(profile, state).filter((section) => sections.includes(section));
  if (!seen || !fresh.length) return;
  const marks = Object.fromEntries(fresh.map((section) => [section, profile.latest[section]]));
  void useSwitcher.setState({
    seenThrough: { ...state.seenThrough, [profile.student.id]: { ...seen, ...marks } },
  });
}
