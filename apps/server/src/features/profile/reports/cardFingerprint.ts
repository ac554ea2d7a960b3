import { attendanceTotals } from '@pesantren/contract';
import { roundJuz } from '@pesantren/islamic';
import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { RequestContext } from '../../../platform/services';
import { marksIn } from './cardAttendance';
import type { CardContent } from './cardContent';
import { defaultStyle } from './cardSettings';
import type { CardTemplate } from './template';

const hashOf = (content: object) => hash('sha256', JSON.stringify(content), 'base64url');

/** Published cards hold this hash, so a part that is added to the content must be left out where it is unused. */
export const cardFingerprint = (content: CardContent): string => hashOf(content);

/**
 * The hash that release 0.1.0 gave to the same records, so that a newer layout alone revises no card. There is none
 * once the school has entered something for the card that the release had no place for.
 */
export async function firstReleaseFingerprint(
  context: RequestContext,
  studentId: string,
  { school, student, term, scores, memorisation, activities, note, ...added }: CardContent,
  { style }: CardTemplate,
): Promise<string | undefined> {
  if (!memorisation || !isDeepStrictEqual(style, defaultStyle)) return undefined;
  const { total, wholeJuz, learnt, sittings, target, passedJuz } = memorisation;
  if (added.conduct || added.decision || added.achievements.length || target || passedJuz.length)
    return undefined;
  return hashOf({
    school,
    student: { studentNo: student.studentNo, name: student.name, class: student.class },
    term,
    scores,
    attendance: attendanceTotals(await marksIn(context, studentId, term)),
    memorisation: {
      juz: roundJuz(total.juz),
      verses: total.verses,
      wholeJuz,
      newVerses: learnt.verses,
      sittings,
    },
    activities,
    note,
  });
}
