import {
  type Application,
  applyingEndpoints,
  feeDueOn,
  isRequiredDocument,
  missingDocuments,
} from '@pesantren/contract';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import type { Viewer } from '../../access/students';
import { readPage } from '../../platform/db/paging';
import { found, Refusal } from '../../platform/errors';
import { readStoredFile } from '../../platform/files';
import { cleanPhoto } from '../../platform/photos';
import { checkDocumentRoom, deleteDocuments, replaceDocument } from './documents';
import { cancelNeedlessCheckouts } from './fees';
import { changeApplication, deleteApplication, lockOpenForm, startApplication } from './forms';
import { moveApplication } from './moves';
import { findApplication, lockOwnApplication, selectApplications, withDetails } from './queries';

async function readVisibleApplication({ db, caller }: Viewer, id: string): Promise<Application> {
  const application = await findApplication(db, id);
  return found(application?.userId === caller.id || isAdmin(caller) ? application : undefined);
}

export const applyingHandlers: HandlersFor<typeof applyingEndpoints> = {
  async listOwnApplications({ db, caller, input }) {
    const own = selectApplications(db).where('userId', '=', caller.id);
    return withDetails(db, await readPage(own, ['applications.id'], input));
  },

  getApplication: (call) => readVisibleApplication(call, call.input.id),

  startApplication: ({ caller, input, write }) => write((tx) => startApplication(tx, caller.id, input)),

  changeApplication: ({ input: { id, ...child }, write }) => write((tx) => changeApplication(tx, id, child)),

  discardApplication: ({ input: { id }, write }) =>
    write(async (tx) => {
      const { status } = await lockOwnApplication(tx, id);
      if (status !== 'draft') throw new Refusal('wrong_status', { status });
      await deleteApplication(tx, id);
    }),

  async attachDocument({ input: { id, kind }, file, write }) {
    const photo = await cleanPhoto(file);
    await write(async (tx) => {
      const application = await lockOpenForm(tx, id);
      await replaceDocument(tx, id, kind, photo);
      await checkDocumentRoom(tx, application);
    });
  },

  detachDocument: ({ input: { id, kind }, write }) =>
    write(async (tx) => {
      const { status } = await lockOpenForm(tx, id);
      if (status !== 'draft' && isRequiredDocument(kind)) throw new Refusal('documents_missing');
      await deleteDocuments(tx, id, kind);
    }),

  async getApplicationFile(call) {
    const { documents } = await readVisibleApplication(call, call.input.id);
    const { fileId, kind } = found(documents.find((document) => document.fileId === call.input.fileId));
    return readStoredFile(call.db, fileId, `${kind}.jpg`);
  },

  submitApplication: ({ input, write }) =>
    write(async (tx) => {
      const application = await lockOpenForm(tx, input.id);
      // A retry after a lost reply.
      if (application.status === 'submitted') return;
      const missing = missingDocuments(application);
      if (missing.length) throw new Refusal('documents_missing', { missing });
      await moveApplication(tx, application, 'submitted');
    }),

  reRegisterForFree: ({ input, write }) =>
    write(async (tx) => {
      const application = await lockOwnApplication(tx, input.id);
      if (feeDueOn(application)?.amount) throw new Refusal('fee_unpaid');
      await moveApplication(tx, application, 're_registered');
      await cancelNeedlessCheckouts(tx, input.id);
    }),
};
