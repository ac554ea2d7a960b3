import type { CardGap } from '@pesantren/contract';
import { t } from '../../locales/translate';
import { joinWithDots, termText } from '../../utils/recordText';

/** A term's cards: one class's or, without one, the school's. */
export interface CardSelection {
  term: string;
  inClass?: string;
}

export const selectionText = ({ term, inClass }: CardSelection) =>
  joinWithDots(inClass ?? t('common.allClasses'), termText(term));

export const gapTitle = ({ group, kind, subject }: CardGap) =>
  joinWithDots(group || t('reports.gaps.noClass'), kind === 'subject' ? subject : t(`reports.gaps.${kind}`));
