import { recitationKinds } from '@pesantren/contract';
import type { Span } from '@pesantren/islamic';
import { sql } from 'kysely';
import type { Handlers } from '../../../access/handlers';
import { studentColumns } from '../../../access/students';
import { inBatches } from '../../../platform/db/batches';
import { wholeList } from '../../../platform/db/paging';
import { selectMembers } from '../../students/members';
import { ofStudent } from '../../students/records/keys';
import type { Digest } from './memorisation';
import { recitationOf, selectRecitations } from './queries';
import { groupTargetOf } from './targets';

export const listReciters: Handlers['listReciters'] = async (call) => {
  const members = await selectMembers(call, call.input, 'writeRecitation')
    .leftJoin('memorisation as known', 'known.studentId', 'students.id')
    .select([...studentColumns, 'knownJuz', 'spans', 'digest'])
    .select((eb) =>
      recitationKinds.map((kind) =>
        eb
          .selectFrom('recitations')
          .select('recitations.id')
          .where(ofStudent(sql.ref('students.id')))
          .where('kind', '=', kind)
          .where('isExam', 'is', null)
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
  const reciters = wholeList(
    members.map(({ knownJuz, spans, digest, ...student }) => ({
      student,
      knownJuz: JSON.parse(knownJuz ?? '[]') as number[],
      spans: JSON.parse(spans ?? '[]') as Span[],
      exams: digest ? (JSON.parse(digest) as Digest).exams : [],
      latest: latest.filter(({ studentId }) => studentId === student.id).map(recitationOf),
    })),
  );
  return { ...reciters, target: await groupTargetOf(call, call.input) };
};
