import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { NOTHING_CHOSEN, type Choice } from './choice';

/** With nothing chosen, a blank first item keeps the picker from resting on a real one. */
export function pickerItems(choices: readonly Choice[], hasValue: boolean): ReactNode[] {
  const all = hasValue ? choices : [{ value: '', label: NOTHING_CHOSEN }, ...choices];
  return all.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} enabled={value !== ''} />
  ));
}
