import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Heading } from '../base/Text';
import { space } from '../theme/tokens';
import { Column } from './Row';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginBottom: space.md } });
