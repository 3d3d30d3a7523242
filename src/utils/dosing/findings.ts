import type { ParsedNumber } from '../parseNumber';
import type { InputField } from './input';

export interface Doubt {
  kind: 'doubted';
  field: InputField;
  message: string;
  /** Names the exact value in doubt, so that a confirmation covers no other. */
  key: string;
}

/** One reason why an input cannot be dosed from. */
export type Finding =
  { kind: 'missing'; field: InputField } | { kind: 'refused'; field: InputField; message: string } | Doubt;

export interface Reading<T> {
  value: T | null;
  findings: Finding[];
}

export function missing(field: InputField): Reading<never> {
  return { value: null, findings: [{ kind: 'missing', field }] };
}

export function refused(field: InputField, message: string): Reading<never> {
  return { value: null, findings: [{ kind: 'refused', field, message }] };
}

export function unread(field: InputField, parsed: Exclude<ParsedNumber, { kind: 'number' }>): Reading<never> {
  return parsed.kind === 'blank' ? missing(field) : refused(field, parsed.message);
}

/** The message quotes the value, which makes it the key. */
export function doubt(field: InputField, message: string): Doubt {
  return { kind: 'doubted', field, message, key: `${field}: ${message}` };
}

export function unresolved(findings: Finding[], confirmed: readonly string[]): Finding[] {
  return findings.filter((finding) => !('key' in finding && confirmed.includes(finding.key)));
}
