import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../theme/tokens';
import { columnStyle, KEYBOARD_STOP, ScreenFrame, type FrameProps } from './ScreenFrame';
import { CONTENT_SPACING, Scroller } from './Scroller';

export function Screen({
  children,
  textOnly,
  ...frame
}: FrameProps & { children: ReactNode; textOnly?: boolean }): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <Scroller
        column={columnStyle(frame.wide)}
        tabIndex={textOnly ? KEYBOARD_STOP : undefined}
        contentContainerStyle={frame.standalone && styles.centred}
      >
        {children}
      </Scroller>
    </ScreenFrame>
  );
}

function Separator(): ReactNode {
  return <View style={styles.separated} />;
}

/** A screen whose rows are drawn only as they come near the view. */
export function ListScreen<Item>({ list, ...frame }: FrameProps & { list: FlatListProps<Item> }): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <FlatList
        testID="screen-scroll"
        tabIndex={KEYBOARD_STOP}
        windowSize={3}
        maxToRenderPerBatch={4}
        contentContainerStyle={[columnStyle(frame.wide), CONTENT_SPACING, styles.list]}
        ListHeaderComponentStyle={styles.separated}
        ItemSeparatorComponent={Separator}
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  // When the edge of a list's window falls in a gap, the list finds no row there and draws them all.
  list: { gap: 0 },
  separated: { paddingBottom: space.md },
});
