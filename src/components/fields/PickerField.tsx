import type { ReactNode } from 'react';
import { memoControl } from '../base/memoControl';
import type { Choice } from './choice';
import { InlineSelect } from './Select';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Value extends string> extends TextFieldProps {
  /** A sign stands before the number, and a unit after it. */
  picks: 'sign' | 'unit';
  picked: Value;
  choices: readonly Choice<Value>[];
  onPick: (value: Value) => void;
}

/** A number with a picker inside its field. */
export const PickerField = memoControl(function PickerField<Value extends string>({
  picks,
  picked,
  choices,
  onPick,
  ...field
}: Props<Value>): ReactNode {
  const picker = (
    <InlineSelect
      leading={picks === 'sign'}
      label={`${field.label}: ${picks}`}
      value={picked}
      choices={choices}
      onChange={onPick}
      testID={`${field.testID}-${picks}`}
    />
  );
  return (
    <TextField {...field} {...(picks === 'sign' ? { sign: picker } : { unit: picker, unitName: picked })} />
  );
});
