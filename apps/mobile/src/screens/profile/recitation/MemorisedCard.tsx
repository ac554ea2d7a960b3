import { type Memorisation, passedJuz } from '@pesantren/contract';
import { amountOf, extentOf, finishedJuz, JUZ_COUNT, juzShares, mergeSpans } from '@pesantren/islamic';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors } from '../../../theme';
import { amountText, numberText, rangeText } from '../../../utils/recordText';

const SIZE = 84;
const ring = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 5, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * ring.r;

/** Rounded down, so that 100% means finished. A start is never 0%. */
export const shareText = (share: number): string =>
  share > 0 && share < 0.01 ? '<1%' : `${Math.floor(share * 100 + 1e-9)}%`;

/** `1–13, 28–30` */
const runsText = (juz: number[]) =>
  mergeSpans(juz.map((number) => [number, number]))
    .map((run) => rangeText(...run))
    .join(', ');

export function MemorisedCard({
  memorisation: { juz, verses, spans, exams },
}: {
  memorisation: Memorisation;
}) {
  const amount = amountOf(extentOf(spans));
  const isInJuz = amount.unit === 'juz';
  const shares = juzShares(spans);
  // Against the whole Quran a beginner's ring would look empty, so it shows the juz in hand.
  const share = isInJuz ? juz / JUZ_COUNT : Math.max(...shares);
  const [finished, passed] = [finishedJuz(spans), passedJuz(exams)];
  return (
    <Card>
      <Inline gap="l">
        <View style={styles.ring}>
          <Svg width={SIZE} height={SIZE} style={styles.drawing} aria-hidden>
            <Circle {...ring} stroke={colors.accentTint} />
            <Circle
              {...ring}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </Svg>
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {shareText(share)}
          </Text>
          {!isInJuz && (
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {t('profile.recitation.juz', { number: shares.indexOf(share) + 1 })}
            </Text>
          )}
        </View>
        <Stack fills gap="none">
          <Text variant="title">
            {isInJuz
              ? t('profile.recitation.progress', { juz: numberText(amount.count) })
              : amountText(amount)}
          </Text>
          <Text variant="caption">
            {amount.unit === 'verses'
              ? t('recitation.soFar')
              : t('profile.recitation.verses', { verses: numberText(verses) })}
          </Text>
          {finished.length > 0 && (
            <Text variant="caption">{t('profile.recitation.finished', { list: runsText(finished) })}</Text>
          )}
          {passed.length > 0 && (
            <Text variant="caption">{t('recitation.passed', { list: runsText(passed) })}</Text>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
