import type { ErrorTable } from '../../core/errors';
import { hijriEndpoints } from './hijri';
import { OPEN_QUESTIONS_PER_USER, questionEndpoints } from './questions';
import { writingEndpoints } from './writings';

export * from './hijri';
export * from './questions';
export * from './writings';

export const islamicErrors = {
  too_many_questions: [429, `${OPEN_QUESTIONS_PER_USER} of your questions are still waiting for an answer.`],
  already_answered: [409, 'Another teacher has answered this question.'],
  impossible_month_start: [422, 'The month before must have 29 or 30 days.'],
} as const satisfies ErrorTable;

export const islamicEndpoints = { ...writingEndpoints, ...questionEndpoints, ...hijriEndpoints };
