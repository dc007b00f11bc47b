import { MAX_TITLE_LENGTH } from '@capsule/contract';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { BareTextInput } from '../../../components/BareTextInput';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { getTitleLength, isTitleTooLong } from '../../drafts/DraftContent';
import { findTitleError } from '../textErrors';
import { useContentField } from '../useContentField';
import { isNearLimit, LengthStatus } from './LengthStatus';

interface TitleInputProps {
  draftId: string;
  /** Shows an error while the title is empty. */
  isRequired: boolean;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

/** It has no `maxLength`, which would silently truncate pasted text. */
export function TitleInput({ draftId, isRequired, onSubmit, ref }: TitleInputProps): ReactElement {
  const [title, setTitle] = useContentField(draftId, 'title');
  const length = getTitleLength(title);
  const error = isRequired || isTitleTooLong(title) ? findTitleError(title) : null;
  return (
    <View>
      <BareTextInput
        ref={ref}
        accessibilityLabel="Title"
        placeholder="Title"
        variant="title"
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={title}
        onChangeText={(text) => setTitle(text.replace(/[\r\n]+/g, ' '))}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {(error !== null || isNearLimit(length, MAX_TITLE_LENGTH)) && (
        <LengthStatus
          fieldName="title"
          length={length}
          maxLength={MAX_TITLE_LENGTH}
          error={error}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingTop: 6, paddingBottom: 6 },
});
