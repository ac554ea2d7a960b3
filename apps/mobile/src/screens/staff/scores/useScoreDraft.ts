import { parseScore, score as scoreRule, shape, type Student, validate } from '@pesantren/contract';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../../locales/translate';
import { showToast } from '../../../stores/overlays';
import { faultText } from '../../../utils/errorText';
import { scoreText } from '../../../utils/recordText';
import { useMayCorrect } from '../useMayCorrect';

export interface StoredScore {
  student: Student;
  score: number | null;
  teacherId: string | null;
  /** Left out where scores take none. */
  comment?: string;
  caption?: string;
}

interface Typed {
  text: string;
  comment?: string;
  /** What was stored when the typing began. */
  was: number | null;
}

const scoreOrNone = shape.nullable(scoreRule);

/** A cleared box removes the score. */
const readScore = (text: string) => validate(scoreOrNone, text.trim() ? (parseScore(text) ?? NaN) : null);

function lineOf(stored: StoredScore, typed: Typed | undefined, isLocked: boolean) {
  const isStale = typed && typed.was !== stored.score;
  const draft = isStale || isLocked ? undefined : typed;
  const text = draft?.text ?? (stored.score === null ? '' : scoreText(stored.score));
  const comment = draft?.comment ?? stored.comment;
  const { value, faults } = readScore(text);
  const [fault] = Object.values(faults ?? {});
  const isNewComment = comment?.trim() !== stored.comment;
  const lacksScore = value === null && isNewComment && comment?.trim();
  return {
    stored,
    text,
    comment,
    isLocked,
    score: value ?? null,
    error: fault ? faultText(fault) : lacksScore ? t('assessments.sheet.commentNeedsScore') : undefined,
    isChanged: value !== stored.score || isNewComment,
    isOvertaken: Boolean(isStale && readScore(typed.text).value !== stored.score),
  };
}

export type DraftLine = ReturnType<typeof lineOf>;

const entryOf = ({ stored, score, comment }: DraftLine) => ({
  studentId: stored.student.id,
  score,
  comment,
  was: stored.score,
});

export const overtakenText = (lines: readonly DraftLine[]): string =>
  t('assessments.sheet.overtaken', { names: lines.map(({ stored }) => stored.student.name).join(', ') });

/** What a teacher types over a sheet's stored scores. One that a colleague saves meanwhile replaces hers, by name. */
export function useScoreDraft(scores: readonly StoredScore[]) {
  const mayCorrect = useMayCorrect();
  const [typed, setTyped] = useState<Record<string, Typed>>({});
  const [isSaving, setSaving] = useState(false);
  // Until a save is settled, its own scores would look like a colleague's.
  const [settled, setSettled] = useState(scores);
  const boxes = useRef<(TextInput | null)[]>([]);
  const lines = (isSaving ? settled : scores).map((stored) =>
    lineOf(stored, typed[stored.student.id], Boolean(stored.teacherId && !mayCorrect(stored.teacherId))),
  );

  function type(line: DraftLine, change: Partial<Typed>) {
    const { text, comment, stored } = line;
    setTyped((now) => ({ ...now, [stored.student.id]: { text, comment, was: stored.score, ...change } }));
  }

  /** Resolves to whether every one of these lines is now stored. */
  async function save(
    saved: readonly DraftLine[],
    send: (entries: ReturnType<typeof entryOf>[]) => Promise<{ skipped?: string[] }>,
  ): Promise<boolean> {
    const faulty = lines.findIndex(({ error }) => error);
    if (faulty >= 0) {
      boxes.current[faulty]?.focus();
      showToast(t('common.checkFields'), { isFailure: true });
      return false;
    }
    setSettled(scores);
    setSaving(true);
    try {
      const { skipped = [] } = await send(saved.map(entryOf));
      const isSkipped = ({ stored }: DraftLine) => skipped.includes(stored.student.id);
      setTyped((now) => {
        const left = { ...now };
        for (const { stored, score } of saved.filter((line) => !isSkipped(line))) {
          const { id } = stored.student;
          // What was typed meanwhile is still to be saved.
          if (now[id] && now[id] !== typed[id]) left[id] = { ...now[id], was: score };
          else delete left[id];
        }
        return left;
      });
      if (skipped.length) showToast(overtakenText(saved.filter(isSkipped)), { isFailure: true });
      else showToast(t('common.saved'));
      return !skipped.length;
    } finally {
      setSaving(false);
    }
  }

  return {
    lines,
    changed: lines.filter(({ isChanged }) => isChanged),
    type,
    save,
    discard: () => setTyped({}),
    holdBox: (index: number, box: TextInput | null) => void (boxes.current[index] = box),
    focusAfter: (index: number) =>
      boxes.current
        .slice(index + 1)
        .find(Boolean)
        ?.focus(),
  };
}

export type ScoreDraft = ReturnType<typeof useScoreDraft>;
