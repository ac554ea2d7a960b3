import { type PhotoMatch, photoRecipient } from '@pesantren/contract';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { api, backgroundApi } from '../../../services/api';
import { CallError, codeOf } from '../../../services/callError';
import { chooseFiles, type PickedFile } from '../../../services/chooseFile';

export interface BatchPhoto extends PhotoMatch {
  file: PickedFile;
  isSent?: boolean;
  /** Why the server would not take this file. */
  refusal?: unknown;
}

export const isWaiting = (photo: BatchPhoto): boolean =>
  Boolean(photoRecipient(photo)) && !photo.isSent && !photo.refusal;

/** These are about one file, so the others still go. Any other failure pauses the upload. */
const fileFaults = ['not_an_image', 'damaged_image', 'too_many_pixels', 'too_large', 'not_found'];

async function send({ file, source }: BatchPhoto, studentId: string): Promise<Partial<BatchPhoto>> {
  const bytes = await file.read().catch(() => undefined);
  if (!bytes) return { refusal: new CallError('damaged_image') };
  try {
    await backgroundApi.setStudentPhoto({ studentId, source }, { file: bytes });
    return { isSent: true };
  } catch (error) {
    if (fileFaults.includes(codeOf(error) ?? '')) return { refusal: error };
    throw error;
  }
}

/** Photos go one at a time, and the server knows which it has: after any failure, only the rest are sent. */
export function usePhotoBatch() {
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [photos, setPhotos] = useState<BatchPhoto[]>();
  const isStopped = useRef(false);
  useEffect(
    () => () => {
      isStopped.current = true;
      for (const file of files) file.release();
    },
    [files],
  );

  const choosing = useAction(
    async () => {
      const picked = await chooseFiles(['image/*']);
      if (!picked.length) return;
      setPhotos(undefined);
      setFiles(picked);
      const { matches } = await api.matchStudentPhotos({
        files: picked.map(({ name, sizeBytes }) => ({ name, sizeBytes })),
      });
      setPhotos(picked.flatMap((file, index) => (matches[index] ? { ...matches[index], file } : [])));
    },
    { showsError: true },
  );

  const sending = useAction(
    async () => {
      isStopped.current = false;
      for (const photo of photos?.filter(isWaiting) ?? []) {
        const student = photoRecipient(photo);
        if (isStopped.current || !student) return;
        const outcome = await send(photo, student.id);
        setPhotos((all) => all?.map((one) => (one.file === photo.file ? { ...one, ...outcome } : one)));
      }
    },
    { showsError: true },
  );

  const stop = () => void (isStopped.current = true);
  function clear() {
    setPhotos(undefined);
    setFiles([]);
  }
  return { photos, choosing, sending, stop, clear };
}
