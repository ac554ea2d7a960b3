import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { CallError } from './callError';
import { fileStore } from './fileStore';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

/** A file that is read only when its turn comes. Release it afterwards: the picker has made a plain copy. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
  release: () => void;
}

function pickedFile(asset: DocumentPickerAsset): PickedFile {
  // Only a browser gives `file`.
  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => fileStore.dropCopy(asset.uri),
  };
}

/** Resolves to none if the user backs out. */
export const chooseFiles = async (mimeTypes: string[], multiple = true): Promise<PickedFile[]> =>
  (await getDocumentAsync({ type: mimeTypes, multiple, base64: false })).assets?.map(pickedFile) ?? [];

/** Resolves to nothing if the user backs out. A file past the limit is refused before it is read. */
export async function chooseFile(limitBytes: number, mimeTypes = ['*/*']): Promise<ChosenFile | undefined> {
  const [file] = await chooseFiles(mimeTypes, false);
  if (!file) return undefined;
  try {
    if (file.sizeBytes > limitBytes) throw new CallError('too_large', 413, { limitBytes });
    return { name: file.name, bytes: await file.read() };
  } finally {
    file.release();
  }
}
