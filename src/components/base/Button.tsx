import type { ReactNode } from 'react';
import { makeStyles } from '../theme/theme';
import { CONTROL_HEIGHT, radius, space, TOUCH, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = 'primary' | 'tonal' | 'outlined' | 'plain' | 'danger';

const INK: Record<Look, ColorName> = {
  primary: 'onAccent',
  tonal: 'accent',
  outlined: 'ink',
  plain: 'accent',
  danger: 'onAccent',
};

interface Props {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  testID?: string;
}

export const Button = memoControl(function Button({
  label,
  look = 'tonal',
  icon,
  compact = look === 'plain',
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, compact && styles.compact, styles[look]]} {...rest}>
      {icon && <Icon name={icon} color={INK[look]} />}
      <Text variant={compact ? 'small' : 'body'} strong color={INK[look]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

/** Keeps the place of a button that is about to arrive. Large text makes the button taller than this. */
export function ButtonSpace(): ReactNode {
  return <Box style={useStyles().button} />;
}

export const IconButton = memoControl(function IconButton({
  icon,
  label,
  color,
  ...rest
}: Pick<Props, 'label' | 'onPress' | 'testID'> & { icon: IconName; color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.icon} {...rest}>
      <Icon name={icon} color={color} size={icon === 'back' ? 26 : 20} />
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: space.lg },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentSoft },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  plain: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.red },
  icon: { justifyContent: 'center', borderRadius: radius.md },
}));
