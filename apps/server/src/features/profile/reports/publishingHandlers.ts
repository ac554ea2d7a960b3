import { reportCardEndpoints } from '@pesantren/contract';
import { sql } from 'kysely';
import type { HandlersFor } from '../../../access/handlers';
import { permittedStudents, requireStudent } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { mapPage, readPage } from '../../../platform/db/paging';
import { Refusal } from '../../../platform/errors';
import { cleanPdf } from '../../../platform/pdfs';
import { isEmptyCard } from './cardContent';
import { currentReports, publishCard, publishUpload, reviewCard } from './cards';
import { cardThread } from './cardThread';
import {
  descriptionsBySubject,
  descriptionsOf,
  mayWriteNote,
  saveHomeroomNote,
  studentsWithNotes,
} from './homeroomNotes';
import { publishWaitingCards } from './publisher';
import { queueRun, withProgress } from './runs';
import { withdrawReports } from './withdraw';

export const reportCardHandlers: HandlersFor<typeof reportCardEndpoints> = {
  async listHomeroomNotes(call) {
    const { input, caller } = call;
    const query = studentsWithNotes(call, input)
      .select(mayWriteNote(call, input.term).as('mayEdit'))
      .where((eb) =>
        eb.or([
          permittedStudents({ ...call, when: inTerm(call, input.term) }, 'writeHomeroomNote'),
          eb('authorId', '=', caller.id),
        ]),
      );
    const notes = await readPage(query, ['name', 'id'], input, 'asc');
    const descriptions = await descriptionsOf(
      call.db,
      notes.items.map(({ id }) => id),
      input.term,
    );
    return mapPage(notes, (row) => ({
      ...row,
      note: row.note ?? '',
      conduct: row.conduct ?? '',
      descriptions: descriptionsBySubject(descriptions, row.id),
      mayEdit: Boolean(row.mayEdit),
    }));
  },

  saveHomeroomNote: ({ caller, input, write }) => write((tx) => saveHomeroomNote(tx, caller, input)),

  async previewReportCard(call) {
    const { input } = call;
    const student = await requireStudent(
      { ...call, when: inTerm(call, input.term) },
      input.studentId,
      'writeHomeroomNote',
    );
    const { order } = await reviewCard(call, student, input.term);
    return {
      bytes: await cardThread.draw({ ...order, revision: 'draft' }),
      contentType: 'application/pdf',
      fileName: `Draf rapor ${student.name} ${input.term}.pdf`,
    };
  },

  async listCardStatuses(call) {
    const { db, input } = call;
    const query = studentsWithNotes(call, input).select(
      sql<number>`(select count(*) from grades g where g."studentId" = students.id and g.term = ${input.term})`.as(
        'grades',
      ),
    );
    const students = await readPage(query, ['name', 'id'], input, 'asc');
    const reports = await inBatches(
      students.items.map(({ id }) => id),
      (ids) => currentReports(db, input.term).where('studentId', 'in', ids).execute(),
    );
    return mapPage(students, (student) => {
      const report = reports.find(({ studentId }) => studentId === student.id);
      return {
        ...student,
        hasNote: Boolean(student.note),
        report: report ? { ...report, isUploaded: !report.fingerprint } : null,
      };
    });
  },

  async publishReportCard(call) {
    for (;;) {
      const review = await reviewCard(call, call.student, call.input.term);
      if (review.current && review.isUnchanged) return { ...review.current, isNew: false };
      if (isEmptyCard(review.content)) throw new Refusal('nothing_to_report');
      const pdf = await cardThread.draw(review.order);
      const report = await call.write((tx) => publishCard(tx, review, pdf));
      if (report) return { ...report, isNew: true };
    }
  },

  async uploadReport({ student, input, file, write }) {
    const pdf = await cleanPdf(file);
    return write((tx) => publishUpload(tx, student, input.term, pdf));
  },

  withdrawReport: ({ student, input, write }) =>
    write((tx) => withdrawReports(tx, input.term, { id: student.id })),

  withdrawReports: ({ input, write }) =>
    write((tx) => withdrawReports(tx, input.term, { class: input.class })),

  async startReportRun({ services, caller, input, write }) {
    const run = await write(async (tx) => withProgress(tx.db, await queueRun(tx, caller.id, input)));
    void publishWaitingCards(services);
    return run;
  },

  async listReportRuns({ db, input }) {
    const runs = await readPage(
      db.selectFrom('reportRuns').selectAll().where('term', '=', input.term),
      ['id'],
      input,
    );
    return { ...runs, items: await Promise.all(runs.items.map((run) => withProgress(db, run))) };
  },
};
