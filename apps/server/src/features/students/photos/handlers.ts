import type { studentPhotoEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import type { StudentView, Viewer } from '../../../access/students';
import { found, Refusal } from '../../../platform/errors';
import { PHOTO_TYPE } from '../../../platform/photos';
import { matchPhotos } from './matching';
import { findPhoto, mayChangePhoto, removePhoto, savePhoto } from './photos';
import { portraitFrom } from './portrait';

async function requirePhotographer(call: Viewer & { student: StudentView }): Promise<void> {
  if (!(await mayChangePhoto(call, call.student))) throw new Refusal('not_photographer');
}

export const studentPhotoHandlers: HandlersFor<typeof studentPhotoEndpoints> = {
  getStudentPhoto: async ({ db, student }) => ({
    bytes: found(await findPhoto(db, student.id)).bytes,
    contentType: PHOTO_TYPE,
    fileName: `${student.studentNo}.jpg`,
  }),

  async setStudentPhoto(call) {
    await requirePhotographer(call);
    const portrait = await portraitFrom(call.file);
    await call.write((tx) => savePhoto(tx, call.student.id, portrait, call.input.source));
  },

  async removeStudentPhoto(call) {
    await requirePhotographer(call);
    await call.write((tx) => removePhoto(tx, call.student.id));
  },

  matchStudentPhotos: async ({ db, input }) => ({ matches: await matchPhotos(db, input.files) }),
};
