import { formatAmount } from '../format';
import { LABS, type LabType } from '../labs';
import { isOutside, LAB_VALUE } from '../limits';
import { parseNumber, splitSign } from '../parseNumber';
import { signInWords } from '../wording/bounds';
import { doubt, refused, unread, type Reading } from './findings';
import type { CalcInput, DoseRequest } from './input';
import { matchTier, type TierMatch } from './matchTier';
import type { LabReading } from './result';

const LIKELY_CAUSE: Record<LabType, { low: string; high: string }> = {
  aPTT: { low: 'Is it a ratio or an Anti-Xa level?', high: 'Is a decimal mark missing?' },
  antiXa: { low: 'Is a digit missing?', high: 'Is it an aPTT, or is a decimal mark missing?' },
  aPTTRatio: { low: 'Is it an Anti-Xa level?', high: 'Is it an aPTT in seconds?' },
};

export function labInWords({ sign, value }: LabReading, labType: LabType): string {
  const { name, unit } = LABS[labType];
  return `${name} ${signInWords(sign, formatAmount(value, unit))}`;
}

export function labSignOf(input: CalcInput): LabReading['sign'] {
  const { sign } = splitSign(input.labValue);
  return sign === '=' ? input.labSign : sign;
}

function whyImpossible(lab: LabReading, labType: LabType): string | null {
  const { min, max } = LAB_VALUE[labType].accepted;
  const stated = labInWords(lab, labType);
  const tooLow = lab.sign === '<' ? lab.value.lte(min) : lab.value.lt(min);
  if (tooLow) return `${stated} is too low for this test. ${LIKELY_CAUSE[labType].low}`;
  return lab.value.gt(max) ? `${stated} is too high for this test. ${LIKELY_CAUSE[labType].high}` : null;
}

/** A well-formed value that no tier holds is reported as that, ahead of any limit. */
export function readLab({
  protocol,
  input,
}: DoseRequest): Reading<TierMatch & { lab: LabReading }> | 'noTier' {
  const { labType } = protocol;
  const parsed = parseNumber(splitSign(input.labValue).rest);
  if (parsed.kind !== 'number') return unread('labValue', parsed);
  const lab: LabReading = { sign: labSignOf(input), value: parsed.value };
  const match = matchTier(protocol, lab);
  if (match === 'none') return 'noTier';

  const impossible = whyImpossible(lab, labType);
  if (impossible) return refused('labValue', impossible);
  const stated = labInWords(lab, labType);
  if (match === 'several')
    return refused('labValue', `${stated} does not fit a single row. Enter the exact value.`);
  const unusual = isOutside(lab.value.toNumber(), LAB_VALUE[labType].usual);
  return {
    value: { ...match, lab },
    findings: unusual ? [doubt('labValue', `${stated} is unusual. Check it against the lab report.`)] : [],
  };
}
