import type { Period } from '@pesantren/contract';
import { dateText } from '../../utils/timeText';

export const periodText = ({ first, last }: Period): string =>
  first === last ? dateText(first) : `${dateText(first)} – ${dateText(last)}`;
