import type { PhotoSize } from '@pesantren/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { cachedFile } from '../services/cachedFiles';
import { activityPhotoPrefix } from '../services/erasure';
import { useLoadError } from './useLoadError';
import type { Resource } from './useResource';

let lastThumbnail: Promise<unknown> = Promise.resolve();

/** Thumbnails come one at a time: the top one shows sooner on a poor signal, and the server limits downloads at once. */
function download(id: string, size: PhotoSize): Promise<Uint8Array> {
  const send = () => api.getActivityPhoto({ id, size });
  return size === 'full' ? send() : (lastThumbnail = lastThumbnail.then(send, send));
}

/** Without an id it waits. One that is read on a student's profile stays on the phone, and goes with that student. */
export function useActivityPhoto(
  id: string | undefined,
  size: PhotoSize,
  studentId?: string,
): Resource<Uint8Array> {
  const query = useQuery({
    queryKey: ['getActivityPhoto', { id, size, studentId }],
    enabled: Boolean(id),
    staleTime: 'static',
    gcTime: 0,
    persister: undefined,
    queryFn() {
      const load = () => download(id ?? '', size);
      return studentId ? cachedFile(`${activityPhotoPrefix(studentId)}-${id}-${size}`, load) : load();
    },
  });
  return { data: query.data, error: useLoadError(query), reload: query.refetch };
}
