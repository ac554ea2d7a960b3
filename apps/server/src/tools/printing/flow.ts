import { type Box, lineHeight, type Paper, type TextStyle } from './paper';
import { ink, PAGE } from './theme';

const MARGIN = 44;
const BOTTOM = PAGE.height - 52;
const WIDTH = PAGE.width - 2 * MARGIN;
const CELL_PADDING = 6;

export interface FlowCell extends Partial<TextStyle> {
  text: string;
  /** In points. Cells without one share what is left. */
  width?: number;
}

interface RowStyle extends Partial<TextStyle> {
  padding?: number;
  fill?: string;
  ruled?: boolean;
}

/** Rows that run down the page and on to the next, between any two lines of text. */
export class Flow {
  private y = MARGIN;

  constructor(private readonly paper: Paper) {
    paper.pdf.addPage();
  }

  private get box(): Box {
    return { x: MARGIN, y: this.y, width: WIDTH };
  }

  /** Starts a new page unless this much room is left. */
  keepTogether(height: number): void {
    if (this.y + height <= BOTTOM) return;
    this.paper.pdf.addPage();
    this.y = MARGIN;
  }

  moveDown(height: number): void {
    this.y += height;
  }

  rule(color?: string, thickness?: number): void {
    this.paper.rule(this.box, color, thickness);
  }

  row(cells: readonly FlowCell[], { padding = 2, fill, ruled, ...shared }: RowStyle = {}): void {
    const spare = cells.reduce((left, { width = 0 }) => left - width, WIDTH);
    const flexible = cells.filter(({ width }) => !width).length;
    let left = MARGIN;
    const columns = cells.map(({ text, width: outer = spare / flexible, ...own }) => {
      const style = { size: 9.5, ...shared, ...own };
      const [x, width] = [left + CELL_PADDING, outer - 2 * CELL_PADDING];
      left += outer;
      return { x, width, style, lines: this.paper.wrap(text, width, style) };
    });
    const step = Math.max(...columns.map(({ style }) => lineHeight(style)));
    const count = Math.max(...columns.map(({ lines }) => lines.length));

    this.keepTogether(Math.min(count, 3) * step + 2 * padding);
    if (fill) this.paper.pdf.rect(MARGIN, this.y, WIDTH, count * step + 2 * padding).fill(fill);
    this.moveDown(padding);
    for (let index = 0; index < count; index++) {
      this.keepTogether(step);
      for (const { lines, style, x, width } of columns) {
        const line = lines[index];
        if (line?.text) this.paper.drawLine(line, { x, y: this.y, width }, style);
      }
      this.moveDown(step);
    }
    this.moveDown(padding);
    if (ruled) this.rule();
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
