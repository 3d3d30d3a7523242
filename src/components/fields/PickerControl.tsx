// On Android and the web the real picker lies unseen over the app's face, and a tap opens the platform's own list.
// Calling its focus() instead would lean on React Native's legacy UIManager. iOS has its own file.
import { Picker } from '@react-native-picker/picker';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { typeStyle } from '../theme/typography';
import type { PickerControlProps } from './choice';
import { useFieldStyles } from './FieldFrame';
import { pickerItems } from './pickerItems';

/** A screen opens with this many choices. Hundreds more follow without holding it up. */
const FIRST_CHOICES = 16;

export function PickerControl<Value extends string>({
  label,
  value,
  choices,
  onChange,
  testID,
  style,
  children,
}: PickerControlProps<Value>): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const listed = useDeferredValue(
    choices,
    choices.length > FIRST_CHOICES ? choices.slice(0, FIRST_CHOICES) : undefined,
  );
  const hasValue = value !== null;
  const items = useMemo(() => pickerItems(listed, hasValue), [listed, hasValue]);
  return (
    <View style={[style, focused && fieldStyles.focused]}>
      {children}
      <Picker<Value | ''>
        testID={testID}
        {...(Platform.OS === 'web'
          ? { 'aria-label': label }
          : { accessibilityLabel: label, prompt: label, numberOfLines: 2 })}
        selectedValue={value ?? ''}
        onValueChange={(chosen) => chosen !== '' && chosen !== value && onChange(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.list}
      >
        {items}
      </Picker>
    </View>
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
