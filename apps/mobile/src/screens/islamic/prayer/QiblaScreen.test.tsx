import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { watchCompass } from '../../../services/compass';
import { QiblaScreen } from './QiblaScreen';

const mockStop = jest.fn();
jest.mock('../../../services/compass', () => ({ watchCompass: jest.fn(() => mockStop) }));
jest.mock('../../../hooks/useResource', () => ({
  useResource: () => ({ data: { town: { name: 'Jakarta', province: 'DKI Jakarta' } } }),
}));
jest.mock('../../../services/location', () => ({ findPosition: async () => 'denied' }));

test('the compass guides a user who has refused the location, and stops with the screen', async () => {
  render(
    <NavigationContainer>
      <QiblaScreen />
    </NavigationContainer>,
  );
  await screen.findByText('Izin lokasi tidak diberikan', {}, { timeout: 30_000 });
  expect(screen.queryByText('295,2°')).not.toBeNull();
  expect(screen.queryByText(/^Sensor kompas tidak tersedia/)).not.toBeNull();

  const [, report] = watchCompass.mock.lastCall;
  for (const [reading, words] of [
    [{ heading: 10 }, 'Putar 75° ke kiri'],
    [{ heading: 270 }, 'Putar 25° ke kanan'],
    [{ heading: 297 }, 'HP mengarah ke kiblat'],
    [{ heading: 297, isDisturbed: true }, /^Kompas terganggu/],
  ]) {
    act(() => report(reading));
    expect(screen.queryByText(words)).not.toBeNull();
  }
  screen.unmount();
  expect(mockStop).toHaveBeenCalledTimes(1);
});
