import { memo, type ReactNode } from 'react';
import { CONFIRM_BANNER } from '../../utils/wording/protocol';
import { Icon } from '../base/Icon';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export const ConfirmBanner = memo(function ConfirmBanner(): ReactNode {
  const styles = useStyles();
  return (
    <Box testID="confirm-banner" style={styles.banner}>
      <Icon name="institution" color="accent" size={16} />
      <Text variant="label" color="accent">
        {CONFIRM_BANNER}
      </Text>
    </Box>
  );
});

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
