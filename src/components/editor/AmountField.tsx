import type { ReactNode } from 'react';
import { BOLUS_UNITS, RATE_UNITS, type AmountUnit } from '../../utils/units';
import { literalChoices, type Choice } from '../fields/choice';
import { InlineSelect } from '../fields/Select';
import { TextField, type TextFieldProps } from '../fields/TextField';

export const BOLUS_CHOICES = literalChoices(BOLUS_UNITS);
export const RATE_CHOICES = literalChoices(RATE_UNITS);

interface Props<Unit extends AmountUnit> extends Omit<TextFieldProps, 'unit'> {
  unit: Unit;
  choices: Choice<Unit>[];
  onChangeUnit: (unit: Unit) => void;
}

/** An amount whose unit starts as the dosing mode's, and may be set apart from it. */
export function AmountField<Unit extends AmountUnit>({
  unit,
  choices,
  onChangeUnit,
  ...field
}: Props<Unit>): ReactNode {
  return (
    <TextField
      {...field}
      unitName={unit}
      unit={
        <InlineSelect
          label={`Unit of ${field.label.toLowerCase()}`}
          value={unit}
          choices={choices}
          onChange={onChangeUnit}
          testID={`${field.testID}-unit`}
        />
      }
    />
  );
}
