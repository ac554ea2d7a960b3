import {
  decodePDFRawStream,
  PDFArray,
  PDFName,
  type PDFObject,
  PDFParser,
  PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { constants, inflateSync } from 'node:zlib';

/** The streams that pdf-lib unpacks as it loads a file, whole and with no limit of its own. */
const UNPACKED_TYPES: unknown[] = [PDFName.of('ObjStm'), PDFName.of('XRef')];

/** Undefined if it holds more than `maxBytes`. pdf-lib would inflate a whole block, which can hold gigabytes. */
function inflated(packed: Uint8Array, maxBytes: number): Uint8Array | undefined {
  try {
    return inflateSync(packed, { maxOutputLength: maxBytes + 1, finishFlush: constants.Z_SYNC_FLUSH });
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_BUFFER_TOO_LARGE') return undefined;
    throw error;
  }
}

class MeasuringParser extends PDFParser {
  bytesLeft: number;

  constructor(pdf: Uint8Array, maxBytes: number) {
    super(pdf);
    this.bytesLeft = maxBytes;
  }

  override parseObject(reference?: PDFRef): PDFObject {
    const object = super.parseObject(reference);
    if (object instanceof PDFRawStream && UNPACKED_TYPES.includes(object.dict.lookup(PDFName.of('Type')))) {
      const named = object.dict.lookup(PDFName.of('Filter'));
      const filters = named instanceof PDFArray ? named.asArray() : named ? [named] : [];
      filters.reduce((packed, filter) => this.unpack(packed, filter), object.contents);
    }
    return object;
  }

  private unpack(packed: Uint8Array, filter: PDFObject): Uint8Array {
    const bytes = this.bytesLeft < 0 ? undefined : this.decode(packed, filter);
    this.bytesLeft -= bytes?.length ?? Infinity;
    // The parser then passes over the stream, as over any that it can't read.
    if (!bytes || this.bytesLeft < 0) throw new RangeError('The stream unpacks past the limit.');
    return bytes;
  }

  private decode(packed: Uint8Array, filter: PDFObject): Uint8Array | undefined {
    if (this.context.lookup(filter) === PDFName.of('FlateDecode')) return inflated(packed, this.bytesLeft);
    const stream = PDFRawStream.of(this.context.obj({ Filter: filter }), packed);
    return new Uint8Array(decodePDFRawStream(stream).getBytes(this.bytesLeft + 1));
  }
}

/** Whether loading the PDF would unpack more than `maxBytes`. Finding out unpacks no more than that. */
export async function unpacksPast(pdf: Uint8Array, maxBytes: number): Promise<boolean> {
  const parser = new MeasuringParser(pdf, maxBytes);
  await parser.parseDocument();
  return parser.bytesLeft < 0;
}
