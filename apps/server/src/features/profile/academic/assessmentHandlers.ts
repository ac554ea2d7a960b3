import {
  activeTerm,
  assessmentEndpoints,
  assessmentKinds,
  type InputOf,
  weightsIn,
} from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { invalidField } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { lockSettings, storeSettings } from '../../school/settings';
import { refuseFutureDate, refuseFutureTerm } from '../../students/records/guards';
import { requireSheetStudents, savedReply } from './sheetRequest';
import { saveAssessment } from './saveAssessment';
import { subjectRecord } from './subjectRecord';

async function setWeights(tx: Transaction, { term, ...weights }: InputOf<'setWeights'>): Promise<void> {
  if (assessmentKinds.every((kind) => !weights[kind])) throw invalidField('daily', 'too_small', 1);
  const school = await lockSettings(tx);
  if (isDeepStrictEqual(weights, weightsIn(school, term))) return;
  await storeSettings(tx, { ...school, weights: { ...school.weights, [term]: weights } });
  await audit(tx, { action: 'weights.set', detail: { term, ...weights } });
}

export const assessmentHandlers: HandlersFor<typeof assessmentEndpoints> = {
  async saveAssessment(call) {
    const { term = activeTerm(call.school, call.today), ...assessment } = call.input;
    refuseFutureTerm(call, term);
    refuseFutureDate(call, 'date', assessment.date);
    await requireSheetStudents(call, term, assessment.scores);
    return savedReply(
      term,
      await call.write((tx) => saveAssessment(tx, { ...assessment, term }, call.caller)),
    );
  },
  getSubjectRecord: (call) => subjectRecord(call, call.input),
  setWeights: ({ input, write }) => write((tx) => setWeights(tx, input)),
};
