import { endpoint } from '../../core/endpoint';
import { id, instant, page, paging, term, token } from '../../core/fields';
import { type Infer, integer, object } from '../../core/schema';

export const report = object({
  id,
  studentId: id,
  term,
  fileUrl: token,
  sizeBytes: integer(),
  publishedAt: instant,
  /** 1 for the first publication of this term's report, and one more for each later one, also after a withdrawal. */
  revision: integer(1),
});
export type Report = Infer<typeof report>;

export const reportEndpoints = {
  listReports: endpoint({
    summary: "The current report of each of a student's terms, latest first",
    method: 'GET',
    path: '/students/:studentId/reports',
    access: { student: 'reports' },
    reads: ['reports'],
    input: object({ studentId: id, ...paging }),
    output: page(report),
  }),
  getReportFile: endpoint({
    summary: "A report's PDF, for those who may read that student's reports",
    method: 'GET',
    path: '/reports/:id/file',
    access: 'signedIn',
    reads: [],
    input: object({ id }),
    output: 'file',
  }),
};
