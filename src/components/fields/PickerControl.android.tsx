// Android's picker opens its own dialog on focus(), so it stays hidden behind the app's face.
import { Picker } from '@react-native-picker/picker';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../base/Touchable';
import { chosenLabel, type PickerControlProps } from './choice';
import { pickerItems } from './pickerItems';

export function PickerControl<Value extends string>({
  label,
  value,
  choices,
  onChange,
  ...face
}: PickerControlProps<Value>): ReactNode {
  const picker = useRef<Picker<Value | ''>>(null);
  const hasValue = value !== null;
  const items = useMemo(() => pickerItems(choices, hasValue), [choices, hasValue]);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${chosenLabel({ value, choices })}`}
        onPress={() => picker.current?.focus()}
        {...face}
      />
      <View aria-hidden style={styles.hidden}>
        <Picker<Value | ''>
          ref={picker}
          testID={`${face.testID}-picker`}
          mode="dialog"
          prompt={label}
          numberOfLines={2}
          selectedValue={value ?? ''}
          onValueChange={(chosen) => chosen !== '' && chosen !== value && onChange(chosen)}
        >
          {items}
        </Picker>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
