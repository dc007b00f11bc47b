import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'onClosed'> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = true,
  isLoading = false,
  error,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} titleVariant="title" isDismissible={!isLoading}>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
      {error ? <ErrorText message={error} align="center" /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          disabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: 10, marginTop: SPACING.md } });
