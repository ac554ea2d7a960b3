import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { App } from '../App';
import { tap, type } from './gestures';

test('a new guardian signs in, links a student and reads the seven tabs', async () => {
  // A real server decides when the updates come, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  await type('Nomor HP', process.env.EXPO_OS === 'ios' ? '081234567001' : '081234567002');
  await tap('Kirim kode');
  await type('Kode SMS', '000000');
  await tap('Lanjut');
  await type('Nama lengkap', 'Nur Aini');
  await type('PIN baru (6 angka)', '123456');
  await type('Ulangi PIN', '123456');
  await tap('Mulai');

  await tap('Hubungkan santri');
  await type('Nomor induk santri', '0024099');
  await type('Kode penghubung', 'k7mp 4xra');
  await tap('Ibu');
  await tap(/^Saya wali santri ini/);
  await tap('Hubungkan');
  await tap('Profil santri');

  const landmarks = {
    Akademik: /batas tuntas 75/,
    Kehadiran: /^Hadir \d+$|^Belum ada absensi/,
    Hafalan: 'Peta 30 juz',
    Perizinan: 'Ajukan izin',
    Kesehatan: 'Telepon klinik',
    Kegiatan: /^\w+ 20\d\d$/,
    Rapor: /^Rapor 20/,
  };
  for (const [tab, landmark] of Object.entries(landmarks)) {
    await tap(tab);
    expect(await screen.findAllByText(landmark)).not.toHaveLength(0);
  }

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  for (const text of ['Ringkasan', 'Wali yang terhubung', 'Undang wali lain', 'Bagikan tautan'])
    await tap(text);
  await waitFor(() => expect(share).toHaveBeenCalled());
  const [url] = share.mock.calls[0][0].message.match(/http\S+/);
  for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  await screen.findByText('Tautan ini sudah Anda pakai.');

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('getProfile');
  expect(stored).not.toContain('Nur Aini');
});
