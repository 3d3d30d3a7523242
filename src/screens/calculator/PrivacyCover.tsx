import type { ReactNode } from 'react';
import { Logo } from '../../components/base/Logo';
import { Box } from '../../components/base/primitives';
import { makeStyles } from '../../components/theme/theme';

/** Takes the calculator's place while the app is not in front. */
export function PrivacyCover(): ReactNode {
  return (
    <Box testID="privacy-cover" style={useStyles().cover}>
      <Logo size={72} />
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ground },
}));
