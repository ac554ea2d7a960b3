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
import { deleteDocuments, replaceDocument } from './documents';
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

  startApplication: ({ caller, input, write }) => write((work) => startApplication(work, caller.id, input)),

  changeApplication: ({ input: { id, ...child }, write }) =>
    write((work) => changeApplication(work, id, child)),

  discardApplication: ({ input: { id }, write }) =>
    write(async (work) => {
      const { status } = await lockOwnApplication(work, id);
      if (status !== 'draft') throw new Refusal('wrong_status', { status });
      await deleteApplication(work, id);
    }),

  async attachDocument({ input: { id, kind }, file, write }) {
    const photo = await cleanPhoto(file);
    await write(async (work) => {
      await lockOpenForm(work, id);
      await replaceDocument(work, id, kind, photo);
    });
  },

  detachDocument: ({ input: { id, kind }, write }) =>
    write(async (work) => {
      const { status } = await lockOpenForm(work, id);
      if (status !== 'draft' && isRequiredDocument(kind)) throw new Refusal('documents_missing');
      await deleteDocuments(work, id, kind);
    }),

  async getApplicationFile(call) {
    const { documents } = await readVisibleApplication(call, call.input.id);
    const { fileId, kind } = found(documents.find((document) => document.fileId === call.input.fileId));
    return readStoredFile(call.db, fileId, `${kind}.jpg`);
  },

  submitApplication: ({ input, write }) =>
    write(async (work) => {
      const application = await lockOpenForm(work, input.id);
      // A retry after a lost reply.
      if (application.status === 'submitted') return;
      const missing = missingDocuments(application);
      if (missing.length) throw new Refusal('documents_missing', { missing });
      await moveApplication(work, application, 'submitted', {
        feePaidAt: application.period.fee ? null : work.now,
      });
    }),

  reRegisterForFree: ({ input, write }) =>
    write(async (work) => {
      const application = await lockOwnApplication(work, input.id);
      if (feeDueOn(application)?.amount) throw new Refusal('fee_unpaid');
      await moveApplication(work, application, 're_registered');
    }),
};
