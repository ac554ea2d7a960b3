import type { Command } from 'commander';

export const wantsJson = (command: Command): boolean =>
  command.optsWithGlobals<{ json?: boolean }>().json === true;

/** Prints the result as JSON under `--json`, and otherwise the text. */
export function report(command: Command, result: unknown, text: string): void {
  console.log(wantsJson(command) ? JSON.stringify(result) : text);
}

export function asTable(rows: readonly Record<string, string>[], whenEmpty: string): string {
  const columns = Object.keys(rows[0] ?? {});
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))];
  const widths = columns.map((_, index) =>
    lines.reduce((widest, line) => Math.max(widest, line[index]?.length ?? 0), 0),
  );
  return rows.length
    ? lines
        .map((line) =>
          line
            .map((cell, index) => cell.padEnd(widths[index] ?? 0))
            .join('  ')
            .trimEnd(),
        )
        .join('\n')
    : whenEmpty;
}
