import type { Notice } from '../dosing/result';
import { formatAmount, formatNumber } from '../format';
import { LABS, withLabUnit, type LabType } from '../labs';
import { HEAVY_DOSING_KG } from '../limits';
import { resultBounds, signInWords } from './bounds';

export type Severity = 'danger' | 'instruction' | 'caution' | 'info';

export const SEVERITY: Record<Notice['kind'], Severity> = {
  infusionStops: 'danger',
  callPrescriber: 'danger',
  callThreshold: 'danger',
  tierNote: 'instruction',
  heavyPatient: 'caution',
  leanWeight: 'caution',
  aboveStartingMax: 'caution',
  betweenRows: 'caution',
  finerStep: 'info',
  exception: 'info',
  protocolNote: 'info',
};

export function noticeText(notice: Notice, labType: LabType): string {
  switch (notice.kind) {
    case 'infusionStops':
      return 'The new rate is 0, so the infusion stops. Tell the prescriber.';
    case 'callPrescriber':
      return 'Call the prescriber.';
    case 'callThreshold':
      return `Call the prescriber. This protocol asks for a call when the ${LABS[labType].name} is ${withLabUnit(signInWords(notice.sign, notice.bound), labType)}.`;
    case 'heavyPatient':
      return `The dosing weight is more than ${HEAVY_DOSING_KG} kg. Check your site’s weight cap.`;
    case 'leanWeight':
      return notice.publishedForActual
        ? 'Lean weight departs from the source, which was published for actual weight.'
        : 'Lean weight departs from the source, which does not call for it.';
    case 'aboveStartingMax':
      return `This bolus is more than the protocol’s starting maximum of ${formatAmount(notice.max, 'units')}. Its row has no cap.`;
    case 'betweenRows':
      return `This value lies between two printed rows, “${resultBounds(notice.used)}” and “${resultBounds(notice.next)}”. The first is used.`;
    case 'finerStep':
      return `The ${notice.of} is rounded to the nearest ${notice.used}, because the nearest ${formatNumber(notice.usual)} would cancel or reverse the order.`;
    case 'exception':
      return notice.applies
        ? `Heparin began within the last ${notice.withinHours} hours, so the row’s exception applies.`
        : `Heparin began more than ${notice.withinHours} hours ago, so the row’s exception does not apply.`;
    case 'tierNote':
    case 'protocolNote':
      return notice.text;
  }
}
