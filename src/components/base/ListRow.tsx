import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  /** Set on a row that folds, rather than leads elsewhere. */
  expanded?: boolean;
  onPress: () => void;
  testID?: string;
}

export const ListRow = memoControl(function ListRow({
  title,
  detail,
  icon,
  color,
  expanded,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable style={styles.row} aria-expanded={expanded} {...rest}>
      {icon && <Icon name={icon} color={color ?? 'accent'} size={20} />}
      <Box style={styles.words}>
        <Text strong color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Box>
      <Icon name={expanded === undefined ? 'forward' : expanded ? 'collapse' : 'expand'} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    outlineOffset: -3,
  },
  words: { flex: 1 },
});
