import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import { AnnouncementScreen } from '../../screens/news/AnnouncementScreen';
import { LatestNews } from '../../screens/news/LatestNews';
import { NewsScreen } from '../../screens/news/NewsScreen';
import { WriteAnnouncementScreen } from '../../screens/news/WriteAnnouncementScreen';
import type { RouteTable } from '../route';

export const newsRoutes = {
  News: {
    screen: NewsScreen,
    path: 'news',
    feature: 'news',
    tab: { label: 'news.tab', icon: NewspaperIcon, order: 30 },
    homeCard: { component: LatestNews, order: 10 },
  },
  Announcement: { screen: AnnouncementScreen, path: 'news/:id', feature: 'news' },
  WriteAnnouncement: {
    screen: WriteAnnouncementScreen,
    roles: ['admin'],
    feature: 'news',
    tool: { group: 'families', label: 'news.write', icon: MegaphoneIcon, order: 200 },
  },
} satisfies RouteTable;
