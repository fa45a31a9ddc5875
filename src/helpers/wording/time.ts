import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { counted, formatNumber, listedCounts } from './text';

/** Past this, a date says more than a count of days. */
const RECENT_DAYS = 30;

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function split(seconds: number): Record<'hour' | 'minute' | 'second', number> {
  return {
    hour: Math.floor(seconds / 3600),
    minute: Math.floor(seconds / 60) % 60,
    second: seconds % 60,
  };
}

/** "45 s", "24 min", "1 h 05 min" or "2 h". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return `${seconds} s`;
  const { hour, minute } = split(Math.round(seconds / 60) * 60);
  if (hour === 0) return `${minute} min`;
  return minute === 0 ? `${hour} h` : `${hour} h ${twoDigits(minute)} min`;
}

/** Like `formatDuration`, but minutes stop mattering after ten hours. */
export function formatTotal(seconds: number): string {
  return seconds < 10 * 3600
    ? formatDuration(seconds)
    : `${formatNumber(Math.round(seconds / 3600))} h`;
}

/** "04:08" or "1:04:08". */
export function formatTimer(seconds: number): string {
  const { hour, minute, second } = split(seconds);
  return `${hour > 0 ? `${hour}:` : ''}${twoDigits(minute)}:${twoDigits(second)}`;
}

export function speakDuration(seconds: number): string {
  return listedCounts(split(seconds)) || '0 seconds';
}

/** "5 Jan", with the year if it is not this one. Takes a timestamp or a plain date. */
export function formatDate(iso: string, now: Date): string {
  const date = parseISO(iso);
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

export function formatDay(iso: string, now: Date): string {
  return `${format(parseISO(iso), 'EEE')} ${formatDate(iso, now)}`;
}

export function formatTimeOfDay(iso: string): string {
  return parseISO(iso).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function plainDateOf(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function describeLastPlayed(lastPlayedAt: string | null, now: Date): string {
  if (!lastPlayedAt) return 'not played yet';
  const days = differenceInCalendarDays(now, parseISO(lastPlayedAt));
  if (days <= 0) return 'played today';
  if (days === 1) return 'played yesterday';
  return days <= RECENT_DAYS
    ? `played ${days} days ago`
    : `played ${formatDate(lastPlayedAt, now)}`;
}

export function describeRest(lastPlayedAt: string | null, now: Date): string {
  if (!lastPlayedAt) return 'Not played yet';
  const days = differenceInCalendarDays(now, parseISO(lastPlayedAt));
  return days <= 0 ? 'Played today' : `Rested ${counted(days, 'day')}`;
}
