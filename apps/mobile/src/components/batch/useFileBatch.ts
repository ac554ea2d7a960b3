import { type ErrorCode, type FileMatch, recipientOf } from '@pesantren/contract';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { CallError, codeOf } from '../../services/callError';
import { chooseFiles, type PickedFile } from '../../services/chooseFile';

/** Files of one kind, each for the student whose number is in its name. */
export interface BatchKind {
  mimeTypes: string[];
  match: (files: PickedFile[]) => Promise<{ matches: FileMatch[] }>;
  send: (studentId: string, bytes: Uint8Array, source: string) => Promise<unknown>;
  /** Refusals of one file, so the others still go; the first also stands for one that can't be read. Any other failure pauses the upload. */
  faults: [ErrorCode, ...ErrorCode[]];
}

export interface BatchFile extends FileMatch {
  file: PickedFile;
  isSent?: boolean;
  /** Why the server would not take this file. */
  refusal?: unknown;
}

export const isWaiting = (entry: BatchFile): boolean =>
  Boolean(recipientOf(entry)) && !entry.isSent && !entry.refusal;

async function send(
  kind: BatchKind,
  { file, source }: BatchFile,
  studentId: string,
): Promise<Partial<BatchFile>> {
  const bytes = await file.read().catch(() => undefined);
  if (!bytes) return { refusal: new CallError(kind.faults[0]) };
  try {
    await kind.send(studentId, bytes, source);
    return { isSent: true };
  } catch (error) {
    if ([...kind.faults, 'empty_file', 'too_large', 'not_found'].includes(codeOf(error) ?? ''))
      return { refusal: error };
    throw error;
  }
}

/** Files go one at a time, and the server knows which it has: after any failure, only the rest are sent. */
export function useFileBatch(kind: BatchKind) {
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [entries, setEntries] = useState<BatchFile[]>();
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
      const picked = await chooseFiles(kind.mimeTypes);
      if (!picked.length) return;
      setEntries(undefined);
      setFiles(picked);
      const { matches } = await kind.match(picked);
      setEntries(picked.flatMap((file, index) => (matches[index] ? { ...matches[index], file } : [])));
    },
    { showsError: true },
  );

  const sending = useAction(
    async () => {
      isStopped.current = false;
      for (const entry of entries?.filter(isWaiting) ?? []) {
        const student = recipientOf(entry);
        if (isStopped.current || !student) return;
        const outcome = await send(kind, entry, student.id);
        setEntries((all) => all?.map((one) => (one.file === entry.file ? { ...one, ...outcome } : one)));
      }
    },
    { showsError: true },
  );

  const stop = () => void (isStopped.current = true);
  function clear() {
    setEntries(undefined);
    setFiles([]);
  }
  return { entries, choosing, sending, stop, clear };
}
