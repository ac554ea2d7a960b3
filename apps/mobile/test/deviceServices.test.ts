import { field, validate, VERSION } from '@pesantren/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { chooseFile } from '../src/services/chooseFile';
import { fileStore } from '../src/services/fileStore';
import { secretStore } from '../src/services/secretStore';
import { shareFile } from '../src/services/shareFile';
import { socket } from '../src/services/socket';
import { takePhoto } from '../src/services/takePhoto';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const bytes = Uint8Array.of(1, 2, 3);

/** A file where a picker leaves one, in expo-file-system's own in-memory disk. */
function cachedCopy(folderName) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, 'copy');
  file.write(bytes);
  return file;
}

describe('secrets', () => {
  test('a reinstalled app starts signed out, although the iOS keychain remembers', async () => {
    await secretStore.write('credentials', 'of the earlier install');
    expect(await secretStore.read('credentials')).toBe('of the earlier install');
    await AsyncStorage.clear();
    expect(await secretStore.read('credentials')).toBeNull();
  });
});

describe('files', () => {
  test('a student’s kept files go with the student, and so does every plain copy', async () => {
    await fileStore.write('report-ahmad', bytes);
    await fileStore.write('report-aisyah', bytes);
    const leftOver = cachedCopy('ImagePicker');
    await fileStore.removeAll('ahmad');
    expect(await fileStore.read('report-ahmad')).toBeUndefined();
    expect(await fileStore.read('report-aisyah')).toEqual(bytes);
    expect(leftOver.exists).toBe(false);
  });

  test('a shared file keeps its extension, from which the phone tells its type', async () => {
    await shareFile('Rapor Ma’ruf 2026/2027-1.pdf', bytes);
    const shared = new File(shareAsync.mock.lastCall[0]);
    expect(shared.name).toBe('Rapor-Ma-ruf-2026-2027-1.pdf');
    expect(await shared.bytes()).toEqual(bytes);
  });

  test('a chosen file is read, or refused for its size, and its copy is deleted either way', async () => {
    let copy;
    getDocumentAsync.mockImplementation(async () => {
      copy = cachedCopy('DocumentPicker');
      return { canceled: false, assets: [{ uri: copy.uri, name: 'santri.xlsx' }] };
    });
    expect(await chooseFile(3)).toEqual({ name: 'santri.xlsx', bytes });
    expect(copy.exists).toBe(false);
    await expect(chooseFile(2)).rejects.toMatchObject({ code: 'too_large' });
    expect(copy.exists).toBe(false);
  });
});

describe('photos', () => {
  function stage(launch, size) {
    const original = cachedCopy('ImagePicker');
    const shrunk = cachedCopy('ImageManipulator');
    const image = {
      saveAsync: async ({ base64 }) => ({ uri: shrunk.uri, base64: base64 && 'AQID' }),
      release() {},
    };
    const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release() {} };
    launch.mockResolvedValueOnce({ canceled: false, assets: [{ uri: original.uri, ...size }] });
    ImageManipulator.manipulate.mockReturnValue(context);
    return { original, shrunk, context };
  }

  test.each([
    [{ width: 4000, height: 3000 }, [[{ width: 2000 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 2000 }]]],
    [{ width: 800, height: 600 }, []],
  ])('a photo of %j is resized by %j, and no copy stays', async (size, resizes) => {
    const { original, shrunk, context } = stage(launchCameraAsync, size);
    expect(await takePhoto('camera')).toEqual(bytes);
    expect(context.resize.mock.calls).toEqual(resizes);
    expect([original.exists, shrunk.exists]).toEqual([false, false]);
  });

  test('a photo of more than 50 megapixels is refused before it is decoded', async () => {
    const { context } = stage(launchCameraAsync, { width: 12_000, height: 9_000 });
    await expect(takePhoto('camera')).rejects.toMatchObject({ code: 'too_many_pixels' });
    expect(context.renderAsync).not.toHaveBeenCalled();
  });

  test('backing out gives nothing, and a file that the phone cannot draw is not an image', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await takePhoto('gallery')).toBeUndefined();
    const { original, context } = stage(launchImageLibraryAsync, { width: 0, height: 0 });
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
    await expect(takePhoto('gallery')).rejects.toMatchObject({ code: 'not_an_image' });
    expect(original.exists).toBe(false);
  });
});

test('the socket names the app’s version in its handshake', async () => {
  expect(await new Promise(socket.auth)).toMatchObject({ version: VERSION });
});

test('counts are worded in both languages without Intl.PluralRules, which Hermes lacks', () => {
  const plurals = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  const { t } = require('../src/locales/translate');
  const { usePreferences } = require('../src/stores/preferences');
  const days = (language) => {
    usePreferences.setState({ language });
    return [0, 1, 2].map((count) => t('common.days', { count }));
  };
  expect(days('id')).toEqual(['0 hari', '1 hari', '2 hari']);
  expect(days('en')).toEqual(['0 days', '1 day', '2 days']);
  expect(plurals).toHaveBeenCalled();
});

test('an hour that does not exist is refused, although Hermes’s Date.parse takes it', () => {
  const parse = jest.spyOn(Date, 'parse').mockReturnValue(0);
  const { faults } = validate(field.instant, '2027-01-31T25:45Z');
  parse.mockRestore();
  expect(faults).toEqual({ '': { code: 'bad_instant' } });
});
