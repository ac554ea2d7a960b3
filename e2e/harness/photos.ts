import { blankImage } from '../../apps/server/test/admission';

const card = {
  name: 'kartu.png',
  mimeType: 'image/png',
  buffer: await blankImage(2100, 1300).png().toBuffer(),
};

/** Taps a gallery button and answers the browser's file dialog. */
export async function choosePhoto({ page }, button, file = card) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}
