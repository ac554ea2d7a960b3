import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { t } from '../../locales/translate';

const sources = [
  'quran',
  'indonesian',
  'english',
  'font',
  'hadith',
  'prayerTimes',
  'cities',
  'qibla',
  'hijri',
] as const;

export function SourcesScreen() {
  return (
    <Screen title={t('islamic.sources.title')}>
      <Rows>
        {sources.map((source) => (
          <Row
            key={source}
            title={t(`islamic.sources.${source}.of`)}
            caption={t(`islamic.sources.${source}.credit`)}
          />
        ))}
      </Rows>
    </Screen>
  );
}
