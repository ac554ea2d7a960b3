import type { Memorisation } from '@pesantren/contract';
import { JUZ_COUNT, juzShares, roundJuz } from '@pesantren/islamic';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors } from '../../../theme';
import { numberText } from '../../../utils/recordText';

const SIZE = 84;
const ring = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 5, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * ring.r;

/** Rounded down, so that 100% means finished. */
export const shareText = (share: number): string => `${Math.floor(share * 100 + 1e-9)}%`;

export function MemorisedCard({ memorisation: { juz, verses, spans } }: { memorisation: Memorisation }) {
  const share = juz / JUZ_COUNT;
  const finished = juzShares(spans).flatMap((ofJuz, index) => (ofJuz === 1 ? [index + 1] : []));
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
        </View>
        <Stack fills gap="none">
          <Text variant="title">{t('profile.recitation.progress', { juz: numberText(roundJuz(juz)) })}</Text>
          <Text variant="caption">{t('profile.recitation.verses', { verses: numberText(verses) })}</Text>
          {finished.length > 0 && (
            <Text variant="caption">{t('profile.recitation.finished', { list: finished.join(', ') })}</Text>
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
