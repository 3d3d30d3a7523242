import type { ReactNode } from 'react';
import { Icon } from '../base/Icon';
import { memoControl } from '../base/memoControl';
import { Text } from '../base/Text';
import { makeStyles } from '../theme/theme';
import { radius, space, TOUCH } from '../theme/tokens';
import { chosenLabel, type ChoiceProps } from './choice';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { PickerControl } from './PickerControl';

export const Select = memoControl(function Select<Value extends string>({
  hint,
  error,
  ...picker
}: ChoiceProps<Value> & Pick<FieldProps, 'hint' | 'error'>): ReactNode {
  const styles = useFieldStyles();
  return (
    <FieldFrame label={picker.label} hint={hint} error={error}>
      <PickerControl {...picker} style={[styles.box, styles.chooser, error !== undefined && styles.invalid]}>
        <Text strong={picker.value !== null} color={picker.value === null ? 'muted' : 'ink'} aria-hidden>
          {chosenLabel(picker)}
        </Text>
        <Icon name="expand" />
      </PickerControl>
    </FieldFrame>
  );
});

/** A picker inside a text field, for its unit or its sign. The face shows the value itself. */
export const InlineSelect = memoControl(function InlineSelect<Value extends string>({
  leading,
  ...picker
}: ChoiceProps<Value> & { leading?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <PickerControl {...picker} style={[styles.inline, leading && styles.leading]}>
      <Text variant={leading ? 'value' : 'unitPicker'} strong color="accent" aria-hidden>
        {picker.value}
      </Text>
      <Icon name="expand" color="accent" size={14} />
    </PickerControl>
  );
});

const useStyles = makeStyles((colors) => ({
  inline: {
    minWidth: TOUCH,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
  leading: {
    minWidth: TOUCH + 1,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
