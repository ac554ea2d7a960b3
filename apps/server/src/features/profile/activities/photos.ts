import { limits } from '@pesantren/contract';
import { hash } from 'node:crypto';
import type { Handlers } from '../../../access/handlers';
import { permittedStudents } from '../../../access/students';
import { audit } from '../../../platform/audit';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import { cleanPhoto, PHOTO_TYPE, photoWithin } from '../../../platform/photos';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, touchStudents } from '../../students/records/changes';
import { lockOwnActivity, requireOwnActivity, studentIdsOf, type WholeActivity } from './participants';

const FULL_EDGE_PIXELS = 1_440;
const THUMBNAIL_EDGE_PIXELS = 480;

export async function activityPhotoFrom(
  upload: Buffer,
): Promise<Omit<Row<'activityPhotos'>, 'id' | 'activityId'>> {
  const photo = await cleanPhoto(upload);
  return {
    fingerprint: hash('sha256', upload, 'base64url'),
    thumbnail: await photoWithin(photo, THUMBNAIL_EDGE_PIXELS, limits.thumbnailBytes),
    full: await photoWithin(photo, FULL_EDGE_PIXELS, limits.activityPhotoBytes),
  };
}

async function recordPhotoChange(tx: Transaction, verb: string, { activity, participants }: WholeActivity) {
  const studentIds = studentIdsOf(participants);
  await lockStudents(tx, studentIds);
  await touchStudents(tx, studentIds, 'activities');
  await audit(tx, { action: `activities.${verb}`, recordId: activity.id });
}

export const addActivityPhoto: Handlers['addActivityPhoto'] = async (call) => {
  const activityId = call.input.id;
  // Also before the photo is worked on, which is the costly part.
  await requireOwnActivity(call, activityId);
  const photo = await activityPhotoFrom(call.file);
  return call.write(async (tx) => {
    const whole = await lockOwnActivity(tx, call.caller, activityId);
    const stored = await tx.db
      .selectFrom('activityPhotos')
      .select(['id', 'fingerprint'])
      .where('activityId', '=', activityId)
      .execute();
    const same = stored.find(({ fingerprint }) => fingerprint === photo.fingerprint);
    if (same) return same;
    if (stored.length >= limits.photosPerActivity)
      throw new Refusal('too_many_photos', { limit: limits.photosPerActivity });
    const id = newId();
    await tx.db
      .insertInto('activityPhotos')
      .values({ id, activityId, ...photo })
      .execute();
    await recordPhotoChange(tx, 'photo_added', whole);
    return { id };
  });
};

export const removeActivityPhoto: Handlers['removeActivityPhoto'] = ({ caller, input: { id }, write }) =>
  write(async (tx) => {
    const photo = await tx.db
      .selectFrom('activityPhotos')
      .select('activityId')
      .where('id', '=', id)
      .executeTakeFirst();
    const whole = await lockOwnActivity(tx, caller, found(photo).activityId);
    await tx.db.deleteFrom('activityPhotos').where('id', '=', id).execute();
    await recordPhotoChange(tx, 'photo_removed', whole);
  });

export const getActivityPhoto: Handlers['getActivityPhoto'] = async (call) => {
  const { id, size = 'full' } = call.input;
  const photo = await call.db
    .selectFrom('activityPhotos')
    .innerJoin('activities', 'activities.id', 'activityPhotos.activityId')
    .select((eb) => eb.ref(size).as('bytes'))
    .where('activityPhotos.id', '=', id)
    .where((eb) =>
      eb('recordedBy', '=', call.caller.id).or(
        eb.exists(
          eb
            .selectFrom('participants')
            .innerJoin('students', 'students.id', 'participants.studentId')
            .select('students.id')
            .whereRef('participants.activityId', '=', 'activities.id')
            .where(permittedStudents(call, 'activities')),
        ),
      ),
    )
    .executeTakeFirst();
  return { bytes: found(photo).bytes, contentType: PHOTO_TYPE, fileName: `${id}.jpg` };
};
