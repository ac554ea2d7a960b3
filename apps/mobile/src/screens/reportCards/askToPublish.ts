import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { termText } from '../../utils/recordText';
import { type CardSelection, gapTitle } from './selection';

const GAPS_NAMED = 4;

/** Reads the gaps afresh, since a teacher may have filled one in a moment ago. */
export async function askToPublish(title: string, { term, inClass }: CardSelection): Promise<boolean> {
  const { gaps } = await api.listCardGaps({ term, class: inClass });
  const effect = `${t('reports.cards.publishEffect', { term: termText(term) })} ${t('reports.cards.runEffect')}`;
  if (!gaps.length) return askToConfirm({ title, text: effect, confirmLabel: t('reports.cards.publish') });

  const lines = gaps
    .slice(0, GAPS_NAMED)
    .map((gap) => `${gapTitle(gap)}: ${t('reports.gaps.count', { count: gap.count })}`);
  if (gaps.length > GAPS_NAMED) lines.push(t('reports.gaps.others', { count: gaps.length - GAPS_NAMED }));
  return askToConfirm({
    title,
    text: [t('reports.gaps.warning'), ...lines, '', effect].join('\n'),
    confirmLabel: t('reports.gaps.publishAnyway'),
  });
}
