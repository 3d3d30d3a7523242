import type { ReactNode } from 'react';
import { Icon } from '../base/Icon';
import { memoControl } from '../base/memoControl';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export const Checkbox = memoControl(function Checkbox({
  label,
  hint,
  checked,
  onChange,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      testID={testID}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Box style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" color="onAccent" size={16} />}
      </Box>
      <Box style={styles.words}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Box>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { gap: space.md, borderRadius: radius.sm },
  box: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  words: { flex: 1 },
}));
