import { limits, type RowRemark, type RowRemarkCode } from '@pesantren/contract';
import type { SheetRow } from '../../../tools/spreadsheets/sheet';
import { valueIn, withPlainDashes } from './headings';
import { withoutDecimals, withoutThousands } from './numbers';
import { Remarks } from './remarks';
import type { Column, Table } from './table';

const NUMBER_LENGTH = 40;
const NISN_DIGITS = 10;
const SCIENTIFIC = /^\d([.,]\d+e[+-]?|e[+-])\d+$/i;
const GARBLED = /\ufffd|^#([A-Z/0]+[!?]|N\/A|#+)$|\?{3}/;

type Details = Pick<RowRemark, 'column' | 'value' | 'other'>;

/** Reads the cells of one row, and notes each one that can't be used. */
export class RowReader {
  isWrong = false;

  constructor(
    readonly table: Table,
    private readonly row: SheetRow,
    private readonly remarks: Remarks,
  ) {}

  fault(code: RowRemarkCode, details?: Details): undefined {
    this.isWrong = true;
    this.remarks.fault({ sheet: this.table.sheet, row: this.row.number, code, ...details });
  }

  warn(code: RowRemarkCode, details?: Details): void {
    this.remarks.warn({ sheet: this.table.sheet, row: this.row.number, code, ...details });
  }

  raw(column: Column | undefined): string {
    return column ? valueIn(this.row.cells, column.index) : '';
  }

  /** The table's key or, in a row that leaves it blank, the NISN. */
  get key(): Column {
    const { key, byKind } = this.table;
    return !this.raw(key) && byKind.nisn ? byKind.nisn : key;
  }

  text(column: Column | undefined, maxLength: number = limits.nameLength): string {
    const value = this.raw(column);
    if (value.length > maxLength)
      this.fault('too_long', { column: column?.heading, other: String(maxLength) });
    else if (GARBLED.test(value)) this.fault('garbled', { column: column?.heading, value });
    return value;
  }

  /** A student number or NISN. Every NISN has ten digits, so zeros that a spreadsheet dropped can be put back. */
  identifier(column: Column | undefined): string {
    const typed = withoutDecimals(withPlainDashes(this.text(column, NUMBER_LENGTH).normalize('NFKC')));
    if (SCIENTIFIC.test(typed)) this.fault('scientific_notation', { column: column?.heading, value: typed });
    const value = column?.hasOwnSeparators ? typed : withoutThousands(typed);
    if (column?.kind !== 'nisn') return value;
    if (column.isShared && /\D/.test(value)) this.fault('unclear_numbers', { column: column.heading, value });
    return /^0+$/.test(value)
      ? ''
      : value.replace(/^\d{7,9}$/, (digits) => digits.padStart(NISN_DIGITS, '0'));
  }

  /** Notes a fault if an earlier row has claimed the same thing. */
  claim(claims: Map<string, RowReader>, thing: string, details: Details): void {
    const earlier = claims.get(thing);
    if (!earlier) return void claims.set(thing, this);
    const elsewhere = earlier.table === this.table ? '' : ` (${earlier.table.sheet})`;
    if (!this.isWrong) this.fault('repeated', { ...details, other: `${earlier.row.number}${elsewhere}` });
  }
}
