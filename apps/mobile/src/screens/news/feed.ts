import type { Announcement, AnnouncementType } from '@pesantren/contract';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import { type Pages, usePages } from '../../hooks/usePages';
import { type Resource, useResource } from '../../hooks/useResource';
import { isDenial } from '../../services/callError';
import type { Tone } from '../../theme';
export const typeLooks = {
  announcement: { icon: MegaphoneIcon, tone: 'good' },
  news: { icon: NewspaperIcon, tone: 'info' },
  schedule: { icon: CalendarDaysIcon, tone: 'waiting' },
} as const satisfies Record<AnnouncementType, { icon: LucideIcon; tone: Tone }>;

// Home loads the whole feed, texts included. Without signal, a filter or an item that was never opened is read from it.

export function useFeed(type?: AnnouncementType): Pages<Announcement> {
  const whole = usePages('listNews', {});
  const filtered = usePages('listNews', { type });
  if (!type || !whole.data || (filtered.data && !filtered.error)) return filtered;
  return { ...filtered, data: whole.data.filter((item) => item.type === type), updatedAt: whole.updatedAt };
}

export function useAnnouncement(id: string): Resource<Announcement> {
  const whole = useFeed();
  const own = useResource('getAnnouncement', { id });
  const listed = whole.data?.find((item) => item.id === id);
  if (!listed || isDenial(own.error) || (own.data && !own.error)) return own;
  return { ...own, data: listed, updatedAt: whole.updatedAt };
}
