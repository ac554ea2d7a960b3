import { slipLink } from '@pesantren/contract';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import QrCode from 'qrcode';
import { Keyboard, Modal, Platform, View } from 'react-native';
import sharp from 'sharp';
import { DateInput } from '../src/components/inputs/DateInput';
import { Select } from '../src/components/inputs/Select';
import { PdfPages } from '../src/components/pdf/PdfPages';
import { PhotoButtons } from '../src/components/photo/PhotoButtons';
import { Question } from '../src/components/Question';
import { Sheet } from '../src/components/Sheet';
import { QrCamera } from '../src/screens/linking/QrCamera';
import { askToConfirm } from '../src/stores/overlays';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-pdf', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('Pdf', props),
}));

configure({ asyncUtilTimeout: 30_000 });
const isIos = Platform.OS === 'ios';

test.each([
  ['date', '2014-08-17', new Date(2014, 7, 18, 0, 0), '2014-08-18'],
  ['time', '04:45', new Date(2000, 0, 1, 23, 5), '23:05'],
])(
  'the %s picker gives what its face showed, whatever the phone’s zone',
  async (mode, value, picked, expected) => {
    const onChange = jest.fn();
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    const dialog = require(
      `@react-native-community/datetimepicker/src/specs/NativeModule${mode === 'date' ? 'Date' : 'Time'}Picker`,
    );
    dialog.open.mockResolvedValue({ action: `${mode}SetAction`, timestamp: picked.getTime(), utcOffset: 0 });

    render(<DateInput label="Kapan" mode={mode} value={value} onChange={onChange} />);
    fireEvent.press(screen.getByLabelText(/^Kapan/));
    if (isIos) {
      await screen.findByText('Selesai');
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
      fireEvent.press(screen.getByText('Selesai'));
    }
    await waitFor(() => expect(onChange.mock.calls).toEqual([[expected]]));
    expect(dismiss).toHaveBeenCalled();
  },
);

test('the picker, which deals in text, gives back the choice’s own value', async () => {
  const onChange = jest.fn();
  render(
    <Select
      label="Surah"
      choices={[{ value: 2, label: 'Al-Baqarah' }]}
      value={undefined}
      onChange={onChange}
    />,
  );
  if (isIos) fireEvent.press(screen.getByLabelText(/^Surah/));
  const wheel = (await waitFor(() => screen.UNSAFE_getByType(Picker))).find(({ type }) => /^RNC/.test(type));
  fireEvent(wheel, isIos ? 'change' : 'select', {
    nativeEvent: isIos ? { newValue: '2', newIndex: 1 } : { position: 1 },
  });
  expect(onChange.mock.calls).toEqual([[2]]);
});

test('the PDF viewer gets a file, which is deleted when it closes', async () => {
  const bytes = Uint8Array.of(37, 80, 68, 70);
  render(<PdfPages bytes={bytes} onError={() => {}} />);
  const file = new File((await waitFor(() => screen.UNSAFE_getByType('Pdf'))).props.source.uri);
  expect(await file.bytes()).toEqual(bytes);
  screen.unmount();
  expect(file.exists).toBe(false);
});

describe('the scanner', () => {
  const link = slipLink('https://portal.example.sch.id/app/', '2026001', 'K7MP4XRA');

  async function open(granted) {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });
    const handlers = { onRead: jest.fn(), onUnavailable: jest.fn() };
    render(<QrCamera {...handlers} />);
    const camera = granted && (await waitFor(() => screen.UNSAFE_getByType(CameraView)));
    return { ...handlers, camera };
  }

  /** The library's steps, done by sharp. */
  function manipulate({ bytes }) {
    const image = sharp(bytes);
    const saveAsync = async () => ({
      uri: new File(Paths.cache, 'still').uri,
      base64: (await image.jpeg().toBuffer()).toString('base64'),
    });
    return {
      crop: ({ originX, originY, ...size }) => image.extract({ left: originX, top: originY, ...size }),
      resize: (size) => image.resize(size),
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    };
  }

  /** A grey picture, with a slanted and slightly blurred code that is a third as wide. */
  async function pictureOf(text) {
    const size = { width: 720, height: 1280 };
    const paper = sharp({ create: { ...size, channels: 3, background: '#bbb' } });
    if (text) {
      const code = await QrCode.toString(text, { type: 'svg', width: 240, color: { light: '#bbb' } });
      const input = await sharp(Buffer.from(code)).rotate(12, { background: '#bbb' }).blur(0.8).toBuffer();
      paper.composite([{ input }]);
    }
    return { ...size, bytes: await paper.png().toBuffer(), release() {} };
  }

  test('says so when the camera is not allowed', async () => {
    const { onUnavailable } = await open(false);
    await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
  });

  if (isIos)
    test('takes the code that iOS has read', async () => {
      const { camera, onRead } = await open(true);
      fireEvent(camera, 'barcodeScanned', { type: 'qr', data: link });
      expect(onRead).toHaveBeenCalledWith(link);
    });
  else {
    test('takes pictures until one holds a code, and asks nothing of ML Kit', async () => {
      ImageManipulator.manipulate.mockImplementation(manipulate);
      jest
        .spyOn(CameraView.prototype, 'takePictureAsync')
        .mockRejectedValueOnce(new Error('Failed to capture image'))
        .mockResolvedValueOnce(await pictureOf())
        .mockResolvedValue(await pictureOf(link));
      const { camera, onRead, onUnavailable } = await open(true);
      expect(camera.props.onBarcodeScanned).toBeUndefined();
      fireEvent(camera, 'cameraReady');
      await waitFor(() => expect(onRead).toHaveBeenCalledWith(link));
      expect(onUnavailable).not.toHaveBeenCalled();
    });

    test('says so when the camera keeps failing', async () => {
      jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('Failed'));
      const { camera, onUnavailable } = await open(true);
      fireEvent(camera, 'cameraReady');
      await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
    });
  }
});

test('a refused camera is not launched, and the user is pointed to the gallery', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  render(<PhotoButtons onPhoto={() => {}} />);
  fireEvent.press(screen.getByText('Kamera'));
  await screen.findByText(/pilih foto dari galeri/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('sheets and questions share one Modal, and the back button closes the topmost', async () => {
  const [closeOuter, closeInner] = [jest.fn(), jest.fn()];
  const app = (sheet) => (
    <View>
      {sheet}
      <Question />
    </View>
  );
  const modals = () => screen.UNSAFE_queryAllByType(Modal);
  const goBack = () => fireEvent(modals()[0], 'requestClose');
  render(
    app(
      <Sheet title="Setor" onClose={closeOuter}>
        <Sheet title="Pilih" onClose={closeInner} />
      </Sheet>,
    ),
  );
  await screen.findByText('Pilih');
  const answer = jest.fn();
  const ask = () => act(() => void askToConfirm({ title: 'Buang?', confirmLabel: 'Buang' }).then(answer));
  ask();
  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Buang?')]);
  expect(modals()).toHaveLength(1);
  goBack();
  await waitFor(() => expect(answer).toHaveBeenCalledWith(false));
  goBack();
  expect([closeInner.mock.calls.length, closeOuter.mock.calls.length]).toEqual([1, 0]);

  // On iOS a question that outlasts the sheet under it waits until that Modal has gone.
  ask();
  screen.rerender(app(null));
  expect(modals()).toHaveLength(isIos ? 0 : 1);
  fireEvent.press(await screen.findByText('Buang'));
  await waitFor(() => expect(modals()).toHaveLength(0));
  await waitFor(() => expect(answer).toHaveBeenCalledWith(true));
});
