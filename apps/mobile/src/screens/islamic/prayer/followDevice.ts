import { placeAt } from '@pesantren/islamic';
import { findPosition, type NoPosition } from '../../../services/location';
import { useSignIn } from '../../../stores/signIn';
import { usePrayerPlace } from '../../../stores/worship';

/** Makes the phone's location the prayer place. Resolves to the reason if there is none. */
export async function followDevice(options: { mayAsk: boolean }): Promise<NoPosition | undefined> {
  const before = usePrayerPlace.getState();
  const position = await findPosition(options);
  if (typeof position === 'string') return position;
  // A slow fix gives way to a city that was picked meanwhile, and to a sign-out.
  if (usePrayerPlace.getState() === before && useSignIn.getState().stage === 'signedIn') {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    void usePrayerPlace.setState({ place: placeAt(position, timeZone), isPicked: false });
  }
  return undefined;
}
