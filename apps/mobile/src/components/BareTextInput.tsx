import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { withOpacity } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../theme/typography';

interface BareTextInputProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input with no border, label or padding. */
export function BareTextInput({
  variant = 'body',
  style,
  ...inputProps
}: BareTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // On iOS, lineHeight shifts the text of a single-line input off its vertical center.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      // Android draws the selection with this color unchanged, which would hide the selected text.
      selectionColor={Platform.OS === 'android' ? withOpacity(colors.accent, 0.3) : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        font,
        { color: colors.text },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0 },
});
