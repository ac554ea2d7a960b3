import { adminsOnly, endpoint } from '../../core/endpoint';
import { created, done, freeText, id, instant, label, page, paging } from '../../core/fields';
import { limits } from '../../core/limits';
import { type Infer, integer, nullable, object, oneOf, optional, text } from '../../core/schema';

export const writingKinds = ['sermon', 'book'] as const;
export type WritingKind = (typeof writingKinds)[number];

const kind = oneOf(writingKinds);
const article = text(limits.articleLength);

/** `source` names the speaker or the author. */
export const writingFields = { title: label, source: label };

/** A writing is a text, or a PDF of `pdfBytes` bytes. */
const summaryFields = { id, kind, ...writingFields, publishedAt: instant, pdfBytes: nullable(integer()) };
const writingSummary = object(summaryFields);

const writing = object({ ...summaryFields, body: nullable(article) });
export type Writing = Infer<typeof writing>;

export const devotionKinds = ['supplication', 'dhikr', 'hadith'] as const;
export type DevotionKind = (typeof devotionKinds)[number];

export const devotionFields = { title: label, arabic: freeText, meaning: freeText, source: label };

const schoolDevotion = object({ id, kind: oneOf(devotionKinds), ...devotionFields });
export type SchoolDevotion = Infer<typeof schoolDevotion>;

const forReaders = { access: 'signedIn', feature: 'islamic', method: 'GET' } as const;
const forAdmins = { access: adminsOnly, feature: 'islamic' } as const;

export const writingEndpoints = {
  listWritings: endpoint({
    ...forReaders,
    summary: "The sermons or the library's books, latest first",
    path: '/writings',
    reads: ['writings'],
    input: object({ kind, search: optional(label), ...paging }),
    output: page(writingSummary),
  }),
  getWriting: endpoint({
    ...forReaders,
    summary: 'A sermon or book, with its text',
    path: '/writings/:id',
    reads: ['writings'],
    input: object({ id }),
    output: writing,
  }),
  getWritingFile: endpoint({
    ...forReaders,
    summary: "A sermon's or book's PDF",
    path: '/writings/:id/file',
    reads: [],
    input: object({ id }),
    output: 'file',
  }),
  publishWriting: endpoint({
    ...forAdmins,
    summary: 'Publish a sermon or book as text',
    method: 'POST',
    path: '/writings',
    idempotent: true,
    changes: ['writings'],
    input: object({ kind, ...writingFields, body: article }),
    output: created,
  }),
  uploadWriting: endpoint({
    ...forAdmins,
    summary: 'Publish a sermon or book as a PDF',
    method: 'POST',
    path: '/writings/pdf',
    idempotent: true,
    upload: { maxBytes: limits.pdfBytes },
    changes: ['writings'],
    input: object({ kind, ...writingFields }),
    output: created,
  }),
  correctWriting: endpoint({
    ...forAdmins,
    summary: "Correct a sermon's or book's title, source or text",
    method: 'PUT',
    path: '/writings/:id',
    changes: ['writings'],
    input: object({ id, ...writingFields, body: optional(article) }),
    output: done,
  }),
  removeWriting: endpoint({
    ...forAdmins,
    summary: 'Remove a sermon or book',
    method: 'DELETE',
    path: '/writings/:id',
    changes: ['writings'],
    input: object({ id }),
    output: done,
  }),
  listDevotions: endpoint({
    ...forReaders,
    summary: "The school's own prayers, dhikr or hadith, in the order they were added",
    path: '/devotions',
    reads: ['devotions'],
    input: object({ kind: oneOf(devotionKinds), ...paging }),
    output: page(schoolDevotion),
  }),
  addDevotion: endpoint({
    ...forAdmins,
    summary: 'Add a prayer, dhikr or hadith, with its source',
    method: 'POST',
    path: '/devotions',
    idempotent: true,
    changes: ['devotions'],
    input: object({ kind: oneOf(devotionKinds), ...devotionFields }),
    output: created,
  }),
  correctDevotion: endpoint({
    ...forAdmins,
    summary: "Correct one of the school's prayers, dhikr or hadith",
    method: 'PUT',
    path: '/devotions/:id',
    changes: ['devotions'],
    input: object({ id, ...devotionFields }),
    output: done,
  }),
  removeDevotion: endpoint({
    ...forAdmins,
    summary: "Remove one of the school's prayers, dhikr or hadith",
    method: 'DELETE',
    path: '/devotions/:id',
    changes: ['devotions'],
    input: object({ id }),
    output: done,
  }),
};
