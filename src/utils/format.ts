import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { decimal, roundTo, type Decimal, type Numeric } from './decimal';
import type { Span } from './limits';
import { KG_PER } from './units';

/** Stands for a figure of a draft that could not be read. */
export const UNKNOWN = '?';

/** A leading zero, no trailing zero, and commas from 1,000. */
export function formatNumber(value: Numeric): string {
  const exact = decimal(value);
  return exact.isNaN() ? UNKNOWN : exact.toFormat();
}

export function formatRounded(value: Decimal, step: number): string {
  return formatNumber(roundTo(value, step));
}

export function formatAmount(value: Numeric, unit: string): string {
  return `${formatNumber(value)} ${unit}`.trimEnd();
}

export function formatSpan(span: Span, unit: string): string {
  return `${formatNumber(span.min)} to ${formatAmount(span.max, unit)}`;
}

/** Always both units, so that pounds taken for kilograms stand out. */
export function formatWeight(kg: Decimal): string {
  return `${formatRounded(kg, 0.1)} kg (${formatRounded(kg.div(KG_PER.lb), 0.1)} lb)`;
}

export function formatDate(iso: string): string {
  return format(iso, 'd MMM yyyy');
}

export function formatDateTime(iso: string): string {
  return format(iso, 'd MMM yyyy, HH:mm');
}

/** A 24-hour clock time, which names the day when it is not that of `from`. */
export function formatClock(time: number, from: number = time): string {
  const days = differenceInCalendarDays(time, from);
  const clock = lightFormat(time, 'HH:mm');
  if (days === 0) return clock;
  return days === 1 ? `${clock} next day` : `${clock}, ${days} days on`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
