import { profileEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audienceOf, leadNotesState, noteSectionsFor } from '../logbooks/sharedNotes';
import { mayChangePhoto } from '../students/photos/photos';
import { assembleProfile } from './assemble';
import { mayReadHealthNotes } from './health/notes';
import { profileTag } from './tag';
import { sectionsFor, timelineOf } from './timeline';

export const profileHandlers: HandlersFor<typeof profileEndpoints> = {
  async getProfile(call) {
    const noteAudience = await audienceOf(call, call.student);
    const rights = {
      noteAudience,
      leadNotes: noteAudience === 'leads' ? await leadNotesState(call.db, call.student.id) : '',
      canChangePhoto: await mayChangePhoto(call, call.student),
      readsHealthNotes: await mayReadHealthNotes(call, call.student),
    };
    const tag = profileTag(call, call.student, rights);
    // Whether a child is overdue depends on the time, so the app corrects its clock by this too.
    call.reply.header('etag', tag).header('x-now', call.now);
    if (call.request.headers['if-none-match']?.includes(tag)) return call.reply.code(304).send();
    return assembleProfile(call, call.student, rights);
  },

  async listTimeline(call) {
    const notes = noteSectionsFor(await audienceOf(call, call.student));
    return timelineOf(call, call.student.id, [...sectionsFor(call, call.student), ...notes], call.input);
  },
};
