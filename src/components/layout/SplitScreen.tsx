import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../base/primitives';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { columnStyle, ScreenFrame, WIDE_COLUMN, type FrameProps } from './ScreenFrame';
import { Scroller } from './Scroller';

/** Where two panes fit, each scrolls alone, so `aside` stays in view beside a long form. Elsewhere it comes last. */
export function SplitScreen({
  aside,
  children,
  ...frame
}: FrameProps & { aside: ReactNode; children: ReactNode }): ReactNode {
  const beside = useTheme().room === 'double';
  return (
    <ScreenFrame wide {...frame}>
      <Box style={styles.panes}>
        <Scroller style={styles.pane} column={[columnStyle(true), beside && styles.first]}>
          {children}
          {!beside && aside}
        </Scroller>
        {beside && (
          <Scroller style={styles.pane} column={[columnStyle(true), styles.second]}>
            {aside}
          </Scroller>
        )}
      </Box>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  first: { maxWidth: WIDE_COLUMN / 2, alignSelf: 'flex-end', paddingRight: space.md },
  second: { maxWidth: WIDE_COLUMN / 2, alignSelf: 'flex-start', paddingLeft: space.md },
});
