export const DAY_MS = 24 * 60 * 60 * 1_000;

/** Returns a function that gives an instant's calendar date in `timeZone` as YYYY-MM-DD. */
export function createDateKeyFormatter(
  timeZone: string,
): (instant: Date) => string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return instant => {
    const [month, day, year] = formatter.format(instant).split('/');
    return `${year}-${month}-${day}`;
  };
}

export function addDays(dateKey: string, dayCount: number): string {
  return new Date(Date.parse(dateKey) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
