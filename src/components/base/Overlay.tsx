// The only importer of react-native-modal, which leans on an API that later React Native versions drop.
import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Heading } from './Text';

interface Props {
  title: string;
  /** A sheet rises from the bottom edge. A dialog sits in the middle. */
  sheet?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

export function Overlay({ title, sheet, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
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
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, sheet ? styles.sheet : styles.dialog]}
        contentContainerStyle={[styles.content, sheet && { paddingBottom: insets.bottom + space.lg }]}
      >
        <Heading>{title}</Heading>
        {children}
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  middle: { marginHorizontal: space.lg, alignItems: 'center' },
  bottom: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexGrow: 0,
    width: '100%',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
  },
  dialog: { maxWidth: 420, borderRadius: radius.lg },
  sheet: { maxWidth: 600, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  content: { padding: space.xl, gap: space.lg },
}));
