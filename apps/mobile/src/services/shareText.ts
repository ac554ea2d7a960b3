import { Share } from 'react-native';

/** `offered` also covers a sheet that was closed without sending, which Android does not report. */
export type ShareOutcome = 'offered' | 'copied' | 'unavailable';

/** Opens the system's sheet, from which a text goes to a chat or a message. */
export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
