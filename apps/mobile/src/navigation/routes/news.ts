import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import { LatestNews } from '../../screens/news/LatestNews';
import { newsScreen } from '../chunks';
import type { RouteTable } from '../route';

export const newsRoutes = {
  News: {
    screen: newsScreen('NewsScreen'),
    path: 'news',
    feature: 'news',
    tab: { label: 'news.tab', icon: NewspaperIcon, order: 30 },
    homeCard: { component: LatestNews, order: 10 },
  },
  Announcement: { screen: newsScreen('AnnouncementScreen'), path: 'news/:id', feature: 'news' },
  WriteAnnouncement: {
    screen: newsScreen('WriteAnnouncementScreen'),
    roles: ['admin'],
    feature: 'news',
    tool: { group: 'families', label: 'news.write', icon: MegaphoneIcon, order: 200 },
  },
} satisfies RouteTable;
