import { JUZ_COUNT, surahName, verseCount } from '@pesantren/islamic';
import type { VersePointer } from '@pesantren/islamic/texts';
import { useNavigation } from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '../../../components/inputs/TextBox';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, radii } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { ArabicText } from '../ArabicText';
import { type Texts, useBundledTexts } from '../bundledTexts';
import { ResumeReading, verseText } from './ResumeReading';

const divisions = ['surah', 'juz'] as const;
const allTexts = (texts: Texts) => texts;

function Ordinal({ number }: { number: number }) {
  return (
    <View style={styles.ordinal}>
      <Text variant="label" color="accentInk" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

export function QuranIndexScreen() {
  const { navigate } = useNavigation();
  const [division, setDivision] = useState<(typeof divisions)[number]>('surah');
  const [typed, setTyped] = useState('');
  const { data: texts, ...loading } = useBundledTexts(allTexts);
  const entries: (VersePointer & { juz?: number })[] | undefined =
    texts &&
    (division === 'surah'
      ? texts.searchQuran(typed)
      : Array.from({ length: JUZ_COUNT }, (_, index) => ({
          ...texts.juzOpening(index + 1),
          juz: index + 1,
        })));

  function renderEntry({ juz, ...pointer }: VersePointer & { juz?: number }) {
    const { surah, verse } = pointer;
    const heading = texts?.surahHeading(surah);
    const name = verse ? verseText({ surah, verse }) : surahName(surah);
    const open = () => navigate('QuranReader', pointer);
    if (juz)
      return (
        <Row
          leading={<Ordinal number={juz} />}
          title={`${t('islamic.quran.juz')} ${juz}`}
          caption={name}
          onPress={open}
        />
      );
    return (
      <Row
        leading={<Ordinal number={surah} />}
        title={name}
        caption={joinWithDots(
          t(heading?.isMeccan ? 'islamic.quran.meccan' : 'islamic.quran.medinan'),
          t('islamic.quran.verses', { count: verseCount(surah) }),
        )}
        trailing={heading && <ArabicText isSmall>{heading.arabicName}</ArabicText>}
        onPress={open}
      />
    );
  }

  return (
    <ListScreen
      title={t('islamic.quran.title')}
      below={
        <TabStrip
          tabs={divisions.map((value) => ({ value, label: t(`islamic.quran.${value}`) }))}
          value={division}
          onChange={setDivision}
        />
      }
      header={
        division === 'surah' && (
          <>
            <SearchBox label={t('islamic.quran.search')} value={typed} onChangeText={setTyped} />
            {!typed && <ResumeReading />}
          </>
        )
      }
      pages={{ ...loading, data: entries }}
      renderItem={renderEntry}
      empty={{
        icon: SearchIcon,
        tone: 'neutral',
        title: t('common.noMatch'),
        text: t('islamic.quran.searchHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  ordinal: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
