import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { columnStyle, KEYBOARD_STOP, ScreenFrame, type FrameProps } from './ScreenFrame';
import { Scroller } from './Scroller';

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

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
