import { adminsOnly, endpoint } from '../../core/endpoint';
import { date, done, page } from '../../core/fields';
import { integer, object } from '../../core/schema';

const hijriMonth = { year: integer(1, 9999), month: integer(1, 12) };
const monthStart = object({ ...hijriMonth, startsOn: date });

export const hijriEndpoints = {
  listMonthStarts: endpoint({
    summary: 'The Hijri months whose announced start the school has entered',
    method: 'GET',
    path: '/hijri-months',
    access: 'signedIn',
    feature: 'islamic',
    reads: ['calendar'],
    input: object({}),
    output: page(monthStart),
  }),
  setMonthStart: endpoint({
    summary: "Enter a Hijri month's announced first day",
    method: 'PUT',
    path: '/hijri-months/:year/:month',
    access: adminsOnly,
    feature: 'islamic',
    changes: ['calendar'],
    input: monthStart,
    output: done,
  }),
  clearMonthStart: endpoint({
    summary: "Go back to a Hijri month's computed first day",
    method: 'DELETE',
    path: '/hijri-months/:year/:month',
    access: adminsOnly,
    feature: 'islamic',
    changes: ['calendar'],
    input: object(hijriMonth),
    output: done,
  }),
};
