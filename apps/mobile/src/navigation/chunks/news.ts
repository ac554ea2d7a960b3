export { AnnouncementScreen } from '../../screens/news/AnnouncementScreen';
export { NewsScreen } from '../../screens/news/NewsScreen';
export { WriteAnnouncementScreen } from '../../screens/news/WriteAnnouncementScreen';
