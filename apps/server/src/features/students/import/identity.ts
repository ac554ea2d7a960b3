import { enrolledStatuses, type StudentStatus } from '@pesantren/contract';
import { isNisn } from '../numbers';
import { compareNames, differByOneSlip } from './names';
import type { RowReader } from './rowReader';
import type { StoredStudent } from './studentIndex';

const isEnrolled = (status: StudentStatus) => enrolledStatuses.some((enrolled) => enrolled === status);

/**
 * Notes a fault if the row describes another child than the one whom its number found. Storing it would
 * show the newcomer's records to the first child's guardians.
 */
export function checkSameChild(row: RowReader, stored: StoredStudent, values: Partial<StoredStudent>): void {
  const { name = '', studentNo, nisn, status = stored.status } = values;
  const numbersAgree = studentNo === stored.studentNo && nisn === stored.nisn && nisn !== studentNo;
  const bringsLeaverBack =
    !isEnrolled(stored.status) && (isEnrolled(status) || (values.class ?? stored.class) !== stored.class);
  const fits = {
    same: true,
    likely: numbersAgree || !bringsLeaverBack,
    possible: numbersAgree,
    different: false,
  }[compareNames(name, stored.name)];

  if (!fits) row.fault('other_child', { value: name, other: `${stored.name} (${stored.studentNo})` });
  // Only the NISN tells two namesakes apart.
  else if (nisn && stored.nisn && isNisn(stored.nisn) && !differByOneSlip(nisn, stored.nisn))
    row.fault('other_nisn', { value: nisn, other: `${stored.name} (NISN ${stored.nisn})` });
}
