import {
  type Memorisation,
  PAGES_PER_JUZ,
  shareOfTarget,
  type Standing,
  type TargetProgress,
} from '@pesantren/contract';
import { amountOf } from '@pesantren/islamic';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { type Tone, tones } from '../../../theme';
import { amountText, termText } from '../../../utils/recordText';
import { dateText } from '../../../utils/timeText';

/** The standings that are a verdict. */
const verdictTones: Partial<Record<Standing, Tone>> = {
  reached: 'good',
  ahead: 'good',
  on_track: 'good',
  behind: 'waiting',
  missed: 'waiting',
};
/** Some juz have more pages than others, and the bar is full only once the target is reached. */
const NEARLY = 0.97;
const paced: readonly Standing[] = ['ahead', 'on_track', 'behind'];

function expectedText({ target: { unit, count }, elapsed }: TargetProgress): string | undefined {
  const due = count * elapsed;
  const amount = amountOf(
    unit === 'juz' ? { juz: due, pages: Math.round(due * PAGES_PER_JUZ) } : { pages: Math.round(due) },
  );
  return amount.count ? t('recitation.target.expected', { amount: amountText(amount) }) : undefined;
}

function TermProgress({ progress }: { progress: TargetProgress }) {
  const { term, target, source, learnt, elapsed, standing, date } = progress;
  const tone = verdictTones[standing];
  const expected = paced.includes(standing) ? expectedText(progress) : undefined;
  // A target in pages is answered in pages, even past a juz.
  const done = amountOf(target.unit === 'pages' ? { ...learnt, juz: 0 } : learnt);
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="strong">
          {t('recitation.target.of', { term: termText(term) })}
        </Text>
        <Text variant={tone ? 'subtitle' : 'body'} style={tone && { color: tones[tone].ink }}>
          {t(`recitation.target.standing.${standing}`, { date: date && dateText(date) })}
        </Text>
      </Stack>
      <Meter
        share={standing === 'reached' ? 1 : Math.min(NEARLY, shareOfTarget(learnt, target))}
        mark={expected ? elapsed : undefined}
        color={tone === 'waiting' ? 'gold' : 'accent'}
      />
      <Stack gap="none">
        {done.count > 0 && (
          <Text variant="label">{t('recitation.target.learnt', { amount: amountText(done) })}</Text>
        )}
        <Text variant="caption">
          {t('recitation.target.aim', {
            source: t(`recitation.target.source.${source}`),
            amount: amountText(target),
          })}
        </Text>
        {expected ? <Text variant="caption">{expected}</Text> : null}
      </Stack>
    </Card>
  );
}

export function TargetCard({ memorisation: { thisTerm, lastTerm } }: { memorisation: Memorisation }) {
  return (
    <>
      {thisTerm && <TermProgress progress={thisTerm} />}
      {lastTerm && verdictTones[lastTerm.standing] && <TermProgress progress={lastTerm} />}
    </>
  );
}
