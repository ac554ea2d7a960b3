import { buffer } from 'node:stream/consumers';
import { type FontName, RIGHT_TO_LEFT, sharedFonts } from './fonts';
import { type Direction, directionOf, type Run, visualRuns } from './runs';
import { ink } from './theme';

export interface TextStyle {
  size: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface Line {
  text: string;
  direction: Direction;
}

export interface Box {
  x: number;
  y: number;
  width: number;
}

// Amiri's letters are small beside Noto Sans at the same size.
const ARABIC_SCALE = 1.2;
const UNPRINTABLE =
  /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cf}]|\p{Variation_Selector}|(?!\s)\p{Cc}/gu;

export const lineHeight = ({ size }: TextStyle): number => size * 1.45;

/** A PDF on which Latin and Arabic text can be mixed. pdfkit's own wrapping knows one font and one direction. */
export class Paper {
  private constructor(readonly pdf: PDFKit.PDFDocument) {}

  static async open(title: string, createdAt: string): Promise<Paper> {
    const [{ default: PdfDocument }, fonts] = await Promise.all([import('pdfkit'), sharedFonts()]);
    const pdf = new PdfDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      bufferPages: true,
      font: '',
      lang: 'id',
      info: { Title: title, CreationDate: new Date(createdAt) },
    });
    // pdfkit takes a parsed font, although its typings don't say so.
    for (const [name, font] of fonts) pdf.registerFont(name, font as unknown as Buffer);
    return new Paper(pdf);
  }

  private select({ isArabic, isRightToLeft }: Run, { size, bold }: TextStyle) {
    const font: FontName = `${isArabic ? 'arabic' : 'latin'}${bold ? 'Bold' : ''}`;
    this.pdf.font(font).fontSize(isArabic ? size * ARABIC_SCALE : size);
    return { features: isRightToLeft ? RIGHT_TO_LEFT : undefined };
  }

  private runWidth(run: Run, style: TextStyle): number {
    return this.pdf.widthOfString(run.text, this.select(run, style));
  }

  private widthOf({ text, direction }: Line, style: TextStyle): number {
    return visualRuns(text, direction).reduce((width, run) => width + this.runWidth(run, style), 0);
  }

  /** Breaks between words, and inside a word only if it is wider than a whole line. */
  wrap(text: string, width: number, style: TextStyle): Line[] {
    const paragraphs = text
      .normalize()
      .replace(UNPRINTABLE, '')
      .trim()
      .split(/\s*\n\s*/);
    return paragraphs.flatMap((paragraph) => {
      const direction = directionOf(paragraph);
      const measure = (piece: string) => this.widthOf({ text: piece, direction }, style);
      const pieces = paragraph
        .replace(/\s+/g, ' ')
        .split(/(?<= )/)
        .flatMap((word) => (measure(word) > width ? word.split(/(?=\P{M})/u) : word));

      const lines: string[] = [];
      let room = 0;
      for (const piece of pieces) {
        const needed = measure(piece);
        const fits = needed <= room;
        lines.push(fits ? (lines.pop() ?? '') + piece : piece);
        room = (fits ? room : width) - needed;
      }
      return lines.map((line) => ({ text: line.trim(), direction }));
    });
  }

  drawLine(line: Line, { x, y, width }: Box, style: TextStyle): void {
    const share = { left: 0, center: 0.5, right: 1 }[
      style.align ?? (line.direction === 'rtl' ? 'right' : 'left')
    ];
    let left = x + (share && share * (width - this.widthOf(line, style)));
    this.pdf.fillColor(style.color ?? ink.text);
    for (const run of visualRuns(line.text, line.direction)) {
      const options = { ...this.select(run, style), lineBreak: false, baseline: 'alphabetic' } as const;
      this.pdf.text(run.text, left, y + style.size * 1.08, options);
      left += this.runWidth(run, style);
    }
  }

  /** Draws wrapped text, made smaller if it would be taller than `height`. Returns where it ends. */
  write(text: string, box: Box & { height?: number }, style: TextStyle): number {
    const lines = this.wrap(text, box.width, style);
    const step = lineHeight(style);
    if (lines.length * step > (box.height ?? Infinity))
      return this.write(text, box, { ...style, size: style.size * 0.92 });
    lines.forEach((line, index) => this.drawLine(line, { ...box, y: box.y + index * step }, style));
    return box.y + lines.length * step;
  }

  rule({ x, y, width }: Box, color = ink.rule, thickness = 0.5): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(thickness)
      .stroke(color);
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
