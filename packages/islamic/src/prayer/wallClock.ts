// Building a formatter costs far more than using one, above all on Android.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** `YYYY-MM-DD` and `HH:mm` in an IANA zone. */
export function wallClock(epochMs: number, timeZone: string): { date: string; time: string } {
  const [day, month, year, hour, minute] = formatterFor(timeZone).format(epochMs).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}
