import JSZip from 'jszip';
import { constants, deflateRawSync } from 'node:zlib';
import Excel from 'exceljs';
import jsQR from 'jsqr';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import PdfDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

// pdf.js loads fonts through this method, which Node 20 lacks.
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

export const samplePath = (name) => fileURLToPath(new URL(`samples/${name}`, import.meta.url));

/** The options of a call that uploads a sample file. */
export const sampleUpload = (name) => ({ file: readFileSync(samplePath(name)) });

export const csvUpload = (...lines) => ({ file: Buffer.from(lines.join('\n')) });

/** `adjust` may format the sheet, or add others to its workbook. */
export async function xlsxUpload(rows, adjust) {
  const workbook = new Excel.Workbook();
  const sheet = workbook.addWorksheet('Data');
  sheet.addRows(rows);
  adjust?.(sheet, workbook);
  return { file: Buffer.from(await workbook.xlsx.writeBuffer()) };
}

/** A page that says "Rapor", with Halimah as the author in its properties and its XMP packet. */
export function authoredPdf(options, adjust) {
  const pdf = new PdfDocument({ pdfVersion: '1.4', info: { Author: 'Halimah' }, ...options });
  adjust?.(pdf);
  pdf.text('Rapor').end();
  return buffer(pdf);
}

/** Each page's text, as a PDF reader finds it, on one line. */
export async function pdfPages(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (pdf) => (await pdfPages(pdf)).join(' ');

/** Paints each filled shape on the first page, and returns what a QR scanner reads in them. */
export async function pdfQrCodes(pdf) {
  const { OPS } = await getResolvedPDFJS();
  const page = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1);
  const { fnArray, argsArray } = await page.getOperatorList();
  const fills = argsArray.filter(
    (args, index) => fnArray[index] === OPS.constructPath && args[0] === OPS.fill,
  );
  return Promise.all(
    fills.map(async ([, [steps]]) => {
      // pdf.js lists a path as 0 x y for a move, 1 x y for a line, and a lone code for closing it.
      let path = '';
      for (let at = 0; at < steps.length;) {
        const command = ['M', 'L'][steps[at++]];
        path += command ? `${command}${steps[at++]} ${steps[at++]}` : 'Z';
      }
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-4 -4 60 60" width="300" height="300"><path d="${path}"/></svg>`;
      const pixels = await sharp(Buffer.from(svg))
        .flatten({ background: 'white' })
        .ensureAlpha()
        .raw()
        .toBuffer();
      return jsQR(new Uint8ClampedArray(pixels), 300, 300)?.data;
    }),
  );
}

function packedSpaces(megabytes) {
  const block = deflateRawSync(Buffer.alloc(2 ** 20, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(megabytes).fill(block), deflateRawSync('')]);
}

/** A small PDF with `streams` object streams that each unpack to this many megabytes. */
export function swollenPdf(megabytes, streams = 1) {
  const packed = `\x78\x9c${packedSpaces(megabytes).toString('latin1')}`;
  const dictionary = `<< /Type /ObjStm /N 0 /First 0 /Filter /FlateDecode /Length ${packed.length} >>`;
  const objects = Array.from(
    { length: streams },
    (_, index) => `${index + 1} 0 obj\n${dictionary}\nstream\n${packed}\nendstream\nendobj\n`,
  );
  return Buffer.from(`%PDF-1.5\n${objects.join('')}%%EOF`, 'latin1');
}

/** A small workbook whose sheet unpacks to this many megabytes, while its header claims a few. */
export async function swollenWorkbook(megabytes) {
  const zip = await new JSZip()
    .file('xl/worksheets/sheet1.xml', packedSpaces(megabytes), { createFolders: false })
    .generateAsync({ type: 'nodebuffer' });
  // Mark the stored bytes as deflated, in the entry's header and in the directory.
  zip[8] = zip[zip.lastIndexOf('PK\x01\x02') + 10] = 8;
  return zip;
}
