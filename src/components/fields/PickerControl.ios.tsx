// The iOS picker is an inline wheel, so it opens in a sheet. Only Done chooses: spinning past a protocol must not select it.
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../base/Button';
import { Overlay } from '../base/Overlay';
import { Touchable } from '../base/Touchable';
import { Row } from '../layout/Row';
import { useTheme } from '../theme/theme';
import { FONTS, TYPE } from '../theme/typography';
import { chosenLabel, type PickerControlProps } from './choice';
import { pickerItems } from './pickerItems';

export function PickerControl<Value extends string>({
  label,
  value,
  choices,
  onChange,
  ...face
}: PickerControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [wheel, setWheel] = useState<Value | '' | null>(null);
  const close = (): void => setWheel(null);
  const open = (): void => {
    Keyboard.dismiss();
    setWheel(value ?? '');
  };
  const done = (): void => {
    close();
    if (wheel && wheel !== value) onChange(wheel);
  };
  return (
    <>
      <Touchable aria-label={`${label}, ${chosenLabel({ value, choices })}`} onPress={open} {...face} />
      {wheel !== null && (
        <Overlay
          sheet
          title={label}
          onDismiss={close}
          actions={
            <Row>
              <Button label="Cancel" look="outlined" onPress={close} />
              <Button label="Done" look="primary" onPress={done} testID="picker-done" />
            </Row>
          }
        >
          <Picker<Value | ''>
            testID={`${face.testID}-picker`}
            selectedValue={wheel}
            onValueChange={(chosen) => setWheel(chosen)}
            numberOfLines={2}
            itemStyle={{ color: colors.ink, fontFamily: FONTS.regular, fontSize: TYPE.body.size }}
          >
            {pickerItems(choices, value !== null)}
          </Picker>
        </Overlay>
      )}
    </>
  );
}
