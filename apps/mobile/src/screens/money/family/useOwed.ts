import { owedBillStatuses, totalOf } from '@pesantren/contract';
import { useResource } from '../../../hooks/useResource';

/** The total of a student's unpaid and pending bills, once it is known. */
export function useOwed(studentId: string): number | undefined {
  const bills = useResource('listBills', { studentId }).data?.items;
  return bills && totalOf(bills.filter(({ status }) => owedBillStatuses.includes(status)));
}
