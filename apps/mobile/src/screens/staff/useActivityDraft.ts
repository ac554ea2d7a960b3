import type { GroupActivity, InputOf } from '@pesantren/contract';
import { useRef, useState } from 'react';
import { api } from '../../services/api';
import type { DraftPhoto } from './ActivityPhotos';

/** An activity and its photos take several calls. Saving again after any of them failed goes on from what the server has. */
export function useActivityDraft(stored: GroupActivity | undefined) {
  const [photos, setPhotos] = useState<DraftPhoto[]>(stored?.photoIds ?? []);
  const [hasUnsentPhotos, setHasUnsentPhotos] = useState(false);
  const activityId = useRef(stored?.id);
  const sentAs = useRef(new Map<DraftPhoto, string>());

  async function saveWords(values: InputOf<'addActivity'>): Promise<Pick<GroupActivity, 'id' | 'photoIds'>> {
    if (!activityId.current) {
      const [id = ''] = (await api.addActivity(values)).ids;
      activityId.current = id;
      return { id, photoIds: [] };
    }
    const current = await api.getActivity({ id: activityId.current });
    await api.correctActivity({ ...values, ids: current.records.map(({ id }) => id) });
    return current;
  }

  async function savePhotos({ id, photoIds }: Pick<GroupActivity, 'id' | 'photoIds'>) {
    const kept = photos.map((photo) => sentAs.current.get(photo) ?? photo);
    // One that this form never showed is someone else's, unless an upload's reply was lost.
    const known = photoIds.filter((photoId) => hasUnsentPhotos || stored?.photoIds.includes(photoId));
    for (const photoId of known) if (!kept.includes(photoId)) await api.removeActivityPhoto({ id: photoId });
    for (const file of kept)
      if (typeof file !== 'string')
        sentAs.current.set(file, (await api.addActivityPhoto({ id }, { file })).id);
  }

  async function save(values: InputOf<'addActivity'>) {
    await savePhotos(await saveWords(values)).catch((error: unknown) => {
      setHasUnsentPhotos(true);
      throw error;
    });
  }

  return { photos, setPhotos, hasUnsentPhotos, save };
}
