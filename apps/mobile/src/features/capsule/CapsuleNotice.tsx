import type { ReactElement } from 'react';

import { NoticeScreen } from '../../components/NoticeScreen';
import { navigateToLibrary } from '../shell/navigation';
import { CapsuleHeader } from './CapsuleHeader';

interface CapsuleNoticeProps {
  title: string;
  message: string;
  onOptionsPress?: () => void;
}

/** The screen of a capsule that will never show content. */
export function CapsuleNotice({
  title,
  message,
  onOptionsPress,
}: CapsuleNoticeProps): ReactElement {
  return (
    <NoticeScreen
      header={<CapsuleHeader onOptionsPress={onOptionsPress} />}
      title={title}
      message={message}
      action={{ label: 'Back to Library', variant: 'secondary', onPress: navigateToLibrary }}
    />
  );
}
