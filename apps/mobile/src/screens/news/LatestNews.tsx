import { useNavigation } from '@react-navigation/native';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import { Rows, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { t } from '../../locales/translate';
import { dayOfText, weekdayDateText } from '../../utils/timeText';
import { typeLooks, useFeed } from './feed';

export function LatestNews() {
  const navigation = useNavigation();
  const { data } = useFeed();
  // Home says once that there is no signal; a card need not repeat it.
  if (!data) return null;
  return (
    <Section title={t('news.latest')}>
      <Rows>
        {data.slice(0, 3).map((item) => (
          <Row
            key={item.id}
            {...typeLooks[item.type]}
            title={item.title}
            caption={
              item.eventDate
                ? weekdayDateText(item.eventDate)
                : t('news.posted', { day: dayOfText(item.publishedAt) })
            }
            onPress={() => navigation.navigate('Announcement', { id: item.id })}
          />
        ))}
        {!data.length && (
          <Row icon={NewspaperIcon} tone="neutral" title={t('news.empty')} caption={t('news.emptyText')} />
        )}
      </Rows>
    </Section>
  );
}
