import type { Holiday, InputOf, SchoolSettings } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../../platform/audit';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { lockSettings, storeSettings } from './settings';

/** Every phone holds the whole list. */
const MAX_HOLIDAYS = 500;

async function store(
  tx: Transaction,
  school: SchoolSettings,
  holiday: Holiday,
  verb: 'added' | 'corrected' | 'removed',
): Promise<void> {
  const { id, ...detail } = holiday;
  const holidays = school.holidays.filter((other) => other.id !== id);
  if (verb !== 'removed') holidays.push(holiday);
  await storeSettings(tx, { ...school, holidays: holidays.sort((a, b) => a.first.localeCompare(b.first)) });
  await audit(tx, { action: `holiday.${verb}`, recordId: id, detail });
}

export async function addHoliday(tx: Transaction, fields: InputOf<'addHoliday'>): Promise<Holiday> {
  const school = await lockSettings(tx);
  const same = school.holidays.find(({ id, ...stored }) => isDeepStrictEqual(stored, { ...fields }));
  if (same) return same;
  if (school.holidays.length >= MAX_HOLIDAYS) throw new Refusal('too_many_holidays', { limit: MAX_HOLIDAYS });
  const holiday = { id: newId(), ...fields };
  await store(tx, school, holiday, 'added');
  return holiday;
}

export async function correctHoliday(tx: Transaction, holiday: Holiday): Promise<void> {
  const school = await lockSettings(tx);
  const stored = found(school.holidays.find(({ id }) => id === holiday.id));
  if (!isDeepStrictEqual(stored, { ...holiday })) await store(tx, school, holiday, 'corrected');
}

export async function removeHoliday(tx: Transaction, id: string): Promise<void> {
  const school = await lockSettings(tx);
  const holiday = school.holidays.find((stored) => stored.id === id);
  if (holiday) await store(tx, school, holiday, 'removed');
}
