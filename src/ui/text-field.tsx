import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '../domain/text-length';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { MAX_FONT_SCALES, TEXT_STYLES } from './text';
import { useColors } from './theme';
import { useCharacterLimit } from './use-character-limit';

/** The counter replaces `note` from this share of the limit. */
const COUNTER_THRESHOLD = 0.8;

export type TextFieldHandle = TextInput;

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  maxCharacters: number;
  isCounterAlwaysVisible?: boolean;
  ref?: Ref<TextFieldHandle>;
}

/** `null` while `value` has fewer than `minCharacters`. */
function getCounterText(
  value: string,
  minCharacters: number,
  maxCharacters: number,
): string | null {
  // A text has at most as many characters as UTF-16 units, so most keystrokes need no count.
  if (value.length < minCharacters) return null;
  const characterCount = countCharacters(value);
  return characterCount < minCharacters ? null : `${characterCount} / ${maxCharacters}`;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, note, hint, error, maxCharacters, isCounterAlwaysVisible, ...inputProps } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { limitError, handleChangeText } = useCharacterLimit(
    props.value,
    maxCharacters,
    props.onChangeText,
  );
  const visibleError = limitError ?? error;
  const boxStyle = useFieldBoxStyle(isFocused, Boolean(visibleError));
  const minCountedCharacters = isCounterAlwaysVisible ? 0 : maxCharacters * COUNTER_THRESHOLD;
  const counterText = getCounterText(props.value, minCountedCharacters, maxCharacters);

  return (
    <Field label={label} note={counterText ?? note} hint={hint} error={visibleError}>
      <TextInput
        aria-label={label}
        accessibilityHint={visibleError ?? hint}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALES.step}
        {...inputProps}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          boxStyle,
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.text },
          props.style,
        ]}
      />
    </Field>
  );
}

const { fontFamily, fontSize, lineHeight } = TEXT_STYLES.step;

const styles = StyleSheet.create({
  // iOS misaligns a single-line input that has a `lineHeight`.
  input: { fontFamily, fontSize, paddingVertical: 12 },
  multiline: { lineHeight, minHeight: 112, textAlignVertical: 'top' },
});
