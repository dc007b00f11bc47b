import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { BareTextInput } from './BareTextInput';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  variant?: 'outlined' | 'filled';
  icon?: LucideIcon;
  prefix?: string;
  trailing?: ReactNode;
  error?: string | null;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  variant = 'outlined',
  icon,
  prefix,
  trailing,
  error,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          styles[variant],
          isFocused && variant === 'outlined' && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <View style={styles.entry}>
          {prefix ? <Text color="textMuted">{prefix}</Text> : null}
          <BareTextInput
            accessibilityLabel={label}
            accessibilityHint={error ?? hint}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  outlined: {
    minHeight: BUTTON_HEIGHT,
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
  },
  filled: { minHeight: 46, backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  // A shadow thickens the border without moving the text. The accent would look like an error.
  focused: { borderColor: colors.text, boxShadow: `0 0 0 0.5px ${colors.text}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACING.sm },
  multilineInput: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
}));
