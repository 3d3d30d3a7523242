import type { ReactNode } from 'react';
import { memoControl } from '../base/memoControl';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import type { ChoiceProps } from './choice';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

/** A few choices, all in view. They wrap once each would be narrower than `basis`. */
export const Segmented = memoControl(function Segmented<Value extends string>({
  value,
  choices,
  onChange,
  basis = 56,
  ...frame
}: ChoiceProps<Value> & FieldProps & { basis?: number }): ReactNode {
  const { textScale } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <Box
        role="radiogroup"
        aria-label={frame.label}
        style={[fieldStyles.box, styles.group, frame.error !== undefined && fieldStyles.invalid]}
      >
        {choices.map((choice) => {
          const checked = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={checked}
              testID={`${frame.testID}-${choice.value}`}
              onPress={() => onChange(choice.value)}
              style={[styles.segment, { flexBasis: basis * textScale }, checked && styles.checked]}
            >
              <Text variant="small" strong color={checked ? 'onAccent' : 'muted'} style={styles.label}>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </FieldFrame>
  );
});

const useStyles = makeStyles((colors) => ({
  group: {
    flexWrap: 'wrap',
    alignItems: 'stretch',
    alignContent: 'stretch',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    // At most two to a line, so that four wrap evenly.
    minWidth: '40%',
    justifyContent: 'center',
    padding: space.xs,
    outlineOffset: -4,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
