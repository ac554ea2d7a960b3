import { passedJuz, type TargetProgress, termDates } from '@pesantren/contract';
import { type Extent, extentOf, finishedJuz } from '@pesantren/islamic';
import type { RequestContext } from '../../../platform/services';
import { knownJuzOf } from './memorisation';
import { wholeHistory } from './queries';
import { replay } from './replay';
import { targetProgress } from './targets';

export interface TermMemorisation {
  /** Everything known by the term's end. `amountOf` says in which unit to tell an extent. */
  total: Extent;
  wholeJuz: number[];
  /** Those whose latest tasmi' was passed. */
  passedJuz: number[];
  /** What was new in the term. */
  learnt: Extent;
  /** The term's recitations of any kind. */
  sittings: number;
  /** Left out if the student had no target. */
  progress?: TargetProgress;
}

/** As it stood at the term's end, so that an old report card does not grow with later progress. */
export async function termMemorisation(
  context: RequestContext,
  studentId: string,
  term: string,
): Promise<TermMemorisation> {
  const { first, last } = termDates(term, context.school);
  const history = (await wholeHistory(context.db, studentId)).filter(({ date }) => date <= last);
  const knownJuz = await knownJuzOf(context, studentId);
  const { spans, exams, firstRecorded, terms } = replay(context.school, history, knownJuz);
  const [total, work] = [extentOf(spans), new Map(terms).get(term)];
  return {
    total,
    wholeJuz: finishedJuz(spans),
    passedJuz: passedJuz(exams),
    learnt: work?.learnt ?? extentOf([]),
    sittings: history.filter(({ date }) => date >= first).length,
    progress: await targetProgress(context, studentId, term, {
      ...work,
      firstRecorded,
      knownVerses: total.verses,
    }),
  };
}
