import { useCallback, useRef, type ReactNode } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../theme/tokens';
import { RevealContext } from './reveal';
import { columnStyle, KEYBOARD_STOP, ScreenFrame, type FrameProps } from './ScreenFrame';
import { STACK } from './stack';

const REVEAL_MARGIN = 72;

export function Screen({
  children,
  textOnly,
  ...frame
}: FrameProps & { children: ReactNode; textOnly?: boolean }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View): void => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN), animated: false }),
    );
  }, []);
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scroller}
        testID="screen-scroll"
        tabIndex={textOnly ? KEYBOARD_STOP : undefined}
        contentContainerStyle={frame.standalone && styles.centred}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        // In a browser any scroll counts as a drag, and would take the focus from a field.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      >
        <View ref={content} collapsable={false} style={[columnStyle(frame.wide), styles.content, STACK]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

/** A screen whose rows are drawn only as they come near the view. */
export function ListScreen<Item>({ list, ...frame }: FrameProps & { list: FlatListProps<Item> }): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <FlatList
        testID="screen-scroll"
        tabIndex={KEYBOARD_STOP}
        windowSize={5}
        maxToRenderPerBatch={4}
        contentContainerStyle={[columnStyle(frame.wide), styles.content]}
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
});
