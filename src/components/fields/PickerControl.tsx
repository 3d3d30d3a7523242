// On Android and the web the real picker lies unseen over the app's face, and a tap opens the platform's own list.
// Calling its focus() instead would lean on React Native's legacy UIManager. iOS has its own file.
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Box } from '../base/primitives';
import { useLaunched } from '../layout/launch';
import { useAfterPaint } from '../layout/useAfterPaint';
import { makeStyles } from '../theme/theme';
import { typeStyle } from '../theme/typography';
import type { ChoiceProps, PickerControlProps } from './choice';
import { useFieldStyles } from './FieldFrame';
import { pickerItems } from './pickerItems';

const SHORT_LIST = 30;

function UnseenPicker<Value extends string>({
  label,
  value,
  choices,
  onChange,
  testID,
  onFocusChange,
}: ChoiceProps<Value> & { onFocusChange: (focused: boolean) => void }): ReactNode {
  return (
    <Picker<Value | ''>
      testID={testID}
      {...(Platform.OS === 'web'
        ? { 'aria-label': label }
        : { accessibilityLabel: label, prompt: label, numberOfLines: 2 })}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => chosen && chosen !== value && onChange(chosen)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={useStyles().list}
    >
      {pickerItems(choices, value !== null)}
    </Picker>
  );
}

export function PickerControl<Value extends string>({
  style,
  children,
  ...picker
}: PickerControlProps<Value>): ReactNode {
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  // A screen's first frame need not wait for hundreds of protocols.
  const fits = useAfterPaint(true, picker.choices.length <= SHORT_LIST);
  const mounted = useLaunched() && fits;
  return (
    <Box style={[style, focused && fieldStyles.focused]}>
      {children}
      {mounted && <UnseenPicker {...picker} onFocusChange={setFocused} />}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  list: {
    ...typeStyle('body'),
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is wholly transparent.
    opacity: Platform.OS === 'web' ? 0 : 0.01,
    cursor: 'pointer',
    color: colors.ink,
    backgroundColor: colors.surface,
  },
}));
