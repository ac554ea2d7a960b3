import type { ShareOutcome } from './shareText';

/** Many desktop browsers have no share sheet, and on plain HTTP none has that or a clipboard. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
  }
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return 'unavailable';
  }
}
