import type { ReactNode } from 'react';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Row } from '../layout/Row';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface Tool {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** What can be done with a whole protocol. A tool's test id ends in its icon's name. */
export function Toolbar({ tools, idPrefix }: { tools: Tool[]; idPrefix: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row basis={60}>
      {tools.map(({ icon, label, onPress }) => (
        <Touchable key={icon} onPress={onPress} testID={`${idPrefix}-${icon}`} style={styles.tool}>
          <Icon name={icon} color="accent" />
          <Text variant="caption" strong color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tool: {
    flexDirection: 'column',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
