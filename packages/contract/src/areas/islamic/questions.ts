import { endpoint } from '../../core/endpoint';
import { created, done, freeText, id, instant, label, page, paging } from '../../core/fields';
import { type Infer, nullable, object, oneOf, optional } from '../../core/schema';

export const OPEN_QUESTIONS_PER_USER = 5;

/** The lists that a link to the questions can name. */
export const questionLists = ['public', 'mine'] as const;

const question = object({
  id,
  userId: id,
  askerName: label,
  text: freeText,
  askedAt: instant,
  answer: nullable(freeText),
  answeredBy: nullable(id),
  teacherName: nullable(label),
  answeredAt: nullable(instant),
  /** The wording that everyone sees, or null while the question is private. */
  publicText: nullable(freeText),
});
export type Question = Infer<typeof question>;

/** Holds nothing about who asked, or when. */
const publicAnswer = object({
  id,
  text: freeText,
  answer: freeText,
  teacherName: label,
  answeredAt: instant,
});
export type PublicAnswer = Infer<typeof publicAnswer>;

export const questionEndpoints = {
  askQuestion: endpoint({
    summary: 'Ask the teachers a question in private',
    method: 'POST',
    path: '/questions',
    access: 'signedIn',
    feature: 'islamic',
    changes: ['questions'],
    input: object({ text: freeText }),
    output: created,
  }),
  listMyQuestions: endpoint({
    summary: "The caller's own questions, latest first",
    method: 'GET',
    path: '/questions/mine',
    access: 'signedIn',
    feature: 'islamic',
    reads: ['questions', 'answers'],
    input: object(paging),
    output: page(question),
  }),
  listPublicAnswers: endpoint({
    summary: 'The questions that teachers have published, without their askers',
    method: 'GET',
    path: '/questions',
    access: 'signedIn',
    feature: 'islamic',
    reads: ['answers'],
    input: object({ search: optional(label), ...paging }),
    output: page(publicAnswer),
  }),
  listQuestionInbox: endpoint({
    summary: 'Open questions, longest waiting first, or answered ones, latest first',
    method: 'GET',
    path: '/questions/inbox',
    access: { roles: ['teacher'] },
    feature: 'islamic',
    reads: ['questions'],
    input: object({ status: oneOf(['open', 'answered']), ...paging }),
    output: page(question),
  }),
  answerQuestion: endpoint({
    summary:
      'Answer a question or correct the answer. With `publicText` it is published in those words, unless either text names the asker',
    method: 'PUT',
    path: '/questions/:id/answer',
    access: { roles: ['teacher'] },
    feature: 'islamic',
    changes: ['questions', 'answers'],
    input: object({ id, answer: freeText, publicText: optional(freeText) }),
    output: done,
  }),
  removeQuestion: endpoint({
    summary: 'Remove a question, as its asker or an admin',
    method: 'DELETE',
    path: '/questions/:id',
    access: 'signedIn',
    feature: 'islamic',
    changes: ['questions', 'answers'],
    input: object({ id }),
    output: done,
  }),
};
