import { surahName } from '@pesantren/islamic';
import { useNavigation } from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useCallback } from 'react';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { t } from '../../../locales/translate';
import { useReadingMark } from '../../../stores/worship';
import { type Texts, useBundledTexts } from '../bundledTexts';

export const verseText = ({ surah, verse }: { surah: number; verse: number }) =>
  t('islamic.quran.verseOf', { surah: surahName(surah), verse });

export function ResumeReading() {
  const { navigate } = useNavigation();
  const { lastRead } = useReadingMark();
  const surah = lastRead?.surah;
  // Loaded while the offer is on show, so that the tap has only to draw it.
  useBundledTexts(useCallback(({ loadSurah }: Texts) => (surah ? loadSurah(surah) : undefined), [surah]));
  return (
    lastRead && (
      <Rows>
        <Row
          icon={BookmarkIcon}
          tone="waiting"
          title={t('islamic.quran.resume')}
          caption={verseText(lastRead)}
          onPress={() => navigate('QuranReader', lastRead)}
        />
      </Rows>
    )
  );
}
