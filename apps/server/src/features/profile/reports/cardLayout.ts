import { termParts } from '@pesantren/contract';
import { Flow, type FlowCell, following, gap, headed, type Strip } from '../../../tools/printing/flow';
import { type Box, Paper } from '../../../tools/printing/paper';
import { ink } from '../../../tools/printing/theme';
import { printedDate, printedTerm } from '../../../tools/printing/wording';
import type { CardContent } from './cardContent';
import { gradeSections } from './cardGrades';
import { otherSections, type Section } from './cardSections';

const LOGO_SIZE = 54;

export interface CardOrder {
  content: CardContent;
  /** A JPEG. */
  logo?: Uint8Array;
  /** A draft and a correction say so in their title. */
  revision: number | 'draft';
  now: string;
  today: string;
}

function letterhead(paper: Paper, { content: { school }, logo }: CardOrder): Strip {
  function draw(box: Box) {
    if (logo)
      paper.pdf.image(Buffer.from(logo), box.x, box.y - 4, {
        fit: [LOGO_SIZE, LOGO_SIZE],
        align: 'center',
        valign: 'center',
      });
    const inset = logo ? LOGO_SIZE + 10 : 0;
    const middle = { x: box.x + inset, width: box.width - 2 * inset };
    const below = paper.write(
      school.name,
      { ...middle, y: box.y + (school.address ? 2 : 10), height: 28 },
      { size: 17, bold: true, color: ink.accent, align: 'center' },
    );
    const addressStyle = { size: 9, color: ink.muted, align: 'center' } as const;
    paper.write(school.address, { ...middle, y: below, height: box.y + LOGO_SIZE - below }, addressStyle);
    paper.rule({ ...box, y: box.y + LOGO_SIZE + 1 }, ink.accent, 1.6);
    paper.rule({ ...box, y: box.y + LOGO_SIZE + 3.5 }, ink.accent);
  }
  return { height: LOGO_SIZE + 4, draw };
}

function identity(flow: Flow, { student, term }: CardContent): Strip[] {
  const { year, isOdd } = termParts(term);
  const fact = (label: string, text: string, labelWidth: number, width?: number): FlowCell[] => [
    { text: label, width: labelWidth, color: ink.muted },
    { text: text || '–', width, bold: true, align: 'left' },
  ];
  const diniyah = student.diniyah && `Diniyah ${student.diniyah}`;
  return [
    [
      ...fact('Nama', student.name, 46),
      ...fact('Kelas', [student.class, diniyah].filter(Boolean).join(' · '), 84, 150),
    ],
    [...fact('NIS', student.studentNo, 46), ...fact('Semester', isOdd ? 'Ganjil' : 'Genap', 84, 150)],
    [...fact('NISN', student.nisn, 46), ...fact('Tahun pelajaran', String(year), 84, 150)],
  ].flatMap((cells) => flow.row(cells, { padding: 0.5 }));
}

function lettered(flow: Flow, { title, head = [], body, follows }: Section, index: number): Strip[] {
  const opening = (suffix: string) => [
    gap(5),
    ...flow.row([{ text: `${String.fromCharCode(65 + index)}. ${title}${suffix}` }], {
      size: 10,
      bold: true,
      color: ink.accent,
    }),
    ...head,
  ];
  const strips = headed(opening(''), body, opening(' (lanjutan)'));
  return follows ? following(strips) : strips;
}

/** They follow the last section's end on to a new page, so that no signed sheet is otherwise blank. */
function signatures(flow: Flow, { content: { style, lead }, today }: CardOrder): Strip[] {
  const row = (cells: FlowCell[]) => flow.row(cells, { align: 'center', padding: 0 });
  const plain = (...texts: string[]) => row(texts.map((text) => ({ text })));
  const date = [style.place, printedDate(today)].filter(Boolean).join(', ');
  return following([
    gap(9),
    ...plain('', 'Mengetahui,', date),
    ...plain('Orang tua / wali', style.headTitle, 'Wali kelas'),
    gap(34),
    ...row(
      ['', style.headName, lead].map((name) => ({
        text: name || `(${'.'.repeat(48)})`,
        bold: Boolean(name),
      })),
    ),
  ]);
}

export async function drawCard(order: CardOrder): Promise<Buffer> {
  const { content, revision, now } = order;
  const edition = revision === 'draft' ? ' (Draf)' : revision > 1 ? ` (Revisi ${revision})` : '';
  const { studentNo, name } = content.student;
  const title = `Rapor ${printedTerm(content.term)}${edition} · ${studentNo} · ${name}`;
  const paper = await Paper.open(title, now);
  const flow = new Flow(paper);
  flow.print([
    letterhead(paper, order),
    ...flow.row([{ text: `Laporan hasil belajar santri${edition}`.toUpperCase() }], {
      size: 12,
      bold: true,
      align: 'center',
      padding: 4,
    }),
    ...identity(flow, content),
    ...[...gradeSections(flow, content), ...otherSections(flow, content)].flatMap((section, index) =>
      lettered(flow, section, index),
    ),
    ...signatures(flow, order),
  ]);
  flow.addFooters(title);
  return paper.finish();
}
