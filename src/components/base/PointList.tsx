import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

export interface Point {
  icon: IconName;
  title: string;
  text: string;
}

export function PointList({ points }: { points: Point[] }): ReactNode {
  return (
    <Card>
      {points.map(({ icon, title, text }) => (
        <Box key={title} accessible style={styles.point}>
          <Icon name={icon} color={icon === 'alert' ? 'amber' : 'accent'} size={20} />
          <Box style={styles.words}>
            <Text variant="small" strong>
              {title}
            </Text>
            <Text variant="small" color="muted">
              {text}
            </Text>
          </Box>
        </Box>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
