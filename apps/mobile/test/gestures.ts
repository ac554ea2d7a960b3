import { configure, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../src/services/queryCache';

// Compiled now, or opening an area's first screen would outlast a test's wait for it.
const chunks = `${__dirname}/../src/navigation/chunks`;
for (const name of require('node:fs').readdirSync(chunks)) require(`${chunks}/${name}`);

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => queryClient.clear());

export const tap = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** The two platforms share one server, so the other may spend this account's one-time code first. */
export async function signInAs(phone) {
  await type('Nomor HP', phone);
  await tap('Kirim kode');
  await type('Kode SMS', '000000');
  await tap('Lanjut');
  await screen.findByText(/^Masukkan PIN$|^Kode (salah|ini sudah)/);
  if (!screen.queryByText('Masukkan PIN')) {
    await tap('Kirim ulang kode');
    await screen.findByText('Kode baru sudah dikirim');
    await type('Kode SMS', '000000');
    await tap('Lanjut');
  }
  for (const digit of '123456') await tap(digit);
}
