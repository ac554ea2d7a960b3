import AsyncStorage from '@react-native-async-storage/async-storage';
import { cachedFile } from '../src/services/cachedFiles';
import { secretStore } from '../src/services/secretStore';
import { closeVault, openVault, wipeVault } from '../src/services/vault';
import { useOverlays } from '../src/stores/overlays';
import { loadPersonalStores, personalStore, resetPersonalStores } from '../src/stores/personal';

const useRolls = personalStore('rolls', { rolls: [] });
const STORED = 'vault/store/rolls';
const question = () => useOverlays.getState().confirmation;

async function restart(userId = 'teacher') {
  closeVault();
  useOverlays.setState({ confirmation: undefined });
  await resetPersonalStores();
  await openVault(userId);
  await loadPersonalStores();
}

beforeEach(async () => {
  await wipeVault();
  await restart();
  await useRolls.setState({ rolls: ['subuh'] });
});

test('stores and files come back byte for byte after a restart, whatever the phone pads', async () => {
  const endsInZeros = Uint8Array.of(37, 80, 0, 0);
  await cachedFile('report', async () => endsInZeros);
  await restart();
  expect(useRolls.getState().rolls).toEqual(['subuh']);
  expect(await cachedFile('report', () => Promise.reject(new Error('offline')))).toEqual(endsInZeros);
  expect(question()).toBeUndefined();
});

test('a store that fails to load is not written over, and loads at the next start', async () => {
  const intact = await AsyncStorage.getItem(STORED);
  await AsyncStorage.setItem(STORED, intact.slice(4));
  await restart();
  question().answer(false);
  await expect(useRolls.setState({ rolls: ['isya'] })).rejects.toThrow('could not be read');
  expect(await AsyncStorage.getItem(STORED)).toBe(intact.slice(4));

  await AsyncStorage.setItem(STORED, intact);
  await restart();
  expect(useRolls.getState().rolls).toEqual(['subuh']);
  await useRolls.setState({ rolls: ['subuh', 'isya'] });
});

test('when the keychain has lost the key the user is told, and once she discards the old data the phone stores again', async () => {
  await secretStore.remove('vault');
  await restart();
  expect(await AsyncStorage.getItem(STORED)).not.toBeNull();
  await question().answer(true);
  await useRolls.setState({ rolls: ['isya'] });
  await restart();
  expect([useRolls.getState().rolls, question()]).toEqual([['isya'], undefined]);
});

test('another user finds nothing, and is asked nothing', async () => {
  await restart('guardian');
  expect([await AsyncStorage.getItem(STORED), question()]).toEqual([null, undefined]);
});

test('nothing counts as stored under a key that the keychain refused', async () => {
  await wipeVault();
  jest.spyOn(secretStore, 'write').mockRejectedValueOnce(new Error('No keystore'));
  await expect(restart()).rejects.toThrow('No keystore');
  await expect(useRolls.setState({ rolls: ['isya'] })).rejects.toThrow('closed');
});
