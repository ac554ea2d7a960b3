import { expect, test } from 'vitest';
import { openPhone, servedFamily } from './harness';

const path = 'link?studentNo=0024099&code=K7MP-4XRA';

test.each(['signed out', 'signed in'])('%s, a link’s page offers to open it in the app', async (state) => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school, { path, user: state === 'signed in' ? mother : undefined });
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send('Page.enable');
  const opened = [];
  devtools.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
  await phone.see('Buka di aplikasi');
  await phone.screenshot(`open-in-app-${state}`);
  await phone.tap('Buka di aplikasi');
  await phone.see(/belum terpasang/);
  expect(opened).toEqual([`pesantren://${path}`]);
});
