import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { memoControl } from '../base/memoControl';
import { Box, type BoxProps } from '../base/primitives';
import { Text } from '../base/Text';
import { makeStyles, useTheme } from '../theme/theme';
import { CONTROL_HEIGHT, space } from '../theme/tokens';
import { FONTS, TYPE, typeStyle } from '../theme/typography';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

export interface InputParts {
  Outline: ComponentType<BoxProps & { isInvalid?: boolean }>;
  Entry: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

const LINES_HEIGHT = 112;
const PLAIN_INPUT: InputParts = { Outline: Box, Entry: TextInput };

export interface Focusable {
  focus: () => void;
}

export interface TextFieldProps
  extends FieldProps, Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'multiline'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Words rather than a number: the full keyboard. */
  words?: boolean;
  parts?: InputParts;
  /** Stands inside the field: text, or a control that chooses it. */
  unit?: ReactNode;
  /** The unit's name, where `unit` is a control. */
  unitName?: string;
  sign?: ReactNode;
  /** Done, Enter, or leaving the field. */
  onSettle?: () => void;
  /** Turns Done into Next. */
  onNext?: () => void;
  onDone?: () => void;
  ref?: Ref<Focusable>;
}

export const TextField = memoControl(function TextField({
  value,
  onChangeText,
  words,
  parts: { Outline, Entry } = PLAIN_INPUT,
  unit,
  unitName,
  sign,
  onSettle,
  onNext,
  onDone,
  ref,
  placeholder,
  autoFocus,
  multiline,
  ...frame
}: TextFieldProps): ReactNode {
  const { colors, scheme, textScale } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const { label, error, attention, testID } = frame;
  const invalid = error !== undefined;
  const spokenUnit = typeof unit === 'string' ? unit : unitName;

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (attention) input.current?.focus();
  }, [attention]);

  return (
    <FieldFrame {...frame}>
      <Outline
        isInvalid={invalid}
        style={[fieldStyles.box, focused && fieldStyles.focused, invalid && fieldStyles.invalid]}
      >
        {sign}
        <Entry
          ref={input}
          testID={testID}
          aria-label={spokenUnit ? `${label}, ${spokenUnit}` : label}
          aria-invalid={invalid}
          accessibilityHint={error}
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          autoFocus={autoFocus}
          multiline={multiline}
          inputMode={words ? 'text' : 'decimal'}
          keyboardAppearance={scheme}
          // iOS number pads have no return key. Naming one makes React Native add it above the pad.
          returnKeyType={multiline ? undefined : onNext ? 'next' : 'done'}
          submitBehavior={multiline ? 'newline' : onNext ? 'submit' : 'blurAndSubmit'}
          // In a browser, Enter should not cost a keyboard user their place.
          blurOnSubmit={Platform.OS === 'web' ? false : undefined}
          onSubmitEditing={() => {
            onSettle?.();
            (onNext ?? onDone)?.();
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onSettle?.();
          }}
          // Nothing typed here may reach autofill or a keyboard's dictionary.
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          textContentType="none"
          maxFontSizeMultiplier={TYPE.value.grows}
          style={[
            styles.entry,
            words ? styles.words : styles.figure,
            value === '' && styles.empty,
            multiline && [styles.lines, { height: LINES_HEIGHT * textScale }],
            sign !== undefined && styles.afterSign,
          ]}
        />
        {typeof unit === 'string' ? (
          <Text
            variant="small"
            color="muted"
            style={styles.unit}
            aria-hidden
            suppressHighlighting
            onPress={() => input.current?.focus()}
          >
            {unit}
          </Text>
        ) : (
          unit
        )}
      </Outline>
    </FieldFrame>
  );
});

const useStyles = makeStyles((colors) => ({
  entry: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // No line height: on iOS it pushes a single line off centre.
  figure: { ...typeStyle('value'), lineHeight: undefined },
  words: { ...typeStyle('body'), lineHeight: undefined, paddingRight: space.md },
  afterSign: { paddingLeft: space.sm, paddingRight: 0 },
  empty: { fontFamily: FONTS.regular },
  lines: { paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: space.md },
}));
