import type { Passage } from '@pesantren/islamic';
import type { Verse } from '@pesantren/islamic/texts';
import { FlashList } from '@shopify/flash-list';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { currentLanguage, t } from '../../../locales/translate';
import { useReadingMark } from '../../../stores/worship';
import { colors, space } from '../../../theme';
import { ArabicText } from '../ArabicText';

interface Props {
  surah: number;
  verses: Verse[];
  basmalah?: string;
  opensAt: number;
  onJump: (verse: number) => void;
  recited?: Passage;
  footer: ReactNode;
}

// A verse counts as being read once it has held a fair part of the screen for a moment.
const beingRead = { minimumViewTime: 500, viewAreaCoveragePercentThreshold: 20 };

const STEP_BACK = 5;

/**
 * The verses from `opensAt` on. The list starts there and does not scroll there: FlashList guesses the
 * heights that it skips, and then lands on another verse or draws one over the next.
 */
export function VerseList({ surah, verses, basmalah, opensAt, onJump, recited, footer }: Props) {
  const { bottom } = useSafeAreaInsets();
  const opening =
    opensAt > 1 ? (
      <Button
        kind="plain"
        isSmall
        icon={ChevronUpIcon}
        label={t('islamic.quran.earlier')}
        onPress={() => onJump(Math.max(1, opensAt - STEP_BACK))}
      />
    ) : (
      basmalah && <ArabicText>{basmalah}</ArabicText>
    );

  function renderVerse({ item: { number, arabic, meaning } }: { item: Verse }) {
    const isRecited = recited && number >= recited.fromVerse && number <= recited.toVerse;
    return (
      <Stack gap="s" style={styles.verse}>
        <Inline gap="s">
          <Pill label={`${surah}:${number}`} />
          {isRecited && <Pill tone="waiting" label={t('islamic.quran.recited')} />}
        </Inline>
        <ArabicText>{arabic}</ArabicText>
        <Text color="inkOnTint">{meaning[currentLanguage()]}</Text>
      </Stack>
    );
  }

  return (
    <FlashList
      data={verses.slice(opensAt - 1)}
      keyExtractor={({ number }) => String(number)}
      renderItem={renderVerse}
      viewabilityConfig={beingRead}
      onViewableItemsChanged={({ viewableItems: [topmost] }) => {
        if (topmost && !recited)
          void useReadingMark.setState({ lastRead: { surah, verse: topmost.item.number } });
      }}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      ListHeaderComponent={opening ? <View style={styles.opening}>{opening}</View> : null}
      ListFooterComponent={
        <Stack style={{ padding: space.gutter, paddingBottom: bottom + space.l }}>
          {footer}
          <Text variant="caption" isCentred>
            {t('islamic.quran.credit')}
          </Text>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  verse: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.l,
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  opening: { alignItems: 'center', padding: space.xs, backgroundColor: colors.accentTint },
});
