import {
  type InputOf,
  nextTerm,
  previousTerm,
  type SchoolSettings,
  termDates,
  termEndpoints,
  termParts,
} from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { isTermGraded } from '../records/assessed';
import { recordedDay } from '../records/recordedDays';
import { lockSettings, storeSettings } from '../../school/settings';
import { lockRoster } from '../changes';
import { moveChanges } from './moveChanges';
import { dayBefore } from './spans';

function requireOrder(school: SchoolSettings, term: string, first: string): void {
  const startOf = (other: string) => ({ term: other, date: termDates(other, school).first });
  const [previous, next] = [startOf(previousTerm(term)), startOf(nextTerm(term))];
  if (first <= previous.date) throw new Refusal('term_too_early', previous);
  if (first >= next.date) throw new Refusal('term_too_late', next);
}

/** Names the first recorded day that the move would pass. */
async function refuseRecordedDays(
  { db }: Transaction,
  term: string,
  from: string,
  to: string,
): Promise<void> {
  const isEarlier = to < from;
  const date = await (isEarlier
    ? recordedDay(db, 'max', { first: to, last: dayBefore(from) })
    : recordedDay(db, 'min', { first: from, last: dayBefore(to) }));
  if (!date) return;
  const recordedIn = isEarlier ? previousTerm(term) : term;
  throw new Refusal('term_has_records', {
    date,
    term: recordedIn,
    message: `${date} has records of the term ${recordedIn}, which this move would carry into another.`,
  });
}

/** Grades can't be corrected in a term that has not begun. */
async function refuseGradedTerm({ db }: Transaction, term: string): Promise<void> {
  if (await isTermGraded(db, term)) throw new Refusal('term_has_grades', { term });
}

async function moveTerm(tx: Transaction, { term, first }: InputOf<'moveTerm'>): Promise<void> {
  await lockRoster(tx);
  const school = await lockSettings(tx);
  const from = termDates(term, school).first;
  if (first === from) return;
  requireOrder(school, term, first);
  await refuseRecordedDays(tx, term, from, first);
  if (from <= tx.today && first > tx.today && term !== school.currentTerm) await refuseGradedTerm(tx, term);

  await storeSettings(tx, { ...school, termStarts: { ...school.termStarts, [term]: first } });
  if (termParts(term).isOdd) await moveChanges(tx, from, first);
  await audit(tx, { action: 'term.changed', detail: { term, from, to: first } });
}

export const termHandlers: HandlersFor<typeof termEndpoints> = {
  moveTerm: ({ input, write }) => write((tx) => moveTerm(tx, input)),
};
