import { describeRemark, IMPORT_PREVIEW_ROWS, type ImportSummary, type RowRemark } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import type { Column, Table } from './table';

const QUOTED_LENGTH = 60;

/** A cell can hold megabytes; a message quotes only its start. */
export const clipped = (text: string): string =>
  text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;

const quoting = (remark: RowRemark): RowRemark => ({
  ...remark,
  column: remark.column && clipped(remark.column),
  value: remark.value && clipped(remark.value),
});

/** What an import has to say about a file's rows. A fault stops the import, and a warning does not. */
export class Remarks {
  readonly faults: RowRemark[] = [];
  readonly warnings: RowRemark[];

  constructor(warnings: readonly RowRemark[] = []) {
    this.warnings = [...warnings];
  }

  fault(remark: RowRemark): void {
    this.faults.push(quoting(remark));
  }

  warn(remark: RowRemark): undefined {
    this.warnings.push(quoting(remark));
  }

  /** The part of a preview that both imports share. `usedIn` gives the columns that a table was read from. */
  summarise(tables: readonly Table[], usedIn: (table: Table) => (Column | undefined)[]) {
    const ignored = tables.flatMap((table) => {
      const used = new Set(usedIn(table));
      return table.columns.filter((column) => column.heading && !column.isShared && !used.has(column));
    });
    return {
      wrong: new Set(this.faults.map(({ sheet, row }) => `${row} ${sheet}`)).size,
      usedNisn: tables.some(({ key }) => key.kind === 'nisn'),
      ignoredColumns: [...new Set(ignored.map(({ heading }) => clipped(heading)))],
      faults: this.faults,
      warnings: this.warnings,
    };
  }
}

/** Refuses an import that has faults, naming at most `most` of them. */
export function refuseBadRows({ wrong, faults }: ImportSummary, most = Infinity): void {
  if (!wrong) return;
  const named = faults.slice(0, most);
  const lines = [
    `${wrong} ${wrong === 1 ? 'row is' : 'rows are'} wrong. Nothing was stored.`,
    ...named.map(describeRemark),
  ];
  throw new Refusal('bad_rows', { wrong, faults: named, message: lines.join('\n') });
}

function shortened<T extends object>(result: T): T {
  const entries = Object.entries(result).map(([key, value]: [string, unknown]) => {
    if (Array.isArray(value)) return [key, value.slice(0, IMPORT_PREVIEW_ROWS)];
    return [key, value && typeof value === 'object' ? shortened(value) : value];
  });
  return Object.fromEntries(entries) as T;
}

/** A preview shows its faults, and a real import is refused for them. */
export function importReply<T extends ImportSummary>(result: T, dryRun = false): T {
  if (!dryRun) refuseBadRows(result, IMPORT_PREVIEW_ROWS);
  return shortened(result);
}
