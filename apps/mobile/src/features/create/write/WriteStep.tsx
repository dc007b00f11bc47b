import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { KeyboardScreenBody } from '../../../components/KeyboardScreenBody';
import { SPACING } from '../../../theme/metrics';
import { AttachmentBar } from '../../attachments/editor/AttachmentBar';
import { DraftAttachmentList } from '../../attachments/editor/DraftAttachmentList';
import { useDraftServices } from '../../drafts/DraftServicesContext';
import { navigateBack } from '../../shell/navigation';
import { useImportCount } from '../../uploads/attachmentHooks';
import { StepHeader } from '../StepHeader';
import type { StepProps } from '../steps';
import { findNoteError, findTitleError } from '../textErrors';
import { ColorPicker } from './ColorPicker';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftNotices } from './DraftNotices';
import { NoteInput } from './NoteInput';
import { NoteLengthBar } from './NoteLengthBar';
import { RecipientChip } from './RecipientChip';
import { SaveStatus } from './SaveStatus';
import { TitleInput } from './TitleInput';
import { WritingPrompt } from './WritingPrompt';

/** Each child subscribes to its own part of the draft, so a keystroke re-renders only its field. */
export function WriteStep({ draftId, onShowStep }: StepProps): ReactElement {
  const { store } = useDraftServices();
  // A file that is still being copied may yet be refused, and only this step explains a refusal.
  const isImporting = useImportCount(draftId) > 0;
  const titleRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  const [isTitleRequired, setIsTitleRequired] = useState(false);

  function focusNote(): void {
    noteRef.current?.focus();
  }

  function submitStep(): void {
    const { title = '', note = '' } = store.findDraft(draftId)?.content ?? {};
    setIsTitleRequired(true);
    if (findTitleError(title)) titleRef.current?.focus();
    else if (findNoteError(note)) focusNote();
    else onShowStep('recipients');
  }

  return (
    <>
      <StepHeader
        step="write"
        onClose={navigateBack}
        onNext={submitStep}
        isNextLoading={isImporting}
      />
      <KeyboardScreenBody
        isFooterBar
        contentStyle={styles.content}
        footer={
          <>
            <NoteLengthBar draftId={draftId} />
            <AttachmentBar draftId={draftId} />
          </>
        }
      >
        <DraftNotices draftId={draftId} />
        <View style={styles.options}>
          <ColorPicker draftId={draftId} />
          <RecipientChip draftId={draftId} onPress={() => onShowStep('recipients')} />
        </View>
        <TitleInput
          ref={titleRef}
          draftId={draftId}
          isRequired={isTitleRequired}
          onSubmit={focusNote}
        />
        <NoteInput ref={noteRef} draftId={draftId} />
        <WritingPrompt draftId={draftId} />
        <DraftAttachmentList draftId={draftId} />
        {/* A tap on the empty space below the text focuses the note. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={focusNote}
          style={styles.emptySpace}
        />
        <View style={styles.status}>
          <SaveStatus draftId={draftId} />
          <DeleteDraftButton draftId={draftId} />
        </View>
      </KeyboardScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: 0 },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  emptySpace: { flexGrow: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
