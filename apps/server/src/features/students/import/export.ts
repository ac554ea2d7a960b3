import { type InputOf, rosterFields } from '@pesantren/contract';
import type { FileReply } from '../../../platform/files';
import type { RequestContext } from '../../../platform/services';
import { fileName, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { byClass } from '../selection';
import { statusWords } from './rosterPlan';
import { selectStoredStudents } from './studentIndex';

/** Students who have left are included, with their status. */
export async function rosterSpreadsheet(
  { db, today }: RequestContext,
  only: InputOf<'exportStudents'>,
): Promise<FileReply> {
  let query = selectStoredStudents(db).orderBy('studentNo');
  if (only.class) query = query.where('class', '=', only.class);
  return writeSpreadsheet(
    fileName('Santri', only.class, today),
    ['NIS', 'NISN', 'Nama', 'Kelas', 'Asrama', 'Halaqah', 'Status'],
    (await query.execute())
      .sort(byClass)
      .map((student) =>
        rosterFields.map((field) =>
          field === 'status' ? statusWords[student.status][0] : (student[field] ?? ''),
        ),
      ),
  );
}
