import type { Language, SchoolSettings } from '@pesantren/contract';
import escapeHtml from 'escape-html';
import { deletionText, labels, type Phrase, privacyText, type Section } from './wording';

export const pagePaths = { privacy: '/privacy', deletion: '/privacy/deletion' };

const texts = { privacy: privacyText, deletion: deletionText };

/** The web version asks for the number, the code and the PIN first, so nobody can ask in another's name. */
const REQUEST_PATH = '/app/settings/deletion';

const STYLE = `
html { font: 16px/1.55 system-ui, sans-serif; color: #111827; background: #F7FAF8; overflow-wrap: break-word }
body { max-width: 640px; margin: auto }
header { padding: 24px 20px 12px; border-radius: 0 0 28px 28px; color: #FFFFFF; background: linear-gradient(#123F2E, #04140D) }
main { padding: 4px 20px 32px }
h1 { margin: 4px 0; font-size: 28px; line-height: 1.2 }
h2 { margin: 24px 0 8px; font-size: 18px }
p, ul { margin: 0 0 12px }
ul { padding: 12px 16px 4px 34px; border: 1px solid #E5E7EB; border-radius: 20px; background: #FFFFFF }
li { margin-bottom: 8px }
a { display: inline-block; padding: 10px 0; color: #0F7A3D; font-weight: 600 }
header p, header a { margin: 0; color: #8FD9AE }
.action { display: block; margin-top: 16px; padding: 15px 20px; border-radius: 27px; text-align: center; text-decoration: none; color: #FFFFFF; background: #0F7A3D }`;

const element = (name: string, text: string, attributes = '') =>
  `<${name}${attributes}>${escapeHtml(text)}</${name}>`;

export function publicPage(name: keyof typeof pagePaths, language: Language, school: SchoolSettings): string {
  const say = ([indonesian, english]: Phrase) => (language === 'id' ? indonesian : english);
  const section = ({ heading, text, points }: Section) =>
    element('h2', say(heading)) +
    (text ? element('p', say(text)) : '') +
    (points ? `<ul>${points.map((point) => element('li', say(point))).join('')}</ul>` : '');
  const link = (page: keyof typeof pagePaths) =>
    element('a', say(texts[page].title), ` href="${pagePaths[page]}?lang=${language}"`);

  const { title, opening, sections } = texts[name];
  const other = language === 'id' ? 'en' : 'id';
  const action = element('a', say(labels.request), ` class="action" href="${REQUEST_PATH}"`);
  const officePhone = escapeHtml(school.officePhone);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', `${say(title)} · ${school.name}`)}
<style>${STYLE}</style>
<header>
${element('p', school.name)}${element('h1', say(title))}
${element('a', say(labels.otherLanguage), ` lang="${other}" href="${pagePaths[name]}?lang=${other}"`)}
</header>
<main>
${section(opening)}${name === 'deletion' ? action : ''}
${sections.map(section).join('')}
${section(labels.office)}${element('p', [school.name, school.address].filter(Boolean).join(', '))}
${officePhone && `<p><a href="tel:${officePhone}">${say(labels.call)} ${officePhone}</a></p>`}
${link(name === 'privacy' ? 'deletion' : 'privacy')}
</main>
</html>`;
}
