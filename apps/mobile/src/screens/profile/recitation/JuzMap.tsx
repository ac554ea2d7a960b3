import { juzCoverage, juzShares, type Span, type SurahCoverage } from '@pesantren/islamic';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Card, Rows } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, sizes, space } from '../../../theme';
import { joinWithDots, passageText, versesText } from '../../../utils/recordText';
import { shareText } from './MemorisedCard';

const COLUMNS = 6;

function SurahRow({ coverage }: { coverage: SurahCoverage }) {
  const { knownVerses, fromVerse, toVerse, gaps } = coverage;
  const count = toVerse - fromVerse + 1;
  return (
    <Stack gap="none" style={styles.surah}>
      <Row
        title={passageText(coverage)}
        caption={joinWithDots(
          t('profile.recitation.known', { known: knownVerses, count }),
          knownVerses > 0 &&
            gaps.length > 0 &&
            t('profile.recitation.gaps', { verses: gaps.map(versesText).join(', ') }),
        )}
        trailing={!gaps.length && <Pill label={t('profile.recitation.whole')} />}
      />
      <Meter share={knownVerses / count} />
    </Stack>
  );
}

export function JuzMap({ spans }: { spans: Span[] }) {
  const [openJuz, setOpenJuz] = useState<number>();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {t('profile.recitation.map')}
      </Text>
      <View style={styles.grid}>
        {juzShares(spans).map((share, index) => (
          <Tappable
            key={index}
            aria-label={`${t('profile.recitation.juz', { number: index + 1 })}: ${shareText(share)}`}
            onPress={() => setOpenJuz(index + 1)}
            style={[styles.juz, share === 1 && styles.whole]}
          >
            {share > 0 && share < 1 && <View style={[styles.part, { width: `${share * 100}%` }]} />}
            <Text
              variant="label"
              color={share === 1 ? 'white' : share ? 'ink' : 'inkOnTint'}
              maxFontSizeMultiplier={1.5}
            >
              {index + 1}
            </Text>
          </Tappable>
        ))}
      </View>
      <Text variant="caption">{t('profile.recitation.mapHint')}</Text>
      {openJuz && (
        <Sheet title={t('profile.recitation.juz', { number: openJuz })} onClose={() => setOpenJuz(undefined)}>
          <Rows>
            {juzCoverage(spans, openJuz).map((coverage) => (
              <SurahRow key={coverage.surah} coverage={coverage} />
            ))}
          </Rows>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  juz: {
    width: `${90 / COLUMNS}%`,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  whole: { backgroundColor: colors.accentInk },
  part: { position: 'absolute', left: 0, top: 0, bottom: 0, minWidth: 3, backgroundColor: colors.accentSoft },
  surah: { paddingBottom: space.m },
});
