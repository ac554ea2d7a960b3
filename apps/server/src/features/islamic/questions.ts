import {
  isFeatureOn,
  type NoticeKind,
  OPEN_QUESTIONS_PER_USER,
  type PublicAnswer,
  type Question,
  questionEndpoints,
} from '@pesantren/contract';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { staffWithRoles } from '../../access/readers';
import { audit } from '../../platform/audit';
import { lock } from '../../platform/db/lock';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import type { Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { removeNotices, sendNotice } from '../notices/send';
import { giveawayFinder } from './anonymity';

const questionsWithNames = (db: Db) =>
  db
    .selectFrom('questions')
    .innerJoin('users as asker', 'asker.id', 'questions.userId')
    .leftJoin('users as teacher', 'teacher.id', 'questions.answeredBy')
    .selectAll('questions')
    .select(['asker.name as askerName', 'teacher.name as teacherName']);

/** Published questions go too: they were the user's to take back. */
export async function eraseQuestions(tx: Transaction, user: { id: string }): Promise<void> {
  const erased = await tx.db.deleteFrom('questions').where('userId', '=', user.id).returning('id').execute();
  await removeNotices(
    tx,
    erased.map(({ id }) => id),
  );
}

/** Admins can answer too, and are told where no teacher would be. */
async function tellTeachers(tx: Transaction, questionId: string): Promise<void> {
  const staff = (await staffWithRoles(tx.db)).filter(
    ({ id, roles }) => id !== tx.actorId && isFeatureOn(tx.flags, 'islamic', roles),
  );
  const teachers = staff.filter(({ roles }) => roles.includes('teacher'));
  const told = teachers.length ? teachers : staff.filter(({ roles }) => roles.includes('admin'));
  await sendNotice(
    tx,
    told.map(({ id }) => id),
    { kind: 'question_asked', path: 'islamic/inbox', recordId: questionId },
  );
}

type Reply = Pick<Question, 'answer' | 'publicText'>;

function noticesFor(before: Reply, after: Reply): NoticeKind[] {
  const kinds: NoticeKind[] = [];
  if (after.answer !== before.answer) kinds.push(before.answer ? 'answer_changed' : 'question_answered');
  if (after.publicText !== before.publicText)
    kinds.push(after.publicText ? 'question_published' : 'question_withdrawn');
  return kinds;
}

export const questionHandlers: HandlersFor<typeof questionEndpoints> = {
  askQuestion: ({ caller, input: { text }, write }) =>
    write(async (tx) => {
      await lock(tx, `questions:${caller.id}`);
      const open = await tx.db
        .selectFrom('questions')
        .select(['id', 'text'])
        .where('userId', '=', caller.id)
        .where('answeredAt', 'is', null)
        .execute();
      // On a poor signal a question is sent again because its reply was lost.
      const repeated = open.find((question) => question.text === text);
      if (repeated) return repeated;
      if (open.length >= OPEN_QUESTIONS_PER_USER)
        throw new Refusal('too_many_questions', { limit: OPEN_QUESTIONS_PER_USER });

      const question = { id: newId(), userId: caller.id, text, askedAt: tx.now };
      await tx.db.insertInto('questions').values(question).execute();
      await tellTeachers(tx, question.id);
      return question;
    }),

  listMyQuestions: ({ db, caller, input }) =>
    readPage(questionsWithNames(db).where('userId', '=', caller.id), ['askedAt', 'questions.id'], input),

  listPublicAnswers({ db, input: { search, ...request } }) {
    let query = db
      .selectFrom('questions')
      .innerJoin('users', 'users.id', 'questions.answeredBy')
      .select(['questions.id', 'publicText as text', 'answer', 'users.name as teacherName', 'answeredAt'])
      .where('publicText', 'is not', null)
      .$castTo<PublicAnswer>();
    if (search)
      query = query.where((eb) => eb.or([contains('publicText', search), contains('answer', search)]));
    return readPage(query, ['answeredAt', 'questions.id'], request);
  },

  listQuestionInbox: ({ db, input }) =>
    input.status === 'open'
      ? readPage(
          questionsWithNames(db).where('answeredAt', 'is', null),
          ['askedAt', 'questions.id'],
          input,
          'asc',
        )
      : readPage(
          questionsWithNames(db).where('answeredAt', 'is not', null),
          ['answeredAt', 'questions.id'],
          input,
        ),

  answerQuestion: ({ caller, input: { id, answer, publicText = null }, write }) =>
    write(async (tx) => {
      await lock(tx, { table: 'questions', ids: [id] });
      const stored = found(
        await tx.db.selectFrom('questions').selectAll().where('id', '=', id).executeTakeFirst(),
      );
      if (stored.answeredBy && stored.answeredBy !== caller.id && !isAdmin(caller))
        throw new Refusal('already_answered');

      if (publicText) {
        const giveawayIn = await giveawayFinder(tx.db, stored);
        const [inQuestion, inAnswer] = [publicText, answer].map(giveawayIn);
        if (inQuestion) throw new Refusal('question_reveals_asker', { words: inQuestion });
        if (inAnswer) throw new Refusal('answer_reveals_asker', { words: inAnswer });
      }

      // An answer stands under the name of whoever last worded it.
      const answeredBy = answer === stored.answer ? stored.answeredBy : caller.id;
      await tx.db
        .updateTable('questions')
        .set({ answer, answeredBy, answeredAt: stored.answeredAt ?? tx.now, publicText })
        .where('id', '=', id)
        .execute();
      await audit(tx, {
        action: 'question.answered',
        recordId: id,
        detail: { isPublic: publicText !== null },
      });
      await removeNotices(tx, [id]);
      for (const kind of noticesFor(stored, { answer, publicText }))
        await sendNotice(tx, [stored.userId], { kind, path: 'islamic/questions/mine' });
    }),

  removeQuestion: ({ caller, input: { id }, write }) =>
    write(async (tx) => {
      let removal = tx.db.deleteFrom('questions').where('id', '=', id);
      if (!isAdmin(caller)) removal = removal.where('userId', '=', caller.id);
      found(await removal.returning('id').executeTakeFirst());
      await removeNotices(tx, [id]);
      await audit(tx, { action: 'question.removed', recordId: id });
    }),
};
