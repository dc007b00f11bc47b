import { countCodePoints, MAX_NOTE_LENGTH } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { findNoteError } from '../textErrors';
import { useContentField } from '../useContentField';
import { isNearLimit, LengthStatus } from './LengthStatus';

/** Sits above the keyboard, because the end of a note this long is usually off the screen. */
export function NoteLengthBar({ draftId }: { draftId: string }): ReactElement | null {
  const [note] = useContentField(draftId, 'note');
  const length = countCodePoints(note);
  if (!isNearLimit(length, MAX_NOTE_LENGTH)) return null;
  return (
    <View style={styles.bar}>
      <LengthStatus
        fieldName="note"
        length={length}
        maxLength={MAX_NOTE_LENGTH}
        error={findNoteError(note)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
