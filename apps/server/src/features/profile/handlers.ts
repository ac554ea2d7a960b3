import { profileEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { mayChangePhoto } from '../students/photos/photos';
import { assembleProfile, profileTag } from './assemble';
import { mayReadHealthNotes } from './health/notes';
import { sectionsFor, timelineOf } from './timeline';

export const profileHandlers: HandlersFor<typeof profileEndpoints> = {
  async getProfile(call) {
    const rights = {
      canChangePhoto: await mayChangePhoto(call, call.student),
      readsHealthNotes: await mayReadHealthNotes(call, call.student),
    };
    const tag = profileTag(call, call.student, rights);
    // Whether a child is overdue depends on the time, so the app corrects its clock by this too.
    call.reply.header('etag', tag).header('x-now', call.now);
    if (call.request.headers['if-none-match']?.includes(tag)) return call.reply.code(304).send();
    return assembleProfile(call, call.student, rights);
  },

  listTimeline: (call) => timelineOf(call, call.student.id, sectionsFor(call, call.student), call.input),
};
