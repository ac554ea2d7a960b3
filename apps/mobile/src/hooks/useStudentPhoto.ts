import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { api } from '../services/api';
import { cachedFile } from '../services/cachedFiles';
import { photoFileName } from '../services/erasure';
import { useLoadError } from './useLoadError';
import type { Resource } from './useResource';

/** The photo that a profile names, as a data URI. It is downloaded once, and then read from the phone. */
export function useStudentPhoto(studentId: string, photoId: string | undefined): Resource<string> {
  const query = useQuery({
    queryKey: ['getStudentPhoto', { studentId, photoId }],
    enabled: Boolean(photoId),
    staleTime: Infinity,
    // It is kept as a file, which leaves the stored answers their room.
    persister: undefined,
    async queryFn() {
      const name = photoFileName(studentId, photoId ?? '');
      const bytes = await cachedFile(name, () => api.getStudentPhoto({ studentId }));
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
  });
  return { data: query.data, error: useLoadError(query), reload: query.refetch };
}
