import {
  attendanceRate,
  attendanceTotals,
  type AttendanceTotals,
  type CardPart,
  type ConductGrade,
  passMarkOf,
  type SchoolSettings,
  type Student,
  type Target,
  termDates,
  type YearOutcome,
} from '@pesantren/contract';
import type { RequestContext } from '../../../platform/services';
import { termClasses, termResults } from '../academic/queries';
import { activitySummaryOf } from '../activities/queries';
import { type TermMemorisation, termMemorisation } from '../recitation/termMemorisation';
import { attendanceDays } from './cardAttendance';
import { classDetails, decisionOn, leadName } from './cardClass';
import type { CardStyle } from './cardSettings';
import { descriptionsOf, findHomeroomNote } from './homeroomNotes';
import type { CardTemplate } from './template';

export interface CardScore {
  subject: string;
  score: number;
  /** Only where the subject has its own. */
  passMark?: number;
  isDiniyah?: true;
  isSoFar?: true;
  description?: string;
}

/** Everything that a report card says, apart from its date. A part that the school leaves out is blank. */
export interface CardContent {
  school: Pick<SchoolSettings, 'name' | 'address' | 'passMark'>;
  style: Omit<CardStyle, 'sessions'>;
  student: Pick<Student, 'studentNo' | 'name' | 'class'> & { nisn: string; diniyah: string };
  term: string;
  scores: CardScore[];
  /** In days. */
  attendance: AttendanceTotals;
  memorisation?: Omit<TermMemorisation, 'progress'> & { target?: Target };
  activities: { title: string; times: number }[];
  achievements: { title: string; date: string }[];
  conduct: ConductGrade | '';
  note: string;
  decision?: { outcome: Exclude<YearOutcome, 'unchanged'>; to: string };
  /** The name of the class's lead. */
  lead: string;
}

async function scoresIn(
  context: RequestContext,
  studentId: string,
  term: string,
  { subjects, style }: CardTemplate,
): Promise<CardScore[]> {
  const result = (await termResults(context, studentId)).find((candidate) => candidate.term === term);
  const descriptions = style.leftOut.includes('descriptions')
    ? []
    : await descriptionsOf(context.db, [studentId], term);
  return subjects.flatMap(({ id, name, section }) => {
    const grade = result?.scores.find(({ subjectId }) => subjectId === id);
    if (!grade) return [];
    const description = descriptions.find(({ subjectId }) => subjectId === id)?.description;
    return {
      subject: name,
      score: grade.score,
      ...(grade.passMark !== result?.passMark && { passMark: grade.passMark }),
      ...(section === 'diniyah' && { isDiniyah: true }),
      ...(grade.isSoFar && { isSoFar: true }),
      ...(description && { description }),
    };
  });
}

/** The pace against the target is left out: it moves with the calendar, and would revise a card by itself. */
async function memorisationIn(context: RequestContext, studentId: string, term: string) {
  const { progress, ...memorisation } = await termMemorisation(context, studentId, term);
  return { ...memorisation, target: progress?.target };
}

export async function readCardContent(
  context: RequestContext,
  student: Student,
  term: string,
  template: CardTemplate,
): Promise<CardContent> {
  const { db, school } = context;
  const { sessions, ...style } = template.style;
  const has = (part: CardPart) => !style.leftOut.includes(part);
  const { nisn, diniyah, groupId } = await classDetails(context, student.id, term);
  const remarks = await findHomeroomNote(db, student.id, term);
  const { activities, achievements } = has('activities')
    ? await activitySummaryOf(db, student.id, termDates(term, school))
    : { activities: [], achievements: [] };
  return {
    school: { name: template.name, address: template.address, passMark: passMarkOf(school, term) },
    style,
    student: {
      studentNo: student.studentNo,
      name: student.name,
      class: (await termClasses(context, student.id))(term),
      nisn: nisn ?? '',
      diniyah,
    },
    term,
    scores: await scoresIn(context, student.id, term, template),
    attendance: has('attendance')
      ? await attendanceDays(context, student.id, term, sessions)
      : attendanceTotals([]),
    memorisation: has('memorisation') ? await memorisationIn(context, student.id, term) : undefined,
    activities,
    achievements: achievements.map(({ title, date }) => ({ title, date })),
    conduct: (has('conduct') && remarks?.conduct) || '',
    note: (has('note') && remarks?.note) || '',
    decision: has('decision') ? await decisionOn(db, student.id, term) : undefined,
    lead: template.lead ?? (await leadName(context, groupId, term, remarks?.authorId)),
  };
}

export const isEmptyCard = (card: CardContent): boolean =>
  ![
    card.scores.length,
    attendanceRate(card.attendance),
    card.memorisation?.sittings,
    card.activities.length,
    card.achievements.length,
    card.conduct,
    card.note,
  ].some(Boolean);
