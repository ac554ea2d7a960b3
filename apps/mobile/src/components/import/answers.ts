/** What the user has said about a file. */
export interface Answers {
  /** Meanings, by the column's key. */
  columns: Record<string, string>;
  skip: string[];
  /** A subject's name, `new` or `ignore`, by the text in the file. */
  subjects: Record<string, string>;
  remember: boolean;
}

export const NO_ANSWERS: Answers = { columns: {}, skip: [], subjects: {}, remember: true };

export interface QuestionProps {
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export const asLines = (answers: Record<string, string>): string | undefined =>
  Object.entries(answers)
    .map((answer) => answer.join('='))
    .join('\n') || undefined;

export const columnAnswers = ({ columns, skip }: Answers) => ({
  columns: asLines(columns),
  skip: skip.join('\n') || undefined,
});
