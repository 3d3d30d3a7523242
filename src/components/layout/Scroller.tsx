import { useCallback, useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../theme/tokens';
import { RevealContext } from './reveal';
import { STACK } from './stack';

const REVEAL_MARGIN = 72;

/** A scrolling column that makes room for the keyboard, and brings a child into view when it asks. */
export function Scroller({
  column,
  children,
  ...scrollView
}: ScrollViewProps & { column: StyleProp<ViewStyle> }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View): void => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN), animated: false }),
    );
  }, []);
  return (
    <ScrollView
      ref={scroller}
      testID="screen-scroll"
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll counts as a drag, and would take the focus from a field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...scrollView}
    >
      <View ref={content} collapsable={false} style={[column, styles.padding, styles.stack]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padding: { paddingTop: space.xs, paddingBottom: space.xl },
  stack: { ...STACK, gap: space.md },
});

export const CONTENT_PADDING = styles.padding;
