import { shareAsync } from 'expo-sharing';
import { scratchCopy } from './fileStore';

/** Opens the system's sheet, from which a file can be saved, printed or sent. */
export async function shareFile(name: string, bytes: Uint8Array): Promise<void> {
  await shareAsync(scratchCopy(name, bytes).uri);
}
