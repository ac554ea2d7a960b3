import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { CallError } from './callError';
import { fileStore } from './fileStore';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

/** Resolves to nothing if the user backs out. A file past the limit is refused before it is read. */
export async function chooseFile(limitBytes: number, mimeTypes = ['*/*']): Promise<ChosenFile | undefined> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset) return undefined;
  // Only a browser gives `file`.
  const file = asset.file ?? new File(asset.uri);
  try {
    if (file.size > limitBytes) throw new CallError('too_large', 413, { limitBytes });
    return { name: asset.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  } finally {
    fileStore.dropCopy(asset.uri);
  }
}
