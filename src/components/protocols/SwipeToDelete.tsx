import { useRef, type ReactNode } from 'react';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../base/Icon';
import { Box } from '../base/primitives';
import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';

interface Props {
  onDelete: () => void;
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
}

/** A swipe to the left asks to delete, and the row slides back. */
export function SwipeToDelete({ onDelete, onSwiping, children }: Props): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      testID="protocol-swipe"
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={() => swipeable.current?.close()}
      onSwipeableClose={() => onSwiping(false)}
      renderRightActions={() => (
        <Box style={styles.action}>
          <Icon name="delete" color="onAccent" size={22} />
        </Box>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.red,
  },
}));
