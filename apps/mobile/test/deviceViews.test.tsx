import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Keyboard, Modal, Platform } from 'react-native';
import { DateInput } from '../src/components/inputs/DateInput';
import { Select } from '../src/components/inputs/Select';
import { PdfPages } from '../src/components/pdf/PdfPages';
import { PhotoButtons } from '../src/components/photo/PhotoButtons';
import { Sheet } from '../src/components/Sheet';
import { QrCamera } from '../src/screens/linking/QrCamera';

jest.mock('expo-image-picker');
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
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
      fireEvent.press(screen.getByText('Selesai'));
    }
    await waitFor(() => expect(onChange.mock.calls).toEqual([[expected]]));
    expect(dismiss).toHaveBeenCalled();
  },
);

test('the picker, which deals in text, gives back the choice’s own value', () => {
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
  const wheel = screen.UNSAFE_getByType(Picker).find(({ type }) => /^RNC/.test(type));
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

test('the scanner reads a code once the camera is allowed, and says so when it is not', async () => {
  const ask = jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  const handlers = { onRead: jest.fn(), onUnavailable: jest.fn() };
  render(<QrCamera {...handlers} />);
  await waitFor(() => expect(handlers.onUnavailable).toHaveBeenCalled());

  ask.mockResolvedValue({ granted: true });
  render(<QrCamera {...handlers} />);
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(CameraView)), 'barcodeScanned', {
    type: 'qr',
    data: 'slip',
  });
  expect(handlers.onRead).toHaveBeenCalledWith('slip');
});

test('a refused camera is not launched, and the user is pointed to the gallery', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  render(<PhotoButtons onPhoto={() => {}} />);
  fireEvent.press(screen.getByText('Kamera'));
  await screen.findByText(/pilih foto dari galeri/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a sheet closes when the system asks, as Android’s back button does', () => {
  const onClose = jest.fn();
  render(<Sheet title="Pilih" onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalled();
});
