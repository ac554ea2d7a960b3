import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, date, done, id, term } from '../../core/fields';
import { Fault, object, refine, type Schema } from '../../core/schema';
import type { Period } from '../../rules/terms';
import { holidayFields } from './settings';

const inOrder = <Days extends Period>(days: Schema<Days>) =>
  refine(days, (value) => {
    if (value.last < value.first) throw new Fault('before_start', { field: 'last' });
    return value;
  });

export const calendarErrors = {
  term_too_early: [409, 'A term must start after the one before it.'],
  term_too_late: [409, 'A term must start before the one after it.'],
  term_has_records: [409, 'The move would carry a recorded day into another term.'],
  term_has_grades: [409, 'A term that has grades cannot start after today.'],
  too_many_holidays: [409, 'The school has too many holidays. Remove the oldest.'],
} as const satisfies ErrorTable;

export const termEndpoints = {
  moveTerm: endpoint({
    summary: "Move a term's first day. Changes of group and status on a year's first day move with it",
    method: 'PUT',
    path: '/school/term-starts',
    access: adminsOnly,
    changes: ['school', 'roster', 'groups', 'users'],
    input: object({ term, first: date }),
    output: done,
  }),
};

export const holidayEndpoints = {
  addHoliday: endpoint({
    summary: 'Add days on which no roll is expected. The same holiday is added once',
    method: 'POST',
    path: '/holidays',
    access: adminsOnly,
    changes: ['school'],
    input: inOrder(object(holidayFields)),
    output: created,
  }),
  correctHoliday: endpoint({
    summary: "Correct a holiday's name or days",
    method: 'PUT',
    path: '/holidays/:id',
    access: adminsOnly,
    changes: ['school'],
    input: inOrder(object({ id, ...holidayFields })),
    output: done,
  }),
  removeHoliday: endpoint({
    summary: 'Remove a holiday, if it is still there',
    method: 'DELETE',
    path: '/holidays/:id',
    access: adminsOnly,
    changes: ['school'],
    input: object({ id }),
    output: done,
  }),
};
