import { useMemo, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../base/Button';
import { Callout, type Message } from '../base/Callout';
import { Box } from '../base/primitives';
import { Heading } from '../base/Text';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Inline } from './Row';

export interface FrameProps {
  title?: string;
  onBack?: () => void;
  /** Sits in the header, where the keyboard cannot cover it. */
  action?: ReactNode;
  /** Stays in view under the header. */
  message?: Message | null;
  /** For two panes. */
  wide?: boolean;
  /** For a screen with no tab bar under it. */
  standalone?: boolean;
}

/** A browser's keyboard can scroll only what it can focus. */
export const KEYBOARD_STOP = Platform.OS === 'web' ? 0 : undefined;

export const WIDE_COLUMN = 1040;

export function columnStyle(wide: boolean | undefined): StyleProp<ViewStyle> {
  return [styles.column, wide && styles.wide];
}

/** Owns the safe areas, the header and the room that the keyboard takes. */
export function ScreenFrame({
  title,
  onBack,
  action,
  message,
  wide,
  standalone,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ground = useMemo(
    () => ({
      backgroundColor: colors.ground,
      paddingTop: insets.top,
      paddingLeft: insets.left,
      paddingRight: insets.right,
      paddingBottom: standalone ? insets.bottom : 0,
    }),
    [colors, insets, standalone],
  );
  return (
    // Edge to edge, Android no longer resizes the window for the keyboard. On iOS the scroll view makes room.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.fill}>
      <Box role="main" testID="screen" style={[styles.fill, ground]}>
        {title !== undefined && (
          <Inline spread style={[columnStyle(wide), styles.header]}>
            <Box style={[styles.lead, onBack && styles.leadWithBack]}>
              {onBack && (
                <IconButton icon="back" label="Back" color="accent" onPress={onBack} testID="back" />
              )}
              <Heading level={1} variant="title">
                {title}
              </Heading>
            </Box>
            {action}
          </Inline>
        )}
        {message && (
          <ScrollView
            tabIndex={KEYBOARD_STOP}
            style={styles.message}
            contentContainerStyle={columnStyle(wide)}
          >
            <Callout {...message} announce testID="screen-message" />
          </ScrollView>
        )}
        {children}
      </Box>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: space.lg },
  wide: { maxWidth: WIDE_COLUMN },
  header: { minHeight: 56, paddingVertical: space.xs, alignContent: 'center' },
  lead: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  leadWithBack: { marginLeft: -space.md },
  // With large text a long message would leave no room for the screen under it.
  message: { flexGrow: 0, flexShrink: 0, maxHeight: '35%', marginTop: space.xs, marginBottom: space.sm },
});
