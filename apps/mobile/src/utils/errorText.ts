import { type FieldFault, formatRupiah } from '@pesantren/contract';
import { hasText, t } from '../locales/translate';
import { CallError, codeOf } from '../services/callError';
import { numberText, termText } from './recordText';
import { dateText, momentText } from './timeText';

const MEGABYTE = 1024 * 1024;

const rupiahDetails = ['available', 'due'];

function detailText(name: string, value: unknown): string {
  if (rupiahDetails.includes(name)) return formatRupiah(Number(value));
  if (name === 'term') return termText(String(value));
  if (name === 'date') return dateText(String(value));
  if (typeof value === 'number') return name.endsWith('Bytes') ? `${value / MEGABYTE} MB` : numberText(value);
  return /^\d{4}-\d\d-\d\dT.*Z$/.test(String(value)) ? momentText(String(value)) : String(value);
}

export const faultText = ({ code, limit }: FieldFault): string => {
  const key = `fault.${code}`;
  return t(hasText(key) ? key : 'fault.invalid', { limit: detailText('limit', limit) });
};

/** An amount is written `Rp10.000` in English too, and `10,000` would be refused. */
export const rupiahFaultText = ({ code, limit }: FieldFault): string =>
  code === 'not_a_number'
    ? t('money.amountExample')
    : faultText({ code, limit: typeof limit === 'number' ? formatRupiah(limit) : limit });

/** Any failure as a sentence in the user's language. A newer server may send a code that this app lacks. */
export function errorText(error: unknown): string {
  if (!(error instanceof CallError)) return t('error.unexpected');
  const key = [error.details.cause, codeOf(error)].map((name) => `error.${String(name)}`).find(hasText);
  if (!key) return t('error.unexpected');
  if (error.isUnconfirmedWrite) return `${t(key)} ${t('common.unconfirmed')}`;
  const details = Object.entries(error.details).map(
    ([name, value]) => [name, detailText(name, value)] as const,
  );
  const [firstFault] = Object.values(error.details.fields ?? {});
  return [t(key, Object.fromEntries(details)), firstFault && faultText(firstFault)].filter(Boolean).join(' ');
}
