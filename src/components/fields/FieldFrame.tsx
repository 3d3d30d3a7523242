import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../base/Text';
import { useAnnouncement } from '../base/useAnnouncement';
import { useReveal } from '../layout/reveal';
import { makeStyles } from '../theme/theme';
import { CONTROL_HEIGHT, radius, space } from '../theme/tokens';

/** No field can be built without a label. */
export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Each new value above 0 brings the field into view. */
  attention?: number;
  testID?: string;
}

export function FieldFrame({
  label,
  error,
  hint,
  attention,
  testID,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  const frame = useReveal(attention);
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="label" color="red" role="alert" testID={testID && `${testID}-error`}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  frame: { gap: space.xs },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  chooser: {
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent, outlineOffset: -1 },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
}));
