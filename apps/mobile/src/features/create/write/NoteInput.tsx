import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { BareTextInput } from '../../../components/BareTextInput';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { useContentField } from '../useContentField';

export function NoteInput({
  draftId,
  ref,
}: {
  draftId: string;
  ref: Ref<TextInput>;
}): ReactElement {
  const [note, setNote] = useContentField(draftId, 'note');
  return (
    <BareTextInput
      ref={ref}
      accessibilityLabel="Note"
      placeholder="Write something to find later…"
      variant="note"
      multiline
      scrollEnabled={false}
      value={note}
      onChangeText={setNote}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.xs, paddingBottom: SPACING.sm },
});
