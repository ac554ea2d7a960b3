import { DomUtils, parseDocument } from 'htmlparser2';
import { expect, test } from 'vitest';
import { gatewayEnv, testGateway } from '../../../test/gateway';
import { gatewayFrom } from './gatewaySettings';

const phone = '+6281234567890';
const message = `Ma'ruf "Aa" \\ & to=1 <b>100%+\n{{token}} $& عائشة`;
const FORM = 'application/x-www-form-urlencoded';

test('by default it posts the released JSON, with a code only for a sign-in', async () => {
  const gateway = await testGateway();
  await gateway.sender({ TOKEN: 'key' })({ phone, code: '482913', message: 'Kode' });
  await gateway.sender()({ phone, message });
  const [code, text] = gateway.requests;
  expect(code).toMatchObject({
    headers: { authorization: 'Bearer key', 'content-type': 'application/json' },
    body: '{"phone":"+6281234567890","code":"482913","message":"Kode"}',
  });
  expect([text.headers.authorization, JSON.parse(text.body)]).toEqual([undefined, { phone, message }]);
});

test("other gateways get their own shape, and people's text arrives unchanged in each", async () => {
  const gateway = await testGateway();
  async function sent(settings) {
    await gateway.sender(settings)({ phone, message });
    return gateway.requests.at(-1);
  }

  const bare = await sent({
    CONTENT_TYPE: FORM,
    BODY: 'target={{phone}}&message={{ message }}',
    AUTH: 'bare',
    TOKEN: 'key',
  });
  expect(bare.headers).toMatchObject({ authorization: 'key', 'content-type': FORM });
  expect(Object.fromEntries(new URLSearchParams(bare.body))).toEqual({ target: phone, message });

  const keyInBody = await sent({
    BODY: '{"key":"{{token}}","to":"{{phone_local}}","otp":"{{code}}","sms":{"text":"{{message}}"}}',
    AUTH: 'none',
    TOKEN: 'k"y',
  });
  expect(keyInBody.headers.authorization).toBeUndefined();
  expect(JSON.parse(keyInBody.body)).toEqual({
    key: 'k"y',
    to: '081234567890',
    otp: '',
    sms: { text: message },
  });

  const basic = await sent({
    BODY: '{"textMessage":{"text":"{{message}}"},"phoneNumbers":["{{phone}}"]}',
    AUTH: 'basic',
    TOKEN: 'sms:secret',
  });
  expect(basic.headers.authorization).toBe(`Basic ${btoa('sms:secret')}`);
  expect(JSON.parse(basic.body)).toEqual({ textMessage: { text: message }, phoneNumbers: [phone] });

  const xml = await sent({
    CONTENT_TYPE: 'text/xml; charset=utf-8',
    BODY: '<sms to="{{phone_digits}}">{{message}}</sms>',
    AUTH: 'bare',
    AUTH_HEADER: 'X-Api-Key',
    TOKEN: 'key',
  });
  const [sms] = parseDocument(xml.body, { xmlMode: true }).children;
  expect([xml.headers['x-api-key'], sms.attribs.to, DomUtils.textContent(sms)]).toEqual([
    'key',
    '6281234567890',
    message,
  ]);
});

test('a gateway that refuses, hangs, is away or answers 200 with an error fails with that cause', async () => {
  const gateway = await testGateway();
  const outcome = (answer, SUCCESS, timeouts) => {
    gateway.answer = answer;
    return gateway
      .sender(
        { SUCCESS },
        timeouts,
      )({ phone, message })
      .then(
        () => 'sent',
        ({ cause, httpStatus }) => `${cause} ${httpStatus ?? ''}`.trim(),
      );
  };
  const wanted = '{"status":1,"data":[{"state":"queued"}]}';
  const queued = '{"status":"1","id":7,"data":[{"state":"queued"}]}';
  const short = { textMs: 50 };
  const halfAnswer = (_request, response) => void response.writeHead(200).write('{');

  expect(await outcome(() => [202, queued], wanted)).toBe('sent');
  expect(await outcome(() => [200, '{"status":0,"reason":"no credit"}'], wanted)).toBe('error_answer 200');
  expect(await outcome(() => [200, '<html>'], wanted)).toBe('error_answer 200');
  expect(await outcome(() => [200, 'ok 17\n'], '/^OK/i')).toBe('sent');
  expect(await outcome(() => [200, 'NOT OK'], '/^OK/i')).toBe('error_answer 200');
  expect(await outcome(() => [401, queued], wanted)).toBe('refused 401');
  expect(await outcome(() => [307, '', { location: gateway.url }])).toBe('refused 307');
  expect(await outcome(halfAnswer)).toBe('sent');
  expect(await outcome(halfAnswer, wanted, short)).toBe('no_answer');
  expect(await outcome(() => undefined, undefined, short)).toBe('no_answer');
  expect(await outcome((_request, response) => void response.destroy())).toBe('no_answer');

  const away = await testGateway();
  away.close();
  await expect(away.sender()({ phone, message })).rejects.toMatchObject({ cause: 'unreachable' });
});

test.each([
  [{ URL: 'sms.example.sch.id:8080/send' }, 'URL must be an address'],
  [{ URL: 'http://sms:SECRET@127.0.0.1/send' }, 'URL must hold no password'],
  [{ URL: 'http://127.0.0.1/send?to={{phone}}' }, 'URL takes no placeholders'],
  [{ CONTENT_TYPE: 'multipart/form-data' }, 'CONTENT_TYPE must be'],
  [{ CONTENT_TYPE: FORM }, 'BODY is needed'],
  [{ BODY: '{"key":"SECRET","to":"{{phone}}","text":{{message}}}' }, 'BODY is not valid JSON'],
  [{ BODY: '{"to":"{{phone}}","text":"{{pesan}}"}' }, 'BODY has the unknown placeholder {{pesan}}'],
  [{ BODY: '{"to":"{{phone}}","text":"{{code}}"}' }, 'BODY needs {{message}}'],
  [{ BODY: '{"text":"{{message}}"}' }, 'BODY needs {{phone}}'],
  [{ BODY: '{"to":"{{phone}}","text":"{{message}}"}', CONTENT_TYPE: FORM }, 'BODY is not a form'],
  [
    { BODY: '<a to="{{phone}}"><![CDATA[{{message}}]]></a>', CONTENT_TYPE: 'text/xml' },
    'BODY must not use CDATA',
  ],
  [{ BODY: '["{{token}}","{{phone}}","{{message}}"]' }, 'TOKEN is needed'],
  [{ AUTH: 'Bearer SECRET' }, 'AUTH must be bearer'],
  [{ AUTH: 'bare' }, 'TOKEN is needed'],
  [{ AUTH: 'basic', TOKEN: 'SECRET' }, 'TOKEN must be user:password'],
  [{ TOKEN: 'SECRET\nmore' }, 'TOKEN has characters'],
  [{ TOKEN: 'SECRET', AUTH_HEADER: 'X-Key: SECRET' }, 'AUTH_HEADER has characters'],
  [{ SUCCESS: 'status=true' }, 'SUCCESS must be JSON'],
  [{ SUCCESS: '/(OK/' }, 'SUCCESS does not compile'],
])('the settings %j are refused by name, without their secret', (settings, fault) => {
  const read = () => gatewayFrom(gatewayEnv({ URL: 'http://127.0.0.1/send', ...settings }));
  expect(read).toThrow(`SMS_GATEWAY_${fault}`);
  expect(read).not.toThrow('SECRET');
});
