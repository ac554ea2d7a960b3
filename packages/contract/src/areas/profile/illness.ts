import { endpoint } from '../../core/endpoint';
import { created, done, freeText, id, instant, page, paging } from '../../core/fields';
import { object, optional } from '../../core/schema';
import { clinicVisit, outcomeInput } from './health';

const clinicWrite = { access: { student: 'writeHealth' }, changes: ['health', 'attendance'] } as const;
const ofVisit = { studentId: id, visitId: id };

/** It counts from `date`. An outcome or last day that is left out stays as it was. */
const followUpInput = { date: instant, note: freeText, ...outcomeInput };

export const illnessEndpoints = {
  getIllness: endpoint({
    summary: 'One clinic visit, with its follow-ups and recovery',
    method: 'GET',
    path: '/students/:studentId/health/:id',
    access: { student: 'health' },
    reads: ['health', 'roster'],
    input: object({ studentId: id, id }),
    output: clinicVisit,
  }),
  listOpenCases: endpoint({
    summary: 'The illnesses of enrolled students that have not ended in recovery or lessons, by last day',
    method: 'GET',
    path: '/clinic-cases',
    access: { roles: ['health'] },
    feature: 'health',
    reads: ['health', 'roster'],
    input: object(paging),
    output: page(clinicVisit),
  }),
  addFollowUp: endpoint({
    summary: 'Follow up a visit, whoever recorded it',
    method: 'POST',
    path: '/students/:studentId/health/:visitId/follow-ups',
    idempotent: true,
    ...clinicWrite,
    input: object({ ...ofVisit, ...followUpInput }),
    output: created,
  }),
  correctFollowUp: endpoint({
    summary: 'Correct a follow-up',
    method: 'PUT',
    path: '/students/:studentId/health-follow-ups/:id',
    ...clinicWrite,
    input: object({ studentId: id, id, ...followUpInput }),
    output: done,
  }),
  removeFollowUp: endpoint({
    summary: 'Remove a follow-up',
    method: 'DELETE',
    path: '/students/:studentId/health-follow-ups/:id',
    ...clinicWrite,
    input: object({ studentId: id, id }),
    output: done,
  }),
  recordRecovery: endpoint({
    summary: 'End an illness, by default now. A recovery that is already recorded stands',
    method: 'PUT',
    path: '/students/:studentId/health/:visitId/recovery',
    ...clinicWrite,
    input: object({ ...ofVisit, recoveredAt: optional(instant) }),
    output: done,
  }),
  undoRecovery: endpoint({
    summary: 'Take back a recovery, and its notice',
    method: 'DELETE',
    path: '/students/:studentId/health/:visitId/recovery',
    ...clinicWrite,
    input: object(ofVisit),
    output: done,
  }),
};
