import {
  APP_SCHEME,
  normaliseLinkCode,
  schoolDate,
  type SchoolSettings,
  schoolTime,
  slipLink,
  zoneLabel,
} from '@pesantren/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { BitMatrix } from 'qrcode';
import { Refusal } from '../../platform/errors';
import type { RequestContext } from '../../platform/services';
import { Paper, type TextStyle } from '../../tools/printing/paper';
import { ink, PAGE } from '../../tools/printing/theme';
import { printedDate } from '../../tools/printing/wording';
import type { IssuedCode } from './codes';

const [COLUMNS, ROWS] = [2, 4];
const PAGE_MARGIN = 20;
const PADDING = 13;
const SLIP = {
  width: (PAGE.width - 2 * PAGE_MARGIN) / COLUMNS,
  height: (PAGE.height - 2 * PAGE_MARGIN) / ROWS,
};
const QR_SIZE = 84;

function drawQrCode({ pdf }: Paper, modules: BitMatrix, x: number, y: number): void {
  pdf
    .save()
    .translate(x, y)
    .scale(QR_SIZE / modules.size);
  for (let row = 0; row < modules.size; row++) {
    const bits = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const dark of bits.matchAll(/1+/g)) pdf.rect(dark.index, row, dark[0].length, 1);
  }
  pdf.fill(ink.barcode).restore();
}

const instructions = (webAddress?: string) =>
  [
    `1. Buka aplikasi pesantren${webAddress ? ` atau ${webAddress}` : ''}, lalu masuk dengan nomor HP Anda.`,
    '2. Pilih “Hubungkan santri”, lalu pindai kode QR atau ketik NIS dan kode di atas.',
    'Kode ini hanya untuk keluarga. Jangan dibagikan di grup.',
  ].join('\n');

function drawSlip(
  paper: Paper,
  school: SchoolSettings,
  issued: IssuedCode,
  place: number,
  qrCode: BitMatrix,
  webAddress?: string,
): void {
  const left = PAGE_MARGIN + (place % COLUMNS) * SLIP.width;
  const top = PAGE_MARGIN + Math.floor(place / COLUMNS) * SLIP.height;
  paper.pdf.rect(left, top, SLIP.width, SLIP.height).lineWidth(0.5).stroke(ink.rule);

  const full = SLIP.width - 2 * PADDING;
  const beside = full - QR_SIZE - PADDING;
  const write = (text: string, y: number, height: number, width: number, style: TextStyle) =>
    paper.write(text, { x: left + PADDING, y: top + y, width, height }, { align: 'left', ...style });
  const { timeZone } = school;
  const expiry = `${printedDate(schoolDate(issued.expiresAt, timeZone))}, ${schoolTime(issued.expiresAt, timeZone).replace(':', '.')} ${zoneLabel(timeZone)}`;

  write(school.name, 9, 16, full, { size: 9.5, bold: true, color: ink.accent });
  const belowName = write(issued.name, 29, 33, beside, { size: 11, bold: true }) - top;
  write(`NIS ${issued.studentNo}${issued.class && ` · Kelas ${issued.class}`}`, belowName, 15, beside, {
    size: 9.5,
  });
  write('Kode penghubung', 80, 12, beside, { size: 7.5, color: ink.muted });
  write(issued.code, 87, 30, beside, { size: 20, bold: true });
  write(`Berlaku sampai ${expiry}`, 115, 11, beside, { size: 7.5, color: ink.muted });
  write(instructions(webAddress), 135, 58, full, { size: 7.5 });
  drawQrCode(paper, qrCode, left + SLIP.width - PADDING - QR_SIZE, top + 36);
}

/**
 * Eight slips to a page, each class on pages of its own. With the web version's address, a QR code
 * opens in any phone's camera; without it, only where the app is installed.
 */
export async function drawSlips(
  { school, now }: RequestContext,
  codes: readonly IssuedCode[],
  webAddress?: string,
): Promise<Buffer> {
  if (!codes.length) throw new Refusal('no_students');
  const { default: QrCode } = await import('qrcode');
  const paper = await Paper.open(`Kode penghubung · ${school.name}`, now);
  let place = 0;
  for (const [index, issued] of codes.entries()) {
    if (place === COLUMNS * ROWS || issued.class !== codes[index - 1]?.class) {
      paper.pdf.flushPages();
      paper.pdf.addPage();
      place = 0;
    }
    const link = slipLink(webAddress ?? `${APP_SCHEME}://`, issued.studentNo, normaliseLinkCode(issued.code));
    drawSlip(paper, school, issued, place++, QrCode.create(link).modules, webAddress);
    await yieldToEventLoop();
  }
  return paper.finish();
}
