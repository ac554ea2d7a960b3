import { format } from 'numfmt';

/** A number as its cell's format shows it, without the separators of thousands. */
export function shownNumber(value: number, pattern: string | undefined): string {
  // Excel keeps 15 digits, so a longer number has lost some, however it is shown.
  if (Math.abs(value) >= 1e15) return value.toExponential(5).toUpperCase();
  if (!pattern || /^(general|@)$/i.test(pattern)) return String(Number(value.toPrecision(15)));
  return format(pattern.replace('#,##', ''), value, { throws: false });
}
