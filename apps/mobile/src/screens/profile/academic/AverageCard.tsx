import { Pill } from '../../../components/Badges';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { joinWithDots, scoreText } from '../../../utils/recordText';
import { sharedAverages, signedText, termChangeText, type TermStanding } from './standings';
import { TrendChart } from './TrendChart';

const TERMS_IN_CHART = 4;

function Trend({ standings, shown }: { standings: TermStanding[]; shown: TermStanding }) {
  const finished = standings.filter(({ isSoFar }) => !isSoFar);
  const charted = finished
    .slice(Math.max(0, Math.min(finished.indexOf(shown), finished.length - TERMS_IN_CHART)))
    .slice(0, TERMS_IN_CHART)
    .reverse();
  const { count, averages } = sharedAverages(charted);
  if (averages.length < 2) return null;
  return (
    <>
      <TrendChart
        standings={charted.map(({ term }, index) => ({ term, average: averages[index] ?? 0 }))}
        chosenTerm={shown.term}
      />
      {charted.some(({ scores }) => scores.length > count) && (
        <Text variant="caption">{t('assessments.family.chartOnShared', { count })}</Text>
      )}
    </>
  );
}

export function AverageCard({ standings, shown }: { standings: TermStanding[]; shown: TermStanding }) {
  const { average, change, isWhollyCompared, scores, isSoFar } = shown;
  return (
    <Card>
      <Inline>
        <Stack fills gap="none">
          <Text variant="caption">
            {t(isSoFar ? 'assessments.family.averageSoFar' : 'profile.academic.average')}
          </Text>
          <Text variant="display" color="accentInk">
            {scoreText(average)}
          </Text>
          <Text variant="caption">
            {joinWithDots(
              t('assessments.family.subjectCount', { count: scores.length }),
              shown.class && t('profile.academic.inClass', { name: shown.class }),
            )}
          </Text>
        </Stack>
        {change !== undefined && isWhollyCompared && (
          <Pill tone={change < 0 ? 'waiting' : 'good'} label={signedText(change)} />
        )}
      </Inline>
      {isSoFar ? (
        <Text variant="caption">{t('assessments.family.soFarHint')}</Text>
      ) : (
        <>
          {change !== undefined && !isWhollyCompared && (
            <Text variant="strong">{upperFirst(termChangeText(shown))}</Text>
          )}
          <Trend standings={standings} shown={shown} />
        </>
      )}
    </Card>
  );
}

const upperFirst = (text = '') => text.charAt(0).toUpperCase() + text.slice(1);
