import { hasPassed } from '@pesantren/contract';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Inline, Stack } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, space } from '../../../theme';
import { scoreText } from '../../../utils/recordText';
import { changeText, signedText, type SubjectStanding } from './standings';

/** A grade so far has not failed yet. */
export const ShortfallPill = ({ score, passMark, isSoFar }: SubjectStanding) =>
  !hasPassed(score, passMark) && (
    <Pill
      tone="waiting"
      label={t(isSoFar ? 'assessments.family.belowPassMark' : 'profile.academic.notPassed')}
    />
  );

export const GradeMeter = ({ score, passMark }: SubjectStanding) => (
  <Meter share={score / 100} mark={passMark / 100} color={hasPassed(score, passMark) ? 'accent' : 'gold'} />
);

interface Props {
  title: string;
  grade: SubjectStanding;
  caption?: string;
  onPress?: () => void;
}

export function GradeRow({ title, grade, caption, onPress }: Props) {
  const { score, change, isSoFar } = grade;
  const content = (
    <Stack gap="s" style={styles.row}>
      <Inline gap="s">
        <Inline fills wraps gap="s">
          <Text variant="strong" style={styles.name}>
            {title}
          </Text>
          <ShortfallPill {...grade} />
          {isSoFar && (
            <Text variant="caption" style={styles.soFar}>
              {t('assessments.soFar')}
            </Text>
          )}
        </Inline>
        {change !== undefined && (
          <Text variant="caption" role="img" aria-label={changeText(change)}>
            {signedText(change)}
          </Text>
        )}
        <Text variant="subtitle">{scoreText(score)}</Text>
        <ChevronRightIcon size={20} color={onPress ? colors.inkSoft : 'transparent'} />
      </Inline>
      <GradeMeter {...grade} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Stack>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

const styles = StyleSheet.create({
  row: { paddingTop: space.m, paddingBottom: space.l },
  name: { flexShrink: 1 },
  soFar: { marginLeft: 'auto' },
});
