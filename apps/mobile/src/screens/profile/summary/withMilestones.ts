import { instantAt, type Milestone, type SchoolZone, type TimelineEntry } from '@pesantren/contract';

export type TimelineLine = TimelineEntry | { id: string; at: string; milestone: Milestone };

/**
 * Puts each milestone at the start of its day. While the timeline has more pages, those older than
 * its last entry wait, or they would stand above records that came after them.
 */
export function withMilestones(
  entries: readonly TimelineEntry[],
  milestones: readonly Milestone[],
  { hasMore, zone }: { hasMore: boolean; zone: SchoolZone },
): TimelineLine[] {
  const oldest = hasMore ? (entries[entries.length - 1]?.at ?? '') : '';
  const due = milestones
    .map((milestone, index) => ({
      id: `milestone ${index}`,
      at: instantAt(milestone.date, '00:00', zone),
      milestone,
    }))
    .filter(({ at }) => at > oldest);
  return [...entries, ...due].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
