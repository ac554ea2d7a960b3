import type { Profile } from '@pesantren/contract';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { markSeen } from '../../stores/switcher';
import type { ProfileTab } from './tabs';

/** A section counts as seen once its tab is open, and all do once the profile is left. */
export function useSeenMarks(profile: Profile | undefined, tab: ProfileTab): void {
  const shown = useRef(new Map<string, Profile>());
  useEffect(() => {
    if (!profile) return;
    if (tab === 'summary') shown.current.set(profile.student.id, profile);
    else markSeen(profile, [tab]);
  }, [profile, tab]);

  useEffect(() => {
    const summaries = shown.current;
    const markAll = () => summaries.forEach((summary) => markSeen(summary, summary.sections));
    const leavingTheApp = AppState.addEventListener('change', (state) => state === 'background' && markAll());
    return () => {
      leavingTheApp.remove();
      markAll();
    };
  }, []);
}
