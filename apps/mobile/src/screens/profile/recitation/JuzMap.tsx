import type { JuzExam, JuzReview, Memorisation } from '@pesantren/contract';
import { juzCoverage, juzShares, type SurahCoverage } from '@pesantren/islamic';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Card, Rows } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { RecitationPill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, sizes, space } from '../../../theme';
import { joinWithDots, surahsText, versesText } from '../../../utils/recordText';
import { dateText } from '../../../utils/timeText';
import { ageText, agoText } from './ageText';
import { shareText } from './MemorisedCard';

const COLUMNS = 5;

function SurahRow({ coverage }: { coverage: SurahCoverage }) {
  const { knownVerses, fromVerse, toVerse, gaps } = coverage;
  const count = toVerse - fromVerse + 1;
  return (
    <Stack gap="none" style={styles.surah}>
      <Row
        title={surahsText(coverage)}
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

interface Juz {
  number: number;
  share: number;
  review?: JuzReview;
  exam?: JuzExam;
}

const reviewText = ({ date, isWhole }: JuzReview) =>
  t(isWhole ? 'recitation.map.reviewed' : 'recitation.map.partlyReviewed', { when: agoText(date) });

function JuzTile({ juz: { number, share, review, exam }, onPress }: { juz: Juz; onPress: () => void }) {
  const ink = share === 1 ? 'white' : share ? 'ink' : 'inkOnTint';
  const inWords = [
    `${t('profile.recitation.juz', { number })}: ${shareText(share)}`,
    exam && `${t('recitation.exam')}: ${t(`recitation.result.${exam.grade}`)}`,
    review && reviewText(review),
  ];
  return (
    <View style={styles.cell}>
      <Tappable
        aria-label={joinWithDots(...inWords)}
        onPress={onPress}
        style={[styles.juz, share === 1 && styles.whole, review && styles.aboveAge]}
      >
        {share > 0 && share < 1 && <View style={[styles.part, { width: `${share * 100}%` }]} />}
        <Inline gap="none">
          <Text variant="strong" color={ink} maxFontSizeMultiplier={1.3}>
            {number}
          </Text>
          {exam && exam.grade !== 'repeat' && (
            <BadgeCheckIcon size={16} color={colors[ink]} style={styles.badge} />
          )}
        </Inline>
      </Tappable>
      {review && (
        <Text
          aria-hidden
          isCentred
          style={styles.age}
          variant="caption"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {ageText(review.date)}
        </Text>
      )}
    </View>
  );
}

function JuzRecords({ juz: { review, exam } }: { juz: Juz }) {
  return (
    <Rows>
      <Row
        icon={BadgeCheckIcon}
        tone={exam ? 'good' : 'neutral'}
        title={t(exam ? 'recitation.exam' : 'recitation.map.noExam')}
        caption={exam && dateText(exam.date)}
        trailing={exam && <RecitationPill grade={exam.grade} isExam />}
      />
      <Row
        icon={RepeatIcon}
        tone={review ? 'good' : 'neutral'}
        title={review ? reviewText(review) : t('recitation.map.noReview')}
        caption={review && dateText(review.date)}
      />
    </Rows>
  );
}

export function JuzMap({
  memorisation: { spans, reviews = [], exams = [] },
}: {
  memorisation: Memorisation;
}) {
  const [openNumber, setOpenNumber] = useState(0);
  const everyJuz = juzShares(spans).map((share, index): Juz => ({
    number: index + 1,
    share,
    review: reviews.find(({ juz }) => juz === index + 1),
    exam: exams.find(({ juz }) => juz === index + 1),
  }));
  const open = everyJuz[openNumber - 1];
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {t('profile.recitation.map')}
      </Text>
      <View style={styles.grid}>
        {everyJuz.map((juz) => (
          <JuzTile key={juz.number} juz={juz} onPress={() => setOpenNumber(juz.number)} />
        ))}
      </View>
      <Stack gap="xs">
        {exams.some(({ grade }) => grade !== 'repeat') && (
          <Inline gap="xs">
            <BadgeCheckIcon size={16} color={colors.accentInk} />
            <Text variant="caption">{t('recitation.map.passedKey')}</Text>
          </Inline>
        )}
        {reviews.length > 0 && <Text variant="caption">{t('recitation.map.ageKey')}</Text>}
        <Text variant="caption">{t('profile.recitation.mapHint')}</Text>
      </Stack>
      {open && (
        <Sheet title={t('profile.recitation.juz', { number: open.number })} onClose={() => setOpenNumber(0)}>
          <JuzRecords juz={open} />
          <Rows>
            {juzCoverage(spans, open.number).map((coverage) => (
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
  cell: { width: `${92 / COLUMNS}%` },
  juz: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  whole: { backgroundColor: colors.accentInk },
  part: { position: 'absolute', left: 0, top: 0, bottom: 0, minWidth: 3, backgroundColor: colors.accentSoft },
  aboveAge: { paddingBottom: space.l },
  // It lies over the tile, whose name says it in full words.
  age: { position: 'absolute', left: 0, right: 0, bottom: 6, pointerEvents: 'none' },
  badge: { marginLeft: 2 },
  surah: { paddingBottom: space.m },
});
