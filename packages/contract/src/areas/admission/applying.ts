import { endpoint } from '../../core/endpoint';
import { created, done, id, page, paging } from '../../core/fields';
import { limits } from '../../core/limits';
import { object, oneOf } from '../../core/schema';
import { applicantFields, application, documentKinds } from './application';
import { forApplicants } from './periods';

const oneDocument = object({ id, kind: oneOf(documentKinds) });

export const applyingEndpoints = {
  listOwnApplications: endpoint({
    summary: "The caller's applications, latest first",
    method: 'GET',
    path: '/applications',
    ...forApplicants,
    reads: ['admission', 'admissionPeriods'],
    input: object(paging),
    output: page(application),
  }),
  getApplication: endpoint({
    summary: 'One application, for its owner or an admin',
    method: 'GET',
    path: '/applications/:id',
    ...forApplicants,
    reads: ['admission', 'admissionPeriods'],
    input: object({ id }),
    output: application,
  }),
  startApplication: endpoint({
    summary: 'Save a draft in the period that is open',
    method: 'POST',
    path: '/applications',
    idempotent: true,
    ...forApplicants,
    changes: ['admission'],
    input: object(applicantFields),
    output: created,
  }),
  changeApplication: endpoint({
    summary: 'Change the form, while its period is open and its selection has not started',
    method: 'PUT',
    path: '/applications/:id',
    ...forApplicants,
    changes: ['admission'],
    input: object({ id, ...applicantFields }),
    output: done,
  }),
  discardApplication: endpoint({
    summary: 'Delete a draft and its documents',
    method: 'DELETE',
    path: '/applications/:id',
    ...forApplicants,
    changes: ['admission'],
    input: object({ id }),
    output: done,
  }),
  attachDocument: endpoint({
    summary: 'Attach the photo of a document, replacing the earlier one of its kind',
    method: 'PUT',
    path: '/applications/:id/documents/:kind',
    ...forApplicants,
    changes: ['admission'],
    input: oneDocument,
    output: done,
    upload: { maxBytes: limits.imageBytes },
  }),
  detachDocument: endpoint({
    summary: 'Delete a document. Once the form is submitted, a required one can only be replaced',
    method: 'DELETE',
    path: '/applications/:id/documents/:kind',
    ...forApplicants,
    changes: ['admission'],
    input: oneDocument,
    output: done,
  }),
  getApplicationFile: endpoint({
    summary: "A document's photo, for the application's owner or an admin",
    method: 'GET',
    path: '/applications/:id/files/:fileId',
    ...forApplicants,
    reads: [],
    input: object({ id, fileId: id }),
    output: 'file',
  }),
  submitApplication: endpoint({
    summary: 'Submit a draft that has its required documents',
    method: 'POST',
    path: '/applications/:id/submit',
    ...forApplicants,
    changes: ['admission'],
    input: object({ id }),
    output: done,
  }),
  reRegisterForFree: endpoint({
    summary: 'Re-register an accepted applicant where that costs nothing. Otherwise the payment does it',
    method: 'POST',
    path: '/applications/:id/re-register',
    ...forApplicants,
    changes: ['admission'],
    input: object({ id }),
    output: done,
  }),
};
