import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../base/Icon';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export interface Tab {
  id: IconName;
  label: string;
  selected: boolean;
  /** A short warning, drawn as a dot and read out with the label. */
  badge?: string;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Box role="navigation" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Box role="tablist" style={styles.tabs}>
        {tabs.map(({ id, label, selected, badge, onPress }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={selected}
            aria-label={badge ? `${label}, ${badge}` : label}
            testID={`tab-${id}`}
            onPress={onPress}
            style={styles.tab}
          >
            <Box style={[styles.pill, selected && styles.selected]}>
              <Icon name={id} size={22} color={selected ? 'accent' : 'muted'} />
              {badge !== undefined && <Box style={styles.badge} />}
            </Box>
            <Text variant="tab" color={selected ? 'accent' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Box>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560, alignSelf: 'center' },
  tab: { flex: 1, flexDirection: 'column', gap: 2, paddingVertical: 6, outlineOffset: -3 },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSoft },
  badge: {
    position: 'absolute',
    top: 2,
    right: space.sm,
    width: space.sm,
    height: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.amberFill,
  },
}));
