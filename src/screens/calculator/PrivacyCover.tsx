import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/base/Logo';
import { makeStyles } from '../../components/theme/theme';

/** Takes the calculator's place while the app is not in front. */
export function PrivacyCover(): ReactNode {
  return (
    <View testID="privacy-cover" style={useStyles().cover}>
      <Logo size={72} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ground },
}));
