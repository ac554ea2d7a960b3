import escapeHtml from 'escape-html';

export interface Outgoing {
  /** Normalised. */
  phone: string;
  /** Only a sign-in has one. */
  code?: string;
  message: string;
}

interface Format {
  mediaType: RegExp;
  escape(value: string): string;
  /** What is wrong with a filled template, if anything. */
  faultOf(body: string): string | undefined;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const bodyFormats = {
  json: {
    mediaType: /^application\/([\w.-]+\+)?json$/,
    escape: (value) => JSON.stringify(value).slice(1, -1),
    faultOf: (body) =>
      parseJson(body) === undefined
        ? 'is not valid JSON once filled in. Put each placeholder inside double quotes, as in "{{message}}"'
        : undefined,
  },
  form: {
    mediaType: /^application\/x-www-form-urlencoded$/,
    escape: (value) => new URLSearchParams({ '': value }).toString().slice(1),
    faultOf: (body) =>
      body.split('&').every((pair) => /^[^\s{"=]+=/.test(pair))
        ? undefined
        : 'is not a form such as to={{phone}}&text={{message}}',
  },
  xml: {
    mediaType: /^(application|text)\/([\w.-]+\+)?xml$/,
    escape: escapeHtml,
    faultOf(body) {
      if (body.includes('<![CDATA[')) return 'must not use CDATA, since the values are escaped already';
      return /^<.*>$/s.test(body) ? undefined : 'is not XML';
    },
  },
} satisfies Record<string, Format>;
export type BodyFormat = keyof typeof bodyFormats;

const PLACEHOLDER = /\{\{\s*([^{}"\s]*)\s*\}\}/g;

export const placeholderValues = (
  { phone, message, code = '' }: Outgoing,
  token: string,
): Record<string, string> => ({
  phone,
  phone_digits: phone.slice(1),
  phone_local: phone.replace(/^\+62/, '0'),
  message,
  code,
  token,
});

export const placeholdersIn = (template: string): string[] =>
  [...template.matchAll(PLACEHOLDER)].map(([, name = '']) => name);

export interface BodySettings {
  format: BodyFormat;
  /** Without one, the body is the message as JSON. */
  template?: string;
  token: string;
}

export function bodyOf({ format, template, token }: BodySettings, outgoing: Outgoing): string {
  if (!template) return JSON.stringify(outgoing);
  const values = placeholderValues(outgoing, token);
  // In one pass, so that a name which looks like a placeholder stays a name.
  return template.replace(PLACEHOLDER, (_match, name: string) =>
    bodyFormats[format].escape(values[name] ?? ''),
  );
}
