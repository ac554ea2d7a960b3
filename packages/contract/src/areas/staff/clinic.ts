import { endpoint } from '../../core/endpoint';
import { page } from '../../core/fields';
import { type Infer, object } from '../../core/schema';
import { healthVisitFields } from '../health';
import { aboutStudent, searchable } from './fields';

const clinicVisit = object({ ...healthVisitFields, ...aboutStudent });
export type ClinicVisit = Infer<typeof clinicVisit>;

export const clinicEndpoints = {
  listClinicVisits: endpoint({
    summary: "Every student's clinic visits, latest first",
    method: 'GET',
    path: '/clinic-visits',
    access: { roles: ['health'] },
    feature: 'health',
    input: object(searchable),
    output: page(clinicVisit),
  }),
};
