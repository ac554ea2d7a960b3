import { Directory, File, Paths } from 'expo-file-system';

function folder(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

const kept = () => folder(Paths.document, 'kept');
const scratch = () => folder(Paths.cache, 'scratch');

/** Where plain copies lie: ours, and the pickers' if the app was killed before it could drop them. */
const copyFolders = ['scratch', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Files that are too large for AsyncStorage. */
export const fileStore = {
  async read(name: string): Promise<Uint8Array | undefined> {
    const file = new File(kept(), name);
    return file.exists ? file.bytes() : undefined;
  },
  async write(name: string, bytes: Uint8Array): Promise<void> {
    new File(kept(), name).write(bytes);
  },
  async remove(name: string): Promise<void> {
    const file = new File(kept(), name);
    if (file.exists) file.delete();
  },
  async removeAll(namePart = ''): Promise<void> {
    for (const entry of kept().list()) if (entry.name.includes(namePart)) entry.delete();
    for (const name of copyFolders) folder(Paths.cache, name).delete();
  },
  /** Deletes the plain copy that a picker made, since it may be an ID card or the school's roster. */
  dropCopy(uri: string): void {
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};

/** A plain copy, for a viewer or another app that needs a path. */
export function scratchCopy(name: string, bytes: Uint8Array): File {
  const file = new File(scratch(), name.replace(/[^\w.-]+/g, '-'));
  file.write(bytes);
  return file;
}
