// These follow the current language. A component that shows them also calls `useTranslation`.
import moment from 'moment';
import { i18n, isolate } from './translation';

/** Building an Intl formatter costs far more than using one. */
function perLanguage<Formatter>(build: (locale: string) => Formatter): () => Formatter {
  const built: Record<string, Formatter> = {};
  // The English text is British. Arabic keeps the digits that file names and counts are shown in.
  const locales: Record<string, string> = { en: 'en-GB', ar: 'ar-u-nu-latn' };
  return () => (built[i18n.language] ??= build(locales[i18n.language] ?? i18n.language));
}

const numbers = (options: Intl.NumberFormatOptions) =>
  perLanguage((locale) => new Intl.NumberFormat(locale, options));
const dates = (options: Intl.DateTimeFormatOptions) =>
  perLanguage((locale) => new Intl.DateTimeFormat(locale, options));

const whole = numbers({ maximumFractionDigits: 0 });
const tenths = numbers({ maximumFractionDigits: 1 });
const percent = numbers({ style: 'percent' });
const day = { day: 'numeric', month: 'short' } as const;
const clock = { hour: 'numeric', minute: '2-digit' } as const;
const dayOnly = dates(day);
const dayAndYear = dates({ ...day, year: 'numeric' });
const dayAndTime = dates({ ...day, year: 'numeric', ...clock });

const sizeUnits = ['b', 'kb', 'mb', 'gb', 'tb'] as const;

export function sizeText(bytes: number): string {
  let amount = bytes;
  let step = 0;
  for (; amount >= 999.5 && step < sizeUnits.length - 1; step++) amount /= 1024;
  const size = (amount < 10 ? tenths : whole)().format(amount);
  return i18n.t(`units.${sizeUnits[step] ?? 'tb'}`, { size });
}

export const numberText = (count: number) => whole().format(count);
export const percentText = (fraction: number) => percent().format(Math.floor(fraction * 100) / 100);

/** "Today", "Yesterday", "2 Jan", or with the year if it is not this one. */
export function dateText(when: string | number, now = Date.now()): string {
  const date = new Date(when);
  const today = new Date(now);
  const isDaysAgo = (days: number) =>
    new Date(date).setHours(0, 0, 0, 0) ===
    +new Date(today.getFullYear(), today.getMonth(), today.getDate() - days);
  if (isDaysAgo(0)) return i18n.t('dates.today');
  if (isDaysAgo(1)) return i18n.t('dates.yesterday');
  return (date.getFullYear() === today.getFullYear() ? dayOnly : dayAndYear)().format(date);
}

export const dateTimeText = (when: string | number) => dayAndTime().format(new Date(when));

export function timeLeftText(seconds: number): string {
  const left = moment.duration(Math.max(1, Math.ceil(seconds)), 'seconds');
  if (left.asMinutes() < 1) return i18n.t('timeLeft.seconds', { amount: left.seconds() });
  if (left.asHours() < 1)
    return i18n.t('timeLeft.minutes', { amount: Math.round(left.asMinutes()) });
  return i18n.t('timeLeft.hours', { amount: tenths().format(left.asHours()) });
}

/** "1.8 MB · 2 Jan", leaving out what is empty. */
export function dotted(...parts: (string | null | false | undefined)[]): string {
  const line = parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');
  // Text takes its direction from its first letter outside an isolate, and here there is none.
  return line.startsWith('\u2068') ? `\u200f${line}` : line;
}
