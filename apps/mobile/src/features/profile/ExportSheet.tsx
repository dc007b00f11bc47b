import { useRef, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';

interface ExportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet is gone, so that it does not cover an error toast. */
  onConfirm: () => void;
}

export function ExportSheet({ isVisible, onClose, onConfirm }: ExportSheetProps): ReactElement {
  const isConfirmed = useRef(false);

  function confirmExport(): void {
    isConfirmed.current = true;
    onClose();
  }

  function handleClosed(): void {
    if (isConfirmed.current) onConfirm();
    isConfirmed.current = false;
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={handleClosed}
      title="Export your capsules"
      message="Your browser will download one ZIP file with every unlocked capsule: notes, full-size media and a page that opens without this app. Sealed capsules aren’t included."
      confirmLabel="Download"
      isDestructive={false}
      onConfirm={confirmExport}
    />
  );
}
