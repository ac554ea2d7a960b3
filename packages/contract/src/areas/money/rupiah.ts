import type Joi from 'joi';
import { limits } from '../../core/limits';
import { schema } from '../../core/schema';

const TYPED_RUPIAH = /^(?:rp\.?\s*)?(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,00|,-)?$/i;

/** Reads `50000`, `50.000` or `Rp 50.000`. `50.5` and `50,000` could each mean two amounts, so they mean none. */
export function parseRupiah(typed: string): number | undefined {
  const digits = TYPED_RUPIAH.exec(typed.trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replaceAll('.', ''));
}

/** `Rp50.000`, in both languages. */
export const formatRupiah = (amount: number): string =>
  `${amount < 0 ? '-' : ''}Rp${String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, '.')}`;

// Joi's own conversion would read `50.000` as fifty.
const withTypedAmounts = (joi: Joi.Root) =>
  joi.extend({
    type: 'number',
    base: joi.number(),
    prepare(value: unknown, helpers: Joi.CustomHelpers) {
      if (typeof value !== 'string') return undefined;
      const amount = parseRupiah(value);
      return amount === undefined ? { value, errors: helpers.error('number.base') } : { value: amount };
    },
  }) as Joi.Root;

/** Whole rupiah, as a number or as typed text. */
export const rupiahFrom = (min: number) =>
  schema<number>((joi) =>
    withTypedAmounts(joi).number().integer().min(min).max(limits.amountRupiah).required(),
  );

export const rupiah = rupiahFrom(1);

export const totalOf = (items: readonly { amount: number }[]): number =>
  items.reduce((sum, { amount }) => sum + amount, 0);
