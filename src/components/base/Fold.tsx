import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STACK } from '../layout/stack';
import { space } from '../theme/tokens';
import { ListRow } from './ListRow';
import { Box } from './primitives';

interface Props {
  title: string;
  /** What is inside, shown while it is folded, so that nothing set is out of sight. */
  summary?: string;
  /** Opens the fold, as for an error inside it. It stays open once the error is mended. */
  needed?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Fold({ title, summary, needed = false, testID, children }: Props): ReactNode {
  const [open, setOpen] = useState(needed);
  if (needed && !open) setOpen(true);
  return (
    <Box>
      <ListRow
        title={title}
        detail={open ? undefined : summary}
        expanded={open}
        onPress={() => setOpen(!open)}
        testID={testID}
      />
      {open && <FoldBody>{children}</FoldBody>}
    </Box>
  );
}

export function FoldBody({ children }: { children: ReactNode }): ReactNode {
  return <Box style={styles.body}>{children}</Box>;
}

const styles = StyleSheet.create({
  body: { ...STACK, paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
});
