import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors } from '../../../theme';
import { scoreText, semesterText, termText } from '../../../utils/recordText';
import type { TermStanding } from './standings';

const HEIGHT = 64;
const MARGIN = 8;
// Without a least range, half a point would look like a cliff.
const LEAST_RANGE = 6;

interface Props {
  standings: Pick<TermStanding, 'term' | 'average'>[];
  chosenTerm: string;
}

export function TrendChart({ standings, chosenTerm }: Props) {
  const averages = standings.map(({ average }) => average);
  const [lowest, highest] = [Math.min(...averages), Math.max(...averages)];
  const scale = (HEIGHT - 2 * MARGIN) / Math.max(LEAST_RANGE, highest - lowest);
  const points = standings.map(({ term, average }, index) => ({
    term,
    x: `${((index + 0.5) * 100) / standings.length}%`,
    y: HEIGHT / 2 - (average - (lowest + highest) / 2) * scale,
  }));
  const inWords = standings.map(({ term, average }) => `${termText(term)}: ${scoreText(average)}`).join('; ');

  return (
    <View accessible role="img" aria-label={t('profile.academic.trend', { points: inWords })}>
      <Svg width="100%" height={HEIGHT}>
        {points.map(({ term, x, y }, index) => {
          const next = points[index + 1];
          return (
            <Fragment key={term}>
              {next && <Line x1={x} y1={y} x2={next.x} y2={next.y} stroke={colors.accent} strokeWidth={3} />}
              <Circle cx={x} cy={y} r={term === chosenTerm ? 7 : 4.5} fill={colors.accentInk} />
            </Fragment>
          );
        })}
      </Svg>
      <Inline gap="none">
        {standings.map(({ term, average }) => (
          <Stack key={term} fills gap="none">
            <Text variant="label" isCentred maxFontSizeMultiplier={1.4}>
              {scoreText(average)}
            </Text>
            <Text variant="caption" isCentred maxFontSizeMultiplier={1.4}>
              {semesterText(term)}
            </Text>
          </Stack>
        ))}
      </Inline>
    </View>
  );
}
