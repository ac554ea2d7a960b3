import type { ReportRun } from '@pesantren/contract';
import { useEffect } from 'react';
import { Pill } from '../../components/Badges';
import { Card } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';

const POLL_MS = 1_000;

const outcomeTones = {
  published: 'good',
  unchanged: 'neutral',
  uploaded: 'info',
  empty: 'waiting',
  failed: 'bad',
  withdrawn: 'neutral',
} as const;
const finalOutcomes = Object.keys(outcomeTones) as (keyof typeof outcomeTones)[];

function RunCard({ outcomes, total, startedAt, ...run }: ReportRun) {
  const done = total - outcomes.waiting;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="subtitle">
          {t(outcomes.waiting ? 'reports.cards.running' : 'reports.cards.finished', { done, total })}
        </Text>
        <Text variant="caption">
          {joinWithDots(run.class ?? t('common.allClasses'), momentText(startedAt))}
        </Text>
      </Stack>
      {outcomes.waiting > 0 && (
        <>
          <Meter share={done / total} />
          <Text variant="caption">{t('reports.cards.mayLeave')}</Text>
        </>
      )}
      <Inline wraps gap="s">
        {finalOutcomes
          .filter((outcome) => outcomes[outcome])
          .map((outcome) => (
            <Pill
              key={outcome}
              tone={outcomeTones[outcome]}
              label={`${outcomes[outcome]} ${t(`reports.cards.outcome.${outcome}`)}`}
            />
          ))}
      </Inline>
    </Card>
  );
}

/** The term's latest run, and any earlier one that is still going. */
export function RunProgress({ term, onFinished }: { term: string; onFinished: () => unknown }) {
  const { data, error, updatedAt, reload } = useResource('listReportRuns', { term, limit: 5 });
  const runs = data?.items.filter(({ outcomes }, index) => index === 0 || outcomes.waiting) ?? [];
  const isRunning = runs.some(({ outcomes }) => outcomes.waiting);
  // Each answer or failure sets the timer again, so a slow connection never has two requests under way.
  useEffect(() => {
    const timer = isRunning ? setTimeout(() => void reload(), POLL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isRunning, updatedAt, error, reload]);
  // The live events about each card come in batches, which would leave the list behind the "finished" line.
  const finishedId = isRunning ? undefined : runs[0]?.id;
  useEffect(() => {
    if (finishedId) onFinished();
  }, [finishedId, onFinished]);

  return runs.map((run) => <RunCard key={run.id} {...run} />);
}
