import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from './button';
import { FieldError } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { TEXT_STYLES } from './text';
import { RADIUS, TARGET_SIZE, useColors } from './theme';
import { useCharacterLimit } from './use-character-limit';

const MAX_QUERY_CHARACTERS = 200;
/** The placeholder cannot wrap. */
const MAX_FONT_SCALE = 1.3;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText, onFocus } = props;
  const colors = useColors();
  const { limitError, handleChangeText } = useCharacterLimit(
    value,
    MAX_QUERY_CHARACTERS,
    onChangeText,
  );
  return (
    <Column gap={6}>
      <Row gap={10} style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
        <Icon icon={Search} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          value={value}
          onChangeText={handleChangeText}
          onFocus={onFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { color: colors.text }]}
        />
        {value !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => handleChangeText('')} />
        )}
      </Row>
      {limitError ? <FieldError message={limitError} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 14, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.minimum,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
