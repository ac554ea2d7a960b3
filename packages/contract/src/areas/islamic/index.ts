import type { ErrorTable } from '../../core/errors';
import { hijriEndpoints } from './hijri';
import { OPEN_QUESTIONS_PER_USER, questionEndpoints } from './questions';
import { townEndpoints } from './town';
import { writingEndpoints } from './writings';

export * from './hijri';
export * from './questions';
export * from './town';
export * from './writings';

export const islamicErrors = {
  too_many_questions: [429, `${OPEN_QUESTIONS_PER_USER} of your questions are still waiting for an answer.`],
  already_answered: [409, 'Another teacher has answered this question.'],
  question_reveals_asker: [422, 'The wording to publish holds `words`, which would reveal who asked.'],
  answer_reveals_asker: [422, 'The answer holds `words`, which would reveal who asked if it were published.'],
  impossible_month_start: [422, 'The month before must have 29 or 30 days.'],
  later_month_announced: [
    409,
    'A later month could then not begin on its announced day, `startsOn`. Clear that one first.',
  ],
  unknown_town: [422, 'That province has no listed town of that name.'],
} as const satisfies ErrorTable;

export const islamicEndpoints = {
  ...writingEndpoints,
  ...questionEndpoints,
  ...hijriEndpoints,
  ...townEndpoints,
};
