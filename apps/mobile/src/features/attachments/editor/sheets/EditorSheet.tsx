import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { SPACING } from '../../../../theme/metrics';

interface EditorSheetProps {
  isVisible: boolean;
  title?: string;
  /** Asked before `onDiscard`. Null when closing loses nothing. */
  discardQuestion: string | null;
  onDiscard: () => void;
  renderFooter: (requestDiscard: () => void) => ReactNode;
  children: ReactNode;
}

/** Asks in its own footer before it discards input, because iOS presents one modal at a time. */
export function EditorSheet({
  discardQuestion,
  onDiscard,
  renderFooter,
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestDiscard(): void {
    if (discardQuestion === null) onDiscard();
    else setIsConfirming(true);
  }

  const confirmation = (
    <View style={styles.confirmation}>
      <Text role="alert" variant="bodyStrong" align="center">
        {discardQuestion}
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Go back"
          variant="secondary"
          onPress={() => setIsConfirming(false)}
          style={styles.button}
        />
        <Button label="Discard" variant="danger" onPress={onDiscard} style={styles.button} />
      </View>
    </View>
  );

  return (
    <Sheet
      {...sheetProps}
      onClose={requestDiscard}
      footer={
        isConfirming && discardQuestion !== null ? confirmation : renderFooter(requestDiscard)
      }
    />
  );
}

const styles = StyleSheet.create({
  confirmation: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
