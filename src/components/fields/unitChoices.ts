import { BOLUS_UNITS, RATE_UNITS } from '../../utils/units';

export const BOLUS_CHOICES = BOLUS_UNITS.map((value) => ({ value, label: value }));
export const RATE_CHOICES = RATE_UNITS.map((value) => ({ value, label: value }));
