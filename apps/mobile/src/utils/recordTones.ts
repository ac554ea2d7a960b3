import type { AttendanceStatus, PermitStatus, RecitationGrade } from '@pesantren/contract';
import type { Tone } from '../theme';

export const attendanceTones: Record<AttendanceStatus, Tone> = {
  present: 'good',
  sick: 'waiting',
  permitted: 'info',
  absent: 'bad',
};

export const recitationTones: Record<RecitationGrade, Tone> = {
  A: 'good',
  B: 'info',
  C: 'neutral',
  repeat: 'waiting',
};

export const permitTones: Record<PermitStatus | 'overdue' | 'lapsed', Tone> = {
  requested: 'waiting',
  approved: 'good',
  rejected: 'bad',
  cancelled: 'neutral',
  lapsed: 'neutral',
  out: 'info',
  overdue: 'bad',
  returned: 'good',
  late: 'bad',
};
