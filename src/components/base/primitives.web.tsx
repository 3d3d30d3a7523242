// react-native-web's View and Text each set up measuring and touch handling, which these never need.
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cssOf } from './css';
import type { BoxProps, PlainTextProps } from './primitives';

export function Box(props: BoxProps): ReactNode {
  const { className, style } = cssOf([styles.box, props.style]);
  return (
    <div
      className={className}
      style={style}
      role={props.role}
      aria-hidden={props['aria-hidden']}
      aria-label={props['aria-label']}
      data-testid={props.testID}
    >
      {props.children}
    </div>
  );
}

const InsideText = createContext(false);

export function PlainText(
  props: PlainTextProps & { onPress?: () => void; 'aria-level'?: number },
): ReactNode {
  const { children } = props;
  const { className, style } = cssOf([styles.text, props.style]);
  const nested = useContext(InsideText);
  const Tag = nested ? 'span' : 'div';
  return (
    <Tag
      className={className}
      style={style}
      dir={nested ? undefined : 'auto'}
      role={props.role}
      aria-hidden={props['aria-hidden']}
      aria-level={props['aria-level']}
      data-testid={props.testID}
      onClick={props.onPress}
    >
      {typeof children === 'string' ? children : <InsideText value>{children}</InsideText>}
    </Tag>
  );
}

// React Native's defaults, where a browser's differ.
const styles = StyleSheet.create({
  box: {
    display: 'flex',
    flexDirection: 'column',
    alignContent: 'flex-start',
    flexShrink: 0,
    minWidth: 0,
    minHeight: 0,
    position: 'relative',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
  },
  text: {
    boxSizing: 'border-box',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
});
