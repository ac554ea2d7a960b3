import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { fileStore } from './fileStore';
import { secretStore } from './secretStore';

const PREFIX = 'vault/';

let openKey: AESEncryptionKey | undefined;
let lastWrite: Promise<unknown> = Promise.resolve();

/** Encrypting takes time, so without a line an older value could land last, or after a wipe. */
function serialise(write: () => Promise<void>): Promise<void> {
  const turn = lastWrite.then(write);
  lastWrite = turn.catch(() => {});
  return turn;
}

function currentKey(): AESEncryptionKey {
  if (!openKey) throw new Error('The vault is closed.');
  return openKey;
}

export const seal = async (bytes: Uint8Array, key = currentKey()) =>
  (await aesEncryptAsync(bytes, key)).combined();

export async function unseal(combined: Uint8Array): Promise<Uint8Array> {
  const sealed = AESSealedData.fromCombined(combined);
  const output = await aesDecryptAsync(sealed, currentKey());
  // expo-crypto returns the cipher's whole buffer, which on Android 7 to 9 ends in zeros where the tag was.
  return output.slice(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
}

const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** One user's data on this phone, encrypted with a key that the keychain holds. */
export const vault = {
  async getItem(name: string): Promise<string | null> {
    const stored = await AsyncStorage.getItem(PREFIX + name);
    return stored && new TextDecoder().decode(await unseal(toByteArray(stored)));
  },
  async setItem(name: string, value: string): Promise<void> {
    const key = currentKey();
    await serialise(async () =>
      AsyncStorage.setItem(PREFIX + name, fromByteArray(await seal(new TextEncoder().encode(value), key))),
    );
  },
  removeItem: (name: string) => serialise(() => AsyncStorage.removeItem(PREFIX + name)),
  names: async () => (await storedKeys()).map((key) => key.slice(PREFIX.length)),
  async sizes(): Promise<[name: string, length: number][]> {
    const entries = await AsyncStorage.multiGet(await storedKeys());
    return entries.map(([key, value]) => [key.slice(PREFIX.length), value?.length ?? 0]);
  },
};

export function closeVault(): void {
  openKey = undefined;
}

export const wipeVault = () =>
  serialise(async () => {
    await secretStore.remove('vault');
    await AsyncStorage.multiRemove(await storedKeys());
    await fileStore.removeAll();
  });

/** Whatever another user left behind is wiped first. */
export async function openVault(userId: string): Promise<void> {
  const [owner, storedKey] = (await secretStore.read('vault'))?.split(' ') ?? [];
  if (owner === userId && storedKey) {
    openKey = await AESEncryptionKey.import(storedKey, 'hex');
    return;
  }
  // If the keychain has lost the key, what it sealed stays, so that the user hears of the loss.
  if (owner) await wipeVault();
  const key = await AESEncryptionKey.generate();
  // Stored before use: what is sealed under a key that the keychain refused would be gone after a restart.
  await secretStore.write('vault', `${userId} ${await key.encoded('hex')}`);
  openKey = key;
}
