import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Values are strings, because the picker returns strings on the web. */
export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  value: Value | null;
  choices: readonly Choice<Value>[];
  onChange: (value: Value) => void;
  testID?: string;
}

/** Each platform's PickerControl draws `children` as its face and opens that platform's picker. */
export interface PickerControlProps<Value extends string> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const NOTHING_CHOSEN = 'None selected';

export function chosenLabel({ value, choices }: Pick<ChoiceProps<string>, 'value' | 'choices'>): string {
  return choices.find((choice) => choice.value === value)?.label ?? NOTHING_CHOSEN;
}

export function choicesOf<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
