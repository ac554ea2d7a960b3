import { MINUTE_MS } from '@pesantren/contract';

export async function shareFile(name: string, bytes: Uint8Array): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
