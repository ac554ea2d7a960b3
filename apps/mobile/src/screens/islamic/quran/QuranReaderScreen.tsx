import { shape } from '@pesantren/contract';
import { SURAH_COUNT, surahName, verseCount } from '@pesantren/islamic';
import { StackActions, useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import HashIcon from 'lucide-react-native/icons/hash';
import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/TextFields';
import { Frame } from '../../../components/Frame';
import { IconButton } from '../../../components/IconButton';
import { LoadFailure, Skeleton } from '../../../components/Loaded';
import { Placeholder } from '../../../components/Placeholder';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { TopBar } from '../../../components/TopBar';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { type Texts, useBundledTexts } from '../bundledTexts';
import { VerseList } from './VerseList';

interface Props {
  surah: number;
  verse?: number;
  /** Marks `verse` to this one as a student's recitation. Following that leaves the reader's own place alone. */
  toVerse?: number;
}

function VerseJumpSheet({
  surah,
  onJump,
  onClose,
}: {
  surah: number;
  onJump: (verse: number) => void;
  onClose: () => void;
}) {
  const last = verseCount(surah);
  const form = useEntryForm({
    schema: shape.object({ verse: shape.integer(1, last) }),
    initial: {},
    async send({ verse }) {
      onJump(verse);
      onClose();
    },
  });
  return (
    <Sheet title={t('islamic.quran.goTo')} onClose={onClose}>
      <NumberField
        form={form}
        name="verse"
        label={t('islamic.quran.verseNumber', { last })}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('islamic.quran.open')} />
    </Sheet>
  );
}

function SurahReader({ surah, verse = 1, toVerse }: Props) {
  const { dispatch } = useNavigation();
  const [isJumping, setJumping] = useState(false);
  // Counted, so that a jump to the verse that the list began with returns there too.
  const [opening, setOpening] = useState({ verse, jumps: 0 });
  const jumpTo = (target: number) => setOpening({ verse: target, jumps: opening.jumps + 1 });
  const text = useBundledTexts(
    useCallback(
      ({ loadSurah, loadBasmalah }: Texts) => Promise.all([loadSurah(surah), loadBasmalah(surah)]),
      [surah],
    ),
  );
  const nextSurah = surah < SURAH_COUNT && (
    <Button
      kind="outline"
      label={t('islamic.quran.next', { surah: surahName(surah + 1) })}
      onPress={() => dispatch(StackActions.replace('QuranReader', { surah: surah + 1 }))}
    />
  );
  return (
    <Frame>
      <TopBar
        title={surahName(surah)}
        subtitle={joinWithDots(
          `${t('islamic.quran.surah')} ${surah}`,
          t('islamic.quran.verses', { count: verseCount(surah) }),
        )}
        action={
          <IconButton icon={HashIcon} label={t('islamic.quran.goTo')} onPress={() => setJumping(true)} />
        }
      />
      {text.data ? (
        <VerseList
          key={opening.jumps}
          surah={surah}
          verses={text.data[0]}
          basmalah={text.data[1]}
          opensAt={opening.verse}
          onJump={jumpTo}
          recited={toVerse ? { surah, fromVerse: verse, toVerse } : undefined}
          footer={nextSurah}
        />
      ) : (
        <ScrollBody>{text.error ? <LoadFailure {...text} /> : <Skeleton />}</ScrollBody>
      )}
      {isJumping && <VerseJumpSheet surah={surah} onJump={jumpTo} onClose={() => setJumping(false)} />}
    </Frame>
  );
}

export function QuranReaderScreen({ surah, verse = 1, toVerse }: Props) {
  if (Number.isInteger(verse) && verse >= 1 && verse <= verseCount(surah))
    return <SurahReader key={`${surah}:${verse}`} surah={surah} verse={verse} toVerse={toVerse} />;
  return (
    <Screen title={t('islamic.quran.title')}>
      <Placeholder icon={BookOpenIcon} tone="neutral" title={t('islamic.quran.noSuchVerse')} />
    </Screen>
  );
}
