import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { isDraftTransient } from '../../drafts/Draft';
import { useDraftValue } from '../../drafts/draftHooks';
import { useDraftServices } from '../../drafts/DraftServicesContext';
import { navigateBack } from '../../shell/navigation';

export function DeleteDraftButton({ draftId }: { draftId: string }): ReactElement | null {
  const { editor } = useDraftServices();
  const isTransient = useDraftValue(draftId, isDraftTransient);
  const [confirmation, setConfirmation] = useState<'hidden' | 'visible' | 'confirmed'>('hidden');
  if (isTransient) return null;

  function deleteIfConfirmed(): void {
    if (confirmation !== 'confirmed') return;
    navigateBack();
    void editor.deleteDraft(draftId);
  }

  return (
    <>
      <Button
        label="Delete draft"
        variant="plain"
        size="small"
        onPress={() => setConfirmation('visible')}
        style={styles.button}
      />
      <ConfirmationSheet
        isVisible={confirmation === 'visible'}
        title="Delete this draft?"
        message="Everything you wrote and attached will be deleted. This can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep writing"
        onConfirm={() => setConfirmation('confirmed')}
        onClose={() => setConfirmation('hidden')}
        onClosed={deleteIfConfirmed}
      />
    </>
  );
}

// Aligns the label, not its touch target, with the screen margin.
const styles = StyleSheet.create({ button: { marginEnd: -14 } });
