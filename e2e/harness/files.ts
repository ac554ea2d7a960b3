import { readFileSync } from 'node:fs';

export async function pickFile(phone, button, file) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles(file);
}

export async function download(phone, button) {
  const [saved] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return readFileSync(await saved.path());
}
