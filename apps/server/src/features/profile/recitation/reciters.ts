import { recitationKinds } from '@pesantren/contract';
import type { Span } from '@pesantren/islamic';
import { sql } from 'kysely';
import type { Handlers } from '../../../access/handlers';
import { studentColumns } from '../../../access/students';
import { inBatches } from '../../../platform/db/batches';
import { wholeList } from '../../../platform/db/paging';
import { selectMembers } from '../../students/members';
import { ofStudent } from '../../students/records/keys';
import { selectRecitations } from './queries';

export const listReciters: Handlers['listReciters'] = async (call) => {
  const members = await selectMembers(call, call.input, 'writeRecitation')
    .leftJoin('memorisation as known', 'known.studentId', 'students.id')
    .select([...studentColumns, 'knownJuz', 'spans'])
    .select((eb) =>
      recitationKinds.map((kind) =>
        eb
          .selectFrom('recitations')
          .select('recitations.id')
          .where(ofStudent(sql.ref('students.id')))
          .where('kind', '=', kind)
          .orderBy('date', 'desc')
          .orderBy('recitations.id', 'desc')
          .limit(1)
          .as(kind),
      ),
    )
    .orderBy('name')
    .orderBy('students.id')
    .execute();
  const latest = await inBatches(
    members.flatMap((member) => recitationKinds.flatMap((kind) => member[kind] ?? [])),
    (ids) => selectRecitations(call.db).where('id', 'in', ids).execute(),
  );
  return wholeList(
    members.map(({ knownJuz, spans, ...student }) => ({
      student,
      knownJuz: JSON.parse(knownJuz ?? '[]') as number[],
      spans: JSON.parse(spans ?? '[]') as Span[],
      latest: latest.filter(({ studentId }) => studentId === student.id),
    })),
  );
};
