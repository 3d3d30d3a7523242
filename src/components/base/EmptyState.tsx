import type { ReactNode } from 'react';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  children: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.state, { maxWidth: 340 * useTheme().textScale }]}>
      <Box style={styles.emblem}>
        <Icon name={icon} color="accent" size={32} />
      </Box>
      <Heading style={[styles.centred, styles.title]}>{title}</Heading>
      <Text variant="small" color="muted" style={styles.centred}>
        {text}
      </Text>
      <Box style={styles.actions}>{children}</Box>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    marginHorizontal: 'auto',
    width: '100%',
    paddingVertical: space.xxl,
    gap: space.md,
  },
  emblem: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.accentSoft,
  },
  title: { alignSelf: 'center', maxWidth: '78%' },
  centred: { textAlign: 'center' },
  actions: { marginTop: space.md, gap: space.md },
}));
