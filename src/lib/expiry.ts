import moment from 'moment';

const dayFormat = 'YYYY-MM-DD';

export const dayAfter = (now: number, days: number) =>
  moment(now).add(days, 'days').format(dayFormat);

/** The end of a typed day in the user's time zone; null if it is no day, or is out of range. */
export function endOfDay(typed: string, now: number, maxDays?: number): string | null {
  const day = moment(
    typed
      .normalize('NFKC')
      .trim()
      .replace(/[-./]0?/g, '-'),
    'YYYY-M-D',
    true,
  );
  const tooLate = maxDays !== undefined && day.isAfter(moment(now).add(maxDays, 'days'), 'day');
  return day.isValid() && !day.isBefore(now, 'day') && !tooLate
    ? day.endOf('day').toISOString()
    : null;
}
