export const LAB_TYPES = ['aPTT', 'antiXa', 'aPTTRatio'] as const;
export type LabType = (typeof LAB_TYPES)[number];

export const LABS: Record<LabType, { name: string; unit: string }> = {
  aPTT: { name: 'aPTT', unit: 's' },
  antiXa: { name: 'Anti-Xa', unit: 'units/mL' },
  aPTTRatio: { name: 'aPTT ratio', unit: '' },
};

export function withLabUnit(text: string, labType: LabType): string {
  return `${text} ${LABS[labType].unit}`.trimEnd();
}
