import { type Box, lineHeight, type Paper, type TextStyle } from './paper';
import { ink, PAGE } from './theme';

const MARGIN = 40;
const BOTTOM = PAGE.height - 48;
const WIDTH = PAGE.width - 2 * MARGIN;
const CELL_PADDING = 5;
/** A longer row may break, with at least `LINES_TOGETHER` on each page. */
const UNBROKEN_LINES = 10;
const LINES_TOGETHER = 3;

export interface FlowCell extends Partial<TextStyle> {
  text: string;
  /** In points. Cells without one share what is left. */
  width?: number;
}

interface RowStyle extends Partial<TextStyle> {
  padding?: number;
  fill?: string;
  boxed?: boolean;
}

/** A piece of a page that never breaks. */
export interface Strip {
  height: number;
  draw?: (box: Box) => void;
  /** It stays on the page of the strip before it. */
  follows?: boolean;
  /** Drawn above it if it opens a page. */
  heading?: readonly Strip[];
}

export const gap = (height: number): Strip => ({ height });

const heightOf = (strips: readonly Strip[]): number =>
  strips.reduce((total, { height }) => total + height, 0);

/** These stay together, and with whatever comes before them. */
export const following = (strips: readonly Strip[]): Strip[] =>
  strips.map((strip) => ({ ...strip, follows: true }));

/** The head stays with the body's start. `continued` opens each further page that the body runs on to. */
export const headed = (head: readonly Strip[], body: readonly Strip[], continued = head): Strip[] => [
  ...head.slice(0, 1),
  ...following([...head.slice(1), ...body.slice(0, 1)]),
  ...body.slice(1).map((strip) => ({ ...strip, heading: continued })),
];

/** Measures rows into strips, and lays strips down over as many pages as they need. */
export class Flow {
  constructor(readonly paper: Paper) {}

  row(cells: readonly FlowCell[], { padding = 1, fill, boxed, ...shared }: RowStyle = {}): Strip[] {
    const { paper } = this;
    const spare = cells.reduce((left, { width = 0 }) => left - width, WIDTH);
    const flexible = cells.filter(({ width }) => !width).length;
    const edges = [MARGIN];
    let left = MARGIN;
    const columns = cells.map(({ text, width: outer = spare / flexible, ...own }) => {
      const style = { size: 9, ...shared, ...own };
      const [x, width] = [left + CELL_PADDING, outer - 2 * CELL_PADDING];
      edges.push((left += outer));
      return { x, width, style, lines: paper.wrap(text, width, style) };
    });
    const step = Math.max(...columns.map(({ style }) => lineHeight(style)));
    const count = Math.max(...columns.map(({ lines }) => lines.length));
    const pieces = count > UNBROKEN_LINES ? Math.floor(count / LINES_TOGETHER) : 1;

    return Array.from({ length: pieces }, (_, piece) => {
      const [isFirst, isLast] = [piece === 0, piece === pieces - 1];
      const from = piece * LINES_TOGETHER;
      const to = isLast ? count : from + LINES_TOGETHER;
      const above = isFirst ? padding : 0;
      const height = above + (to - from) * step + (isLast ? padding : 0);

      function draw(box: Box) {
        if (fill) paper.pdf.rect(box.x, box.y, box.width, height).fill(fill);
        for (const { lines, style, x, width } of columns) {
          // Smaller text shares the baseline of the largest.
          const top = box.y + above + (step - lineHeight(style)) * 0.75;
          lines.slice(from, to).forEach((line, index) => {
            if (line.text) paper.drawLine(line, { x, y: top + index * step, width }, style);
          });
        }
        if (!boxed) return;
        for (const x of edges) paper.pdf.moveTo(x, box.y).lineTo(x, box.y + height);
        paper.pdf.lineWidth(0.5).stroke(ink.grid);
        if (isFirst) paper.rule(box, ink.grid);
        if (isLast) paper.rule({ ...box, y: box.y + height }, ink.grid);
      }
      return { height, draw };
    });
  }

  print(strips: readonly Strip[]): void {
    const groups: Strip[][] = [];
    for (const strip of strips) groups.push([...((strip.follows && groups.pop()) || []), strip]);

    let y = Infinity;
    for (const group of groups) {
      const opensPage = y + heightOf(group) > BOTTOM;
      if (opensPage) {
        this.paper.pdf.addPage();
        y = MARGIN;
      }
      for (const { height, draw } of [...((opensPage && group[0]?.heading) || []), ...group]) {
        draw?.({ x: MARGIN, y, width: WIDTH });
        y += height;
      }
    }
  }

  /** Puts the text and the page number under every page, so that a loose sheet finds its owner. */
  addFooters(text: string): void {
    const { count } = this.paper.pdf.bufferedPageRange();
    const box = { x: MARGIN + CELL_PADDING, y: BOTTOM + 10, width: WIDTH - 2 * CELL_PADDING, height: 22 };
    const style = { size: 7.5, color: ink.muted };
    for (let page = 0; page < count; page++) {
      this.paper.pdf.switchToPage(page);
      this.paper.write(text, { ...box, width: box.width - 90 }, style);
      this.paper.write(`Halaman ${page + 1} dari ${count}`, box, { ...style, align: 'right' });
    }
  }
}
