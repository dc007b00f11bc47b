import { normalizeVerificationCode, VERIFICATION_CODE_LENGTH } from '@capsule/contract';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BareTextInput } from '../../components/BareTextInput';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

const BOX_INDEXES = Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => index);

/** A whole code pasted after the digits of `previousCode` replaces them. */
function extractCode(text: string, previousCode: string): string {
  const digits = normalizeVerificationCode(text).replace(/\D/g, '');
  const isPastedAtEnd =
    digits.startsWith(previousCode) &&
    digits.length >= previousCode.length + VERIFICATION_CODE_LENGTH;
  const startIndex = isPastedAtEnd ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + VERIFICATION_CODE_LENGTH);
}

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input covers the boxes, so that autofill, paste and deletion are the system's. */
export function CodeInput({ code, onChangeCode, isInvalid }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {BOX_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
            ]}
          >
            <Text variant="numeral" maxFontSizeMultiplier={1.5} style={styles.digit}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <BareTextInput
        accessibilityLabel="Code"
        accessibilityHint={`The ${VERIFICATION_CODE_LENGTH} digits from the email`}
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChangeCode(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.text, boxShadow: `0 0 0 0.5px ${colors.text}` },
  invalidBox: { borderColor: colors.danger },
  digit: { fontSize: 28, lineHeight: 34 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
