import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { Box } from '../base/primitives';
import { space } from '../theme/tokens';
import { columnStyle, KEYBOARD_STOP, ScreenFrame, type FrameProps } from './ScreenFrame';
import { CONTENT_PADDING } from './Scroller';

/** Not a `gap`: when the edge of a list's window falls in one, the list finds no row there and draws them all. */
function Separator(): ReactNode {
  return <Box style={styles.separated} />;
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
        contentContainerStyle={[columnStyle(frame.wide), CONTENT_PADDING]}
        ListHeaderComponentStyle={styles.separated}
        ItemSeparatorComponent={Separator}
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ separated: { paddingBottom: space.md } });
