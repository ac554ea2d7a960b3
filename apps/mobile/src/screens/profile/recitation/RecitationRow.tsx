import { divisionsOf, type Recitation, type RecitationKind } from '@pesantren/contract';
import { verseCount } from '@pesantren/islamic';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookOpenTextIcon from 'lucide-react-native/icons/book-open-text';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { RecitationPill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsFeatureOn } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { colors, radii, space } from '../../../theme';
import { joinWithDots, passageText, rangeText, recitationKindText } from '../../../utils/recordText';
import { dayText } from '../../../utils/timeText';
import { daysSince } from './ageText';

const FRESH_DAYS = 14;

const kindIcons: Record<RecitationKind, LucideIcon> = {
  memorisation: BookOpenIcon,
  review: RepeatIcon,
  reading: BookOpenTextIcon,
};

export function RecitationRow({ recitation }: { recitation: Recitation }) {
  const { navigate } = useNavigation();
  const hasReader = useIsFeatureOn('islamic');
  const { kind, isExam, date, grade, surah, fromVerse, toSurah, comment } = recitation;
  const whole = divisionsOf(recitation);
  // The reader shows one surah at a time.
  const toVerse = toSurah ? verseCount(surah) : recitation.toVerse;
  return (
    <View>
      <Row
        icon={isExam ? BadgeCheckIcon : kindIcons[kind]}
        title={passageText(recitation)}
        caption={joinWithDots(
          dayText(date),
          recitationKindText(recitation),
          whole?.division === 'page' && t('recitation.pages', { range: rangeText(whole.first, whole.last) }),
        )}
        trailing={<RecitationPill grade={grade} isExam={isExam} />}
        onPress={hasReader ? () => navigate('QuranReader', { surah, verse: fromVerse, toVerse }) : undefined}
      />
      {comment ? (
        <View style={styles.comment}>
          <Text variant="caption" color="inkOnTint">
            {`${t('recitation.comment')}: ${comment}`}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** The teacher's latest word, which the history would leave below the map. */
export function LatestComment({ recitations }: { recitations: readonly Recitation[] }) {
  const latest = recitations.find(({ comment, date }) => comment && daysSince(date) <= FRESH_DAYS);
  if (!latest) return null;
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="strong">
          {t('recitation.comment')}
        </Text>
        <Text>{`“${latest.comment}”`}</Text>
        <Text variant="caption">{joinWithDots(passageText(latest), dayText(latest.date))}</Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  comment: {
    marginBottom: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radii.tile,
    backgroundColor: colors.well,
  },
});
