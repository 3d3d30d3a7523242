import type { ReactNode } from 'react';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export function EmptyReadout({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Box accessible testID="no-dose" style={styles.readout}>
      <Text variant="heading">No dose yet</Text>
      <Text variant="small" color="muted">
        {text}
      </Text>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  readout: { padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.sunken },
}));
