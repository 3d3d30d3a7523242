// The only importer of react-native-modal, which leans on an API that later React Native versions drop.
import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_STOP } from '../layout/ScreenFrame';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Box } from './primitives';
import { Heading } from './Text';

interface Props {
  title: string;
  /** A sheet rises from the bottom edge. A dialog sits in the middle. */
  sheet?: boolean;
  onDismiss: () => void;
  /** Stay in view while the rest scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

export function Overlay({ title, sheet, onDismiss, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const { room, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn={sheet ? 'slideInUp' : 'fadeIn'}
      animationInTiming={150}
      backdropOpacity={0.6}
      backdropTransitionInTiming={150}
      useNativeDriver={Platform.OS !== 'web'}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      style={
        sheet
          ? styles.bottom
          : [styles.middle, { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg }]
      }
    >
      <Box
        style={[
          styles.panel,
          sheet
            ? [styles.sheet, { paddingBottom: insets.bottom + space.lg }]
            : [styles.dialog, { maxWidth: 420 * textScale }],
        ]}
      >
        <ScrollView
          bounces={false}
          tabIndex={room === 'tight' ? KEYBOARD_STOP : undefined}
          style={styles.words}
          contentContainerStyle={styles.content}
        >
          <Heading>{title}</Heading>
          {children}
        </ScrollView>
        {actions}
      </Box>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  middle: { marginHorizontal: space.lg, alignItems: 'center' },
  bottom: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    padding: space.xl,
    gap: space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  dialog: { borderRadius: radius.lg },
  sheet: { maxWidth: 600, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  words: { flexGrow: 0 },
  content: { gap: space.sm },
}));
