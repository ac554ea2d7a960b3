import {
  type AttendanceStatus,
  later,
  type Mark,
  type RollSheet,
  spellCovers,
  type Student,
  suggestedStatus,
} from '@pesantren/contract';

type Tap = Pick<Mark, 'status' | 'markedAt'>;
export type RollKey = Pick<Mark, 'date' | 'session'>;

/** What the teacher has done since the last save. */
export interface RollDraft {
  taps: Record<string, Tap>;
  /** Kept apart from the taps, so that a mark or suggestion that arrives afterwards still goes first. */
  allPresentAt?: string;
}

export interface RollLine {
  student: Student;
  status?: AttendanceStatus;
  isSuggested: boolean;
  /** Out of the gate without a permit. */
  isOut: boolean;
  /** What a save would send for this student. */
  change?: Mark;
}

export function rollLines(
  { students, absences, exits }: RollSheet,
  marks: readonly Mark[],
  roll: RollKey & { moment: string },
  { taps, allPresentAt }: RollDraft,
  now: string,
): RollLine[] {
  const { date, session, moment } = roll;
  const inTapOrder = marks
    .filter((mark) => mark.date === date && mark.session === session)
    .sort((a, b) => Number(!a.isBulk) - Number(!b.isBulk) || Date.parse(a.markedAt) - Date.parse(b.markedAt));
  const saved = new Map(inTapOrder.map((mark) => [mark.studentId, mark]));

  return students.map((student): RollLine => {
    const [mark, tap] = [saved.get(student.id), taps[student.id]];
    const isOut = exits.some((exit) => exit.studentId === student.id && spellCovers(exit, moment));
    const line = { student, isOut, isSuggested: false };
    const changeTo = (
      status: AttendanceStatus,
      markedAt: string,
      { isSuggested = false, isBulk = false } = {},
    ) => ({
      ...line,
      status,
      isSuggested,
      change: { studentId: student.id, date, session, status, markedAt, ...(isBulk && { isBulk }) },
    });
    // A tap that corrects the mark on screen came after it, whatever two phones' clocks say.
    if (tap && (tap.status !== mark?.status || mark.isBulk))
      return changeTo(
        tap.status,
        mark && mark.markedAt >= tap.markedAt ? later(mark.markedAt, 1) : tap.markedAt,
      );
    if (mark) return { ...line, status: mark.status };

    const suggestion = suggestedStatus(student, absences, moment);
    // A permit that was never used does not explain an exit.
    if (isOut && suggestion !== 'sick') return line;
    if (suggestion) return changeTo(suggestion, now, { isSuggested: true, isBulk: true });
    return allPresentAt ? changeTo('present', allPresentAt, { isBulk: true }) : line;
  });
}
