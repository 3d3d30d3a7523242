import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** On the web, Space presses only buttons unless a control listens for it. */
function spaceKey(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ role = 'button', style, onPress, disabled, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && spaceKey(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
