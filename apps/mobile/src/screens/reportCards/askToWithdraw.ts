import { t } from '../../locales/translate';
import { askToConfirm } from '../../stores/overlays';
import { termText } from '../../utils/recordText';

export const askToWithdraw = (title: string, term: string, ...furtherEffects: string[]) =>
  askToConfirm({
    title,
    text: [t('reports.cards.withdrawEffect', { term: termText(term) }), ...furtherEffects].join('\n\n'),
    confirmLabel: t('reports.cards.withdraw'),
    isDestructive: true,
  });
