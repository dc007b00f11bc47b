import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useExport } from '../../profile/useExport';

interface ExportButtonProps {
  capsuleId: string;
  variant: 'overlay' | 'muted';
}

export function ExportButton({ capsuleId, variant }: ExportButtonProps): ReactElement {
  const { startExport, isExporting } = useExport();
  return (
    <IconButton
      icon={Share}
      variant={variant}
      accessibilityLabel="Export this capsule"
      isLoading={isExporting}
      onPress={() => startExport(capsuleId)}
    />
  );
}
