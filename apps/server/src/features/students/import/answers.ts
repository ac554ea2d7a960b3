import { Refusal } from '../../../platform/errors';

type AnswerField = 'columns' | 'subjects' | 'skip';

export const linesOf = (text = ''): string[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** Each line as what it is about and the answer. A heading may hold `=`, as in `Fikih KKM=75`. */
export const answersIn = (text?: string): [about: string, answer: string][] =>
  linesOf(text).map((line) => {
    const at = line.lastIndexOf('=');
    return [line.slice(0, Math.max(0, at)).trim(), line.slice(at + 1).trim()];
  });

export const badAnswer = (field: AnswerField, message: string) =>
  new Refusal('invalid_input', { fields: { [field]: { code: 'not_a_choice' } }, message });
