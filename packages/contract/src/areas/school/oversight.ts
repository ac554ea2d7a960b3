import { adminsOnly, endpoint } from '../../core/endpoint';
import { freeText, id, instant, label, page, paging } from '../../core/fields';
import { type Infer, integer, list, nullable, object, oneOf, optional, orBlank } from '../../core/schema';

/** What a new school does, in order. */
export const setupSteps = ['details', 'roster', 'subjects', 'teachers', 'slips', 'guardians'] as const;
export type SetupStep = (typeof setupSteps)[number];

/** Names are looked up as the log is read, so a deleted user's is blank. */
const auditLine = object({
  id,
  at: instant,
  /** `subject.verb`, such as `link.removed`. */
  action: label,
  /** Null for the command line and scheduled jobs. */
  actorId: nullable(id),
  actorName: nullable(orBlank(label)),
  userId: nullable(id),
  userName: nullable(orBlank(label)),
  studentId: nullable(id),
  studentName: nullable(label),
  recordId: nullable(label),
  /** A JSON object of figures and codes. */
  detail: nullable(freeText),
});
export type AuditLine = Infer<typeof auditLine>;

const backupFailures = ['disk_full', 'damaged', 'wrong_key', 'other'] as const;
export type BackupFailure = (typeof backupFailures)[number];

const backupStatus = object({
  /** `first` while the first one is being made, and `off` for a server that makes no daily backups. */
  state: oneOf(['good', 'first', 'overdue', 'failed', 'off']),
  lastGood: nullable(object({ at: instant, fileName: label, sizeBytes: integer() })),
  failure: nullable(object({ at: instant, cause: oneOf(backupFailures) })),
});
export type BackupStatus = Infer<typeof backupStatus>;

export const oversightEndpoints = {
  getBackupStatus: endpoint({
    summary: 'The last daily backup that passed its check, and whether the next is overdue or has failed',
    method: 'GET',
    path: '/school/backups',
    access: adminsOnly,
    reads: [],
    input: object({}),
    output: backupStatus,
  }),
  getSetup: endpoint({
    summary: 'Which first steps the school has taken, and how many enrolled students have a guardian',
    method: 'GET',
    path: '/school/setup',
    access: adminsOnly,
    reads: ['school', 'roster', 'users', 'links'],
    input: object({}),
    output: object({ done: list(oneOf(setupSteps)), students: integer(), linkedStudents: integer() }),
  }),
  listAudit: endpoint({
    summary: 'The audit log, latest first; `actorId` is who acted, and `userId` who was acted on',
    method: 'GET',
    path: '/audit',
    access: adminsOnly,
    reads: [],
    input: object({ studentId: optional(id), actorId: optional(id), userId: optional(id), ...paging }),
    output: page(auditLine),
  }),
};
