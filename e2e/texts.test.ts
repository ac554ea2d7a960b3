import { MINUTE_MS } from '@pesantren/contract';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { sendDueTexts, testGateway } from '../apps/server/test/gateway';
import { openPhone, servedFamily } from './harness';

test('an admin sees an urgent text fail and then go out, and changes the limits', async () => {
  const { school, admin, studentId } = await servedFamily({ log: pino({ level: 'silent' }) });
  const gateway = await testGateway(() => [402]);
  const office = await openPhone(school, { user: admin, path: 'work', width: 320 });
  await office.tap('Pesan SMS');
  await office.see('Tidak ada pesan');
  await office.screenshot('texts-empty');

  const date = school.clock.now();
  await admin.addHealthVisit({ studentId, date, complaint: 'Demam', action: 'Infus', outcome: 'referred' });
  school.clock.advance(15 * MINUTE_MS);
  await sendDueTexts(school, gateway.sender());
  await office.see('Gateway SMS menolaknya (HTTP 402). Akan dicoba lagi.', 'Telepon wali');
  await office.screenshot('texts-waiting');
  expect(await office.accessFaults()).toEqual([]);

  await office.open('settings');
  await office.tap('English');
  await office.open('');
  await office.see('1 urgent text has not gone out');
  await office.screenshot('texts-home');
  await office.tap('1 urgent text has not gone out');
  gateway.answer = () => [200];
  school.clock.advance(MINUTE_MS);
  await sendDueTexts(school, gateway.sender());
  await office.see('Sent today: urgent 1, invitations 0');
  await office.seeNo('Call the guardian');
  await office.screenshot('texts-sent');

  await office.tap('Sending limits');
  await office.fill({ 'Urgent texts a day': '0', 'Invitations a day': '1.500' });
  await office.tap('Save');
  await office.screenshot('texts-limits');
  await office.fill({ 'Urgent texts a day': '200' });
  await office.tap('Save');
  await office.see('Sent today: urgent 1, invitations 0');
  expect((await admin.getMe()).school).toMatchObject({ urgentTextsPerDay: 200, invitationsPerDay: 1500 });
});

test('a guardian turns her texts off and on, and is told when the school has turned them off', async () => {
  const { school, admin, mother } = await servedFamily();
  const home = await openPhone(school, { user: mother, path: 'settings', width: 320 });
  const label = 'SMS untuk kabar mendesak';
  for (const urgentTexts of [false, true]) {
    await home.tap(label);
    await expect.poll(() => mother.getMe()).toMatchObject({ urgentTexts });
  }
  await home.screenshot('texts-own-switch');

  const office = await openPhone(school, { user: admin, path: 'admin/texts' });
  await office.tap(label);
  await home.see(/^Pesantren menonaktifkan SMS ini/);
  expect(await home.control(label).isChecked()).toBe(false);
  await home.tap('English');
  await home.see(/^The school has turned these texts off/);
  await home.screenshot('texts-own-switch-off');
});
