import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { useOutbox } from '../src/stores/outbox';
import { signInAs, tap } from './gestures';

test("a teacher's roll and recitation pass through the send queue to the server", async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  await signInAs('081100000002');
  await tap('Petugas');

  // The two platforms share one server, so each marks a student of its own.
  const seat = process.env.EXPO_OS === 'ios' ? 0 : 1;
  await tap('Absensi');
  fireEvent.press((await screen.findAllByRole('radio', { name: 'Alpa', checked: false }))[seat]);
  await tap(/^Simpan · /);
  fireEvent.press(await screen.findByLabelText('Kembali'));

  await tap('Setoran hafalan');
  await tap('Ahmad Fauzan');
  await tap('A');
  await tap('Simpan');
  await screen.findAllByText('Hari ini · A');

  const sent = { sentAtMs: expect.any(Number) };
  await waitFor(() =>
    expect(useOutbox.getState().entries).toMatchObject([
      { kind: 'roll', ...sent },
      { kind: 'recitation', ...sent },
    ]),
  );
});
