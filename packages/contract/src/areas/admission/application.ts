import { date, id, instant, label, phone, remark } from '../../core/fields';
import { type Infer, list, nullable, object, type ObjectOf, oneOf, text } from '../../core/schema';
import { relations } from '../links/linking';
import { admissionPeriod, admissionPhase } from './periods';

export const applicationStatuses = [
  'draft',
  'submitted',
  'in_selection',
  'accepted',
  'rejected',
  're_registered',
] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

/** The statuses from which each status can be reached. A decision can be changed until re-registration. */
const applicationMoves = {
  submitted: ['draft'],
  in_selection: ['submitted'],
  accepted: ['in_selection', 'rejected'],
  rejected: ['submitted', 'in_selection', 'accepted'],
  re_registered: ['accepted'],
} as const satisfies Partial<Record<ApplicationStatus, readonly ApplicationStatus[]>>;
export type ApplicationMove = keyof typeof applicationMoves;

export const canMoveApplication = (from: ApplicationStatus, to: ApplicationMove): boolean =>
  applicationMoves[to].some((allowed) => allowed === from);

/** The moves that an admin makes. */
export const selectionDecisions = ['in_selection', 'accepted', 'rejected'] as const;
export type SelectionDecision = (typeof selectionDecisions)[number];

const requiredDocuments = ['birth_certificate', 'family_card'] as const;
export const documentKinds = [...requiredDocuments, 'portrait', 'report_card', 'other'] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const isRequiredDocument = (kind: DocumentKind): boolean =>
  requiredDocuments.some((required) => required === kind);

export const genders = ['male', 'female'] as const;

export const applicantFields = {
  applicantName: label,
  birthDate: date,
  gender: oneOf(genders),
  /** What the applying user is to the child. */
  relation: oneOf(relations),
  priorSchool: label,
  address: text(300),
};
export type Applicant = ObjectOf<typeof applicantFields>;

const feeKinds = ['registration', 're_registration'] as const;

export const application = object({
  id,
  periodId: id,
  period: admissionPeriod,
  userId: id,
  guardianName: label,
  guardianPhone: nullable(phone),
  ...applicantFields,
  documents: list(object({ kind: oneOf(documentKinds), fileId: id })),
  status: oneOf(applicationStatuses),
  /** The school's message with its latest decision, such as the date of the test. */
  note: remark,
  submittedAt: nullable(instant),
  /** Also set when the application moved on while the fee was 0. */
  feePaidAt: nullable(instant),
  /** The fees that the school has taken money for, whatever its period charges today. */
  paidFees: list(oneOf(feeKinds)),
  selectionAt: nullable(instant),
  decidedAt: nullable(instant),
  reRegisteredAt: nullable(instant),
  /** Set once the applicant is enrolled. */
  studentId: nullable(id),
});
export type Application = Infer<typeof application>;

export const hasDocument = ({ documents }: Application, kind: DocumentKind): boolean =>
  documents.some((document) => document.kind === kind);

export const missingDocuments = (form: Application): DocumentKind[] =>
  requiredDocuments.filter((kind) => !hasDocument(form, kind));

/** Why the form can't be changed, if it can't. The window locks nothing else. */
export function formLockOf({ status, period }: Pick<Application, 'status' | 'period'>, today: string) {
  if (admissionPhase(period, today) !== 'open') return 'admission_closed';
  return status === 'draft' || status === 'submitted' ? undefined : 'selection_started';
}

export interface AdmissionFee {
  kind: (typeof feeKinds)[number];
  amount: number;
}

export function feeDueOn({ status, feePaidAt, period }: Application): AdmissionFee | undefined {
  if (status === 'draft' || status === 'rejected') return undefined;
  if (!feePaidAt && period.fee > 0) return { kind: 'registration', amount: period.fee };
  return status === 'accepted' ? { kind: 're_registration', amount: period.reRegisterFee } : undefined;
}

/** Whether the office may delete it: the school has taken no money for it, and is not selecting it. */
export const isRemovable = ({ status, paidFees }: Application): boolean =>
  (status === 'draft' || status === 'submitted' || status === 'rejected') && !paidFees.length;
