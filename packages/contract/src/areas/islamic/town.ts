import { adminsOnly, endpoint } from '../../core/endpoint';
import { done, label } from '../../core/fields';
import { nullable, object } from '../../core/schema';

const town = object({ name: label, province: label });

export const townEndpoints = {
  getSchoolTown: endpoint({
    summary:
      'The town whose prayer times a user without a place of their own sees, or null until one is picked',
    method: 'GET',
    path: '/school-town',
    access: 'signedIn',
    feature: 'islamic',
    reads: ['calendar'],
    input: object({}),
    output: object({ town: nullable(town) }),
  }),
  setSchoolTown: endpoint({
    summary: "Pick the school's town from the bundled list",
    method: 'PUT',
    path: '/school-town',
    access: adminsOnly,
    feature: 'islamic',
    changes: ['calendar'],
    input: town,
    output: done,
  }),
};
