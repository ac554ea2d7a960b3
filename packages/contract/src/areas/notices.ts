import { endpoint } from '../core/endpoint';
import { done, id, instant, label, page, paging, remark, token } from '../core/fields';
import { type Infer, nullable, object, oneOf } from '../core/schema';

const noticeKinds = [
  'guardian_linked',
  'link_blocked',
  'permit_requested',
  'permit_approved',
  'permit_rejected',
  'permit_cancelled',
  'permit_replaced',
  'permit_shortened',
  'permit_extended',
  'permit_collector_changed',
  'permit_changed',
  'permit_overdue',
  'permit_late',
  'permit_left',
  'permit_returned',
  'left_without_permit',
  'passing_undone',
  'clinic_visit',
  'clinic_referred',
  'clinic_sent_home',
  'clinic_follow_up',
  'clinic_recovered',
  'clinic_recovery_undone',
  'clinic_case_due',
  'note_shared',
  'report_published',
  'absence_marked',
  'absence_standing',
  'announcement',
  'bills_issued',
  'payment_paid',
  'payment_failed',
  'withdrawal_decided',
  'identity_decided',
  'application_decided',
  'application_removed',
  'question_asked',
  'question_answered',
  'answer_changed',
  'question_published',
  'question_withdrawn',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** The app words a notice from its kind, so a stored one holds no name and no diagnosis. */
const notice = object({
  id,
  kind: oneOf(noticeKinds),
  /** The deep link that opens its subject, such as `students/ID/permits`. */
  path: token,
  /** Public words, such as an announcement's title. */
  subject: remark,
  studentName: nullable(label),
  createdAt: instant,
  readAt: nullable(instant),
});
export type Notice = Infer<typeof notice>;

export const noticeEndpoints = {
  listNotices: endpoint({
    summary: "The caller's inbox, latest first",
    method: 'GET',
    path: '/notices',
    access: 'signedIn',
    reads: ['notices', 'news'],
    input: object(paging),
    output: page(notice),
  }),
  markNoticesRead: endpoint({
    summary: 'Mark every notice up to an instant as read',
    method: 'POST',
    path: '/notices/read',
    access: 'signedIn',
    changes: ['notices'],
    input: object({ through: instant }),
    output: done,
  }),
};
