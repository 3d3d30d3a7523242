import { UNKNOWN } from '../format';
import { parseNumber } from '../parseNumber';
import type { AmountUnit } from '../units';

/**
 * Reads a draft's text and collects what it could not read. Such a figure becomes NaN or "?",
 * which every comparison skips, so that validation can still report the rest in the same pass.
 */
export class FieldReader<Field extends string> {
  readonly problems: Partial<Record<Field, string>> = {};

  constructor(private readonly texts: Record<Field, string>) {}

  optionalBound(field: Field, unit?: AmountUnit): string | null {
    const parsed = parseNumber(this.texts[field], unit);
    if (parsed.kind === 'blank') return null;
    return parsed.kind === 'number' ? parsed.printed : this.refuse(field, parsed.message);
  }

  bound(field: Field, unit?: AmountUnit): string {
    return this.optionalBound(field, unit) ?? this.refuse(field, 'Enter a number.');
  }

  optionalFigure(field: Field, unit?: AmountUnit): number | null {
    const printed = this.optionalBound(field, unit);
    return printed === null ? null : Number(printed);
  }

  figure(field: Field, unit?: AmountUnit): number {
    return Number(this.bound(field, unit));
  }

  refuse(field: Field, message: string): string {
    this.problems[field] = message;
    return UNKNOWN;
  }
}
