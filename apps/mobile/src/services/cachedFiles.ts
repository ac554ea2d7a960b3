import { fileStore } from './fileStore';
import { seal, unseal } from './vault';

/**
 * Downloads a file that never changes once, and keeps it encrypted for reading offline.
 * A name that holds a student's id is dropped with that student.
 */
export async function cachedFile(name: string, download: () => Promise<Uint8Array>): Promise<Uint8Array> {
  // A damaged copy or a full disk must not keep anyone from reading.
  const kept = await fileStore
    .read(name)
    .then((sealed) => sealed && unseal(sealed))
    .catch(() => undefined);
  if (kept) return kept;
  const bytes = await download();
  await seal(bytes)
    .then((sealed) => fileStore.write(name, sealed))
    .catch(() => {});
  return bytes;
}
