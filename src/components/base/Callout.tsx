import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFills } from '../theme/fills';
import { useTheme } from '../theme/theme';
import { radius, space, TINTS, type Tint } from '../theme/tokens';
import { TYPE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TINT_ICONS: Record<Tint, IconName> = {
  accent: 'info',
  neutral: 'info',
  amber: 'alert',
  green: 'check',
  red: 'error',
};

export interface Message {
  tint: Tint;
  text: string;
}

interface Props extends Message {
  title?: string;
  icon?: IconName;
  /** For news that a screen reader should say as it appears. */
  announce?: boolean;
  testID?: string;
  children?: ReactNode;
}

export const Callout = memo(function Callout({
  tint,
  title,
  text,
  icon = TINT_ICONS[tint],
  announce,
  testID,
  children,
}: Props): ReactNode {
  const { textScale } = useTheme();
  const fills = useFills();
  const { ink, soft } = TINTS[tint];
  useAnnouncement(announce ? `${title ?? ''} ${text}`.trim() : null);
  return (
    <Box testID={testID} style={[styles.callout, fills[soft]]}>
      <Box style={styles.message} role={announce ? 'alert' : undefined}>
        <Icon name={icon} color={ink} lineHeight={TYPE.small.line * textScale} />
        <Box style={styles.words}>
          {title !== undefined && (
            <Text strong color={ink}>
              {title}
            </Text>
          )}
          <Text variant="small">{text}</Text>
        </Box>
      </Box>
      {children}
    </Box>
  );
});

const styles = StyleSheet.create({
  callout: { padding: space.md, gap: space.md, borderRadius: radius.md },
  message: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: space.xs },
});
