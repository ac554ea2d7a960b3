import { Refusal } from '../../platform/errors';
import {
  type BodyFormat,
  bodyFormats,
  bodyOf,
  type BodySettings,
  parseJson,
  placeholdersIn,
  placeholderValues,
} from './gatewayBody';

export interface Gateway extends BodySettings {
  url: string;
  headers: Headers;
  /** Without it, any 2xx status is success. */
  isSuccess?: (answer: string) => boolean;
}

type Environment = Record<string, string | undefined>;

/** It never quotes the value, which can hold a key. */
const badSetting = (name: string, fault: string) =>
  new Refusal('bad_request', { message: `SMS_GATEWAY_${name} ${fault}.` });

function checkedUrl(url = ''): string {
  if (!URL.canParse(url) || !/^https?:$/.test(new URL(url).protocol))
    throw badSetting('URL', 'must be an address such as https://sms.example.sch.id/send');
  if (new URL(url).username || new URL(url).password)
    throw badSetting(
      'URL',
      'must hold no password. Set SMS_GATEWAY_AUTH=basic and SMS_GATEWAY_TOKEN=user:password',
    );
  if (placeholdersIn(url).length)
    throw badSetting('URL', 'takes no placeholders. Put them in SMS_GATEWAY_BODY');
  return url;
}

function formatOf(contentType: string): BodyFormat {
  const mediaType = contentType.replace(/;.*/s, '').trim().toLowerCase();
  const formats = Object.keys(bodyFormats) as BodyFormat[];
  const format = formats.find((name) => bodyFormats[name].mediaType.test(mediaType));
  if (format) return format;
  throw badSetting(
    'CONTENT_TYPE',
    'must be application/json, application/x-www-form-urlencoded or application/xml',
  );
}

function checkTemplate(settings: BodySettings): void {
  const { format, template, token } = settings;
  if (!template) {
    if (format === 'json') return;
    throw badSetting('BODY', 'is needed for a content type other than JSON');
  }
  const sample = { phone: '+6281234567890', message: 'Pesan "uji"' };
  const known = Object.keys(placeholderValues(sample, token));
  const used = placeholdersIn(template);
  const unknown = used.find((name) => !known.includes(name));
  if (unknown !== undefined)
    throw badSetting('BODY', `has the unknown placeholder {{${unknown}}}. There are: ${known.join(', ')}`);
  if (!used.some((name) => name.startsWith('phone')))
    throw badSetting('BODY', 'needs {{phone}}, {{phone_digits}} or {{phone_local}}');
  if (!used.includes('message')) throw badSetting('BODY', 'needs {{message}}');
  if (used.includes('token') && !token) throw badSetting('TOKEN', 'is needed for {{token}} in the body');
  const fault = bodyFormats[format].faultOf(bodyOf(settings, sample));
  if (fault) throw badSetting('BODY', fault);
}

function credentialsOf(scheme: string | undefined, token: string): string | undefined {
  if (scheme === 'none' || (!scheme && !token)) return undefined;
  if (scheme && !['bearer', 'basic', 'bare'].includes(scheme))
    throw badSetting('AUTH', 'must be bearer, basic, bare or none');
  if (!token) throw badSetting('TOKEN', `is needed for SMS_GATEWAY_AUTH=${scheme}`);
  if (scheme !== 'basic') return scheme === 'bare' ? token : `Bearer ${token}`;
  if (!token.includes(':')) throw badSetting('TOKEN', 'must be user:password for SMS_GATEWAY_AUTH=basic');
  return `Basic ${Buffer.from(token).toString('base64')}`;
}

function headersOf(env: Environment, contentType: string, token: string): Headers {
  const headers = new Headers();
  function set(setting: string, name: string, value: string) {
    try {
      headers.set(name, value);
    } catch {
      throw badSetting(setting, 'has characters that an HTTP header cannot hold');
    }
  }
  set('CONTENT_TYPE', 'content-type', contentType);
  const credentials = credentialsOf(env.SMS_GATEWAY_AUTH?.toLowerCase(), token);
  if (credentials) {
    const name = env.SMS_GATEWAY_AUTH_HEADER || 'authorization';
    set('AUTH_HEADER', name, '');
    set('TOKEN', name, credentials);
  }
  return headers;
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compared as text, since gateways are careless about 1 and "1". */
const holds = (actual: unknown, wanted: unknown): boolean =>
  isObject(wanted)
    ? isObject(actual) && Object.entries(wanted).every(([name, value]) => holds(actual[name], value))
    : !isObject(actual) && String(actual) === String(wanted);

/** JSON whose fields the answer must have, or a regular expression between slashes. */
function successTest(setting: string | undefined): Gateway['isSuccess'] {
  if (!setting) return undefined;
  const wanted = parseJson(setting);
  if (isObject(wanted)) return (answer) => holds(parseJson(answer), wanted);
  const [, source, flags] = /^\/(.+)\/(i?)$/s.exec(setting) ?? [];
  if (!source)
    throw badSetting(
      'SUCCESS',
      'must be JSON such as {"status":true}, or a regular expression such as /^OK/',
    );
  try {
    const pattern = new RegExp(source, flags);
    return (answer) => pattern.test(answer);
  } catch (error) {
    throw badSetting('SUCCESS', `does not compile (${(error as Error).message})`);
  }
}

/** The school's gateway, as its settings describe it. One that could never work is refused. */
export function gatewayFrom(env: Environment): Gateway {
  const url = checkedUrl(env.SMS_GATEWAY_URL);
  const contentType = env.SMS_GATEWAY_CONTENT_TYPE || 'application/json';
  const token = env.SMS_GATEWAY_TOKEN ?? '';
  const body = { format: formatOf(contentType), template: env.SMS_GATEWAY_BODY?.trim(), token };
  checkTemplate(body);
  return {
    ...body,
    url,
    headers: headersOf(env, contentType, token),
    isSuccess: successTest(env.SMS_GATEWAY_SUCCESS?.trim()),
  };
}
