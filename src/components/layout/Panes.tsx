import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Column } from './Row';

/** Side by side on a tablet or desktop, one above the other on a phone. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const beside = useTheme().room === 'double';
  return (
    <Column style={beside && styles.beside}>
      <Column style={beside && styles.first}>{first}</Column>
      <Column style={beside && styles.second}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { display: 'flex', flexDirection: 'row', gap: space.xl },
  first: { flex: 10 },
  second: { flex: 11 },
});
