import { normalisePhone } from '../rules/phone';
import { isCalendarDate } from '../rules/schoolTime';
import { isTerm } from '../rules/terms';
import { limits } from './limits';
import {
  Fault,
  integer,
  list,
  matching,
  nullable,
  object,
  optional,
  orBlank,
  refine,
  text,
  type Schema,
} from './schema';

/** Any short text, so that a malformed id is simply not found. */
export const id = text(64);
export const label = text(limits.nameLength);
export const freeText = text(limits.textLength);
export const remark = orBlank(freeText);
export const token = text(200);

export const digits = (count: number) =>
  refine(text(200), (value) => {
    if (!/^\d+$/.test(value) || value.length !== count) throw new Fault('digits', { limit: count });
    return value;
  });

export const pin = digits(6);

export const phone = refine(text(40), (value) => {
  const normalised = normalisePhone(value);
  if (!normalised) throw new Fault('bad_phone');
  return normalised;
});

export const date = refine(text(40), (value) => {
  if (!isCalendarDate(value)) throw new Fault('bad_date');
  return value;
});

/** The first or last day of a period, which is `BEGINNING` or `FOREVER` where that is open. */
export const dateOrOpen = matching(/^\d{4}-\d\d-\d\d$/, 'bad_date');

export const month = matching(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'bad_month');
export const timeOfDay = matching(/^([01]\d|2[0-3]):[0-5]\d$/, 'bad_time');

/** Takes any offset and yields UTC, so that instants compare as text. */
export const instant = refine(
  // The ranges are spelled out, since Hermes would read 25:45 as the next day.
  matching(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/, 'bad_instant'),
  (value) => {
    if (!isCalendarDate(value.slice(0, 10)) || Number.isNaN(Date.parse(value)))
      throw new Fault('bad_instant');
    return new Date(value).toISOString();
  },
);

export const term = refine(text(40), (value) => {
  if (!isTerm(value)) throw new Fault('bad_term');
  return value;
});

export const paging = { cursor: optional(text(1000)), limit: optional(integer(1, limits.pageRows)) };

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const page = <T>(item: Schema<T>): Schema<Page<T>> =>
  object({ items: list(item), nextCursor: nullable(text(1000)) });

export const done = object({});
export const created = object({ id });
