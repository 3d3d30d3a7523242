// The typed fields of Calculate and Adjust.
import type { ReactNode } from 'react';
import { measureIn, rateIn, rateSwitchedTo, rateTypedAs } from '../../utils/dosing/convertEntry';
import { labSignOf } from '../../utils/dosing/readLab';
import { formatAmount } from '../../utils/format';
import { LABS } from '../../utils/labs';
import { splitSign, type Sign } from '../../utils/parseNumber';
import { BODY_UNITS, CM_PER, KG_PER } from '../../utils/units';
import { choicesOf } from '../fields/choice';
import { PickerField } from '../fields/PickerField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { RATE_CHOICES } from '../fields/unitChoices';
import type { CalculationProps } from './NoDose';

type Props = CalculationProps & { wiring: Partial<TextFieldProps> };

const SIGNS = choicesOf<Sign>({
  '=': 'Exactly',
  '<': 'Less than',
  '>': 'More than',
  '≤': 'At most',
  '≥': 'At least',
});
const UNITS_WITHOUT_BAG = RATE_CHOICES.filter((choice) => choice.value !== 'mL/h');

export function WeightField({
  calculation: { request, method },
  actions,
  idPrefix,
  wiring,
}: Props): ReactNode {
  const unit = BODY_UNITS[request.settings.unitSystem].weight;
  return (
    <TextField
      label={method.kind === 'unused' ? 'Weight (optional)' : 'Weight'}
      unit={unit}
      value={measureIn(request.input.weight, unit, KG_PER)}
      onChangeText={(text) => actions.type('weight', { weight: { text, unit } })}
      testID={`${idPrefix}-weight`}
      {...wiring}
    />
  );
}

export function HeightField({ calculation: { request }, actions, idPrefix, wiring }: Props): ReactNode {
  const unit = BODY_UNITS[request.settings.unitSystem].height;
  return (
    <TextField
      label="Height"
      unit={unit}
      value={measureIn(request.input.height, unit, CM_PER)}
      onChangeText={(text) => actions.type('height', { height: { text, unit } })}
      testID={`${idPrefix}-height`}
      {...wiring}
    />
  );
}

export function RateField({ calculation: { request, scale }, actions, idPrefix, wiring }: Props): ReactNode {
  const { currentRate, shownRateUnit } = request.input;
  const { text, unit } = rateIn(currentRate, shownRateUnit, scale);
  const bag = scale.concentration;
  return (
    <PickerField
      label="Current rate"
      picks="unit"
      picked={unit}
      choices={bag !== null || unit === 'mL/h' ? RATE_CHOICES : UNITS_WITHOUT_BAG}
      onPick={(chosen) => actions.choose(rateSwitchedTo(currentRate, chosen, scale))}
      hint={unit === 'mL/h' && bag !== null ? `At ${formatAmount(bag, 'units/mL')}` : undefined}
      value={text}
      onChangeText={(typed) => actions.type('currentRate', rateTypedAs(typed, unit))}
      testID={`${idPrefix}-current-rate`}
      {...wiring}
    />
  );
}

export function LabField({ calculation: { request }, actions, idPrefix, wiring }: Props): ReactNode {
  const { input, protocol } = request;
  const { name, unit } = LABS[protocol.labType];
  const onChangeText = (labValue: string): void => {
    // A sign belongs to one value: it goes with the last digit, and gives way to one that is typed.
    const keepsSign = labValue !== '' && splitSign(labValue).sign === '=';
    actions.type('labValue', { labValue, labSign: keepsSign ? input.labSign : '=' });
  };
  return (
    <PickerField
      label={name}
      unit={unit}
      picks="sign"
      picked={labSignOf(input)}
      choices={SIGNS}
      onPick={(labSign) => actions.choose({ labSign, labValue: splitSign(input.labValue).rest })}
      value={input.labValue}
      onChangeText={onChangeText}
      testID={`${idPrefix}-lab`}
      {...wiring}
    />
  );
}
