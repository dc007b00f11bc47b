import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { navigateBack } from '../shell/navigation';

/** The header of a capsule that shows no content. Only recipients have options. */
export function CapsuleHeader({ onOptionsPress }: { onOptionsPress?: () => void }): ReactElement {
  return (
    <ScreenHeader
      onBack={navigateBack}
      trailing={
        onOptionsPress && (
          <IconButton icon={Ellipsis} accessibilityLabel="More options" onPress={onOptionsPress} />
        )
      }
    />
  );
}
