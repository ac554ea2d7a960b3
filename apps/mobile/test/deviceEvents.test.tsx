import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform } from 'react-native';
import { App } from '../App';
import { completeSignIn } from '../src/services/account';
import { api } from '../src/services/api';
import { queryClient } from '../src/services/queryCache';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => queryClient.clear());

const isIos = Platform.OS === 'ios';
const emit = (event, payload) => act(async () => DeviceEventEmitter.emit(event, payload));
const openLink = (url) =>
  act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
const tap = async (text) => fireEventAsync.press((await screen.findAllByText(text)).at(-1));

test('a link that arrives before sign-in, the keyboard, going back, and the checkout in the system’s browser', async () => {
  render(<App />);
  await screen.findByLabelText('Nomor HP');
  await openLink('pesantren://admission/form');
  const tokens = await act(async () => {
    const phone = isIos ? '081100000010' : '081100000011';
    await api.requestCode({ phone });
    return api.verifyCode({ phone, code: '000000' });
  });
  await act(() => completeSignIn(tokens, () => api.checkPin({ pin: '123456' })));
  fireEvent.changeText(await screen.findByLabelText('Nama lengkap anak'), 'Hafiz');

  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  await act(async () =>
    frame.props.onLayout({ nativeEvent: { layout: { y: 0, height: 800 } }, persist() {} }),
  );
  await emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 500, height: 300 },
  });
  expect(frame).toHaveStyle({ paddingBottom: 300 });

  if (isIos) fireEvent.press(screen.getByLabelText('Kembali'));
  else await emit('hardwareBackPress');
  await screen.findByText('Buang isian ini?');
  await tap('Buang');

  for (const text of ['Donasi', 'Beasiswa santri yatim', 'Rp25.000', 'Lanjut ke pembayaran']) await tap(text);
  // The button is disabled until the ways to pay have loaded.
  await screen.findAllByText('Cara bayar');
  for (const text of ['Bayar Rp25.000', ...'12345']) await tap(text);
  fireEvent.press(screen.getByText('6'));
  await waitFor(() =>
    expect(openBrowserAsync.mock.calls).toEqual([[expect.stringContaining(process.env.DEMO_ADDRESS)]]),
  );
});
