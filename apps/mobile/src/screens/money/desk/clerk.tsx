import { endpoints, refusalOf } from '@pesantren/contract';
import { TextField } from '../../../components/form/TextFields';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';

/** Whether the user works the finance desk, and this is neither their own money nor their child's. */
export function useIsClerkFor(owner?: { studentId: string | null; userId?: string | null }): boolean {
  const { id, roles, flags, students } = useMe();
  const isOwn = owner?.userId === id || students.some((student) => student.id === owner?.studentId);
  return !isOwn && !refusalOf(endpoints.confirmPayment.access, roles, flags);
}

export const reasonField = (form: EntryForm<{ id: string; reason: string }>) => (
  <TextField form={form} name="reason" label={t('money.reason')} hint={t('staff.shownToFamily')} />
);
