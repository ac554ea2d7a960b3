import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { signInAs, tap } from './gestures';

test("Settings and an admin's tools open with the school's data", async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
  render(<App />);
  await signInAs('081100000001');

  await press('Pengaturan');
  await screen.findByText('Ganti PIN');
  await press('Kembali');
  await tap('Petugas');
  const landmarks = {
    'Data santri': 'Ahmad Fauzan',
    'Pengguna dan peran': '081100000020 · Santri',
    'Tulis pengumuman': 'Kirim pemberitahuan',
    'Kenaikan kelas': 'VIII-A',
    'Pengaturan pesantren': /Batas tuntas 75/,
    Fitur: 'Semua peran',
    'Riwayat perubahan': /Oleh /,
    'Permintaan hapus data': 'Yusuf Prasetyo',
  };
  for (const [tool, landmark] of Object.entries(landmarks)) {
    await tap(tool);
    expect(await screen.findAllByText(landmark)).not.toHaveLength(0);
    await press('Kembali');
  }
});
