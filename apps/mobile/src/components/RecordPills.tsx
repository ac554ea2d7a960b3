import {
  type AttendanceStatus,
  isLapsed,
  isOverdue,
  type PermitStatus,
  type RecitationGrade,
} from '@pesantren/contract';
import { useNow } from '../hooks/useNow';
import { t } from '../locales/translate';
import { attendanceTones, permitTones, recitationTones } from '../utils/recordTones';
import { Pill } from './Badges';

export function AttendancePill({ status }: { status: AttendanceStatus }) {
  return <Pill label={t(`records.attendance.${status}`)} tone={attendanceTones[status]} />;
}

export function RecitationPill({ grade, isExam }: { grade: RecitationGrade; isExam?: boolean }) {
  return (
    <Pill
      label={t(isExam ? `recitation.result.${grade}` : `records.recitationGrade.${grade}`)}
      tone={recitationTones[grade]}
    />
  );
}

export function PermitPill({ permit: { status, to } }: { permit: { status: PermitStatus; to?: string } }) {
  const now = useNow();
  const standing = !to
    ? status
    : isOverdue({ status, to }, now)
      ? 'overdue'
      : isLapsed({ status, to }, now)
        ? 'lapsed'
        : status;
  return <Pill label={t(`records.permit.${standing}`)} tone={permitTones[standing]} />;
}
