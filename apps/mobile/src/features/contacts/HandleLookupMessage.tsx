import Info from 'lucide-react-native/icons/info';
import Smile from 'lucide-react-native/icons/smile';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';

import { describeError, MESSAGE_BY_ERROR_CODE } from '../../api/errorMessages';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';
import { HANDLE_FORMAT_MESSAGE } from './handleInput';
import { LookupNotice } from './LookupNotice';
import type { HandleLookup } from './useHandleLookup';

/** Explains why a lookup has no user to show. Renders nothing while idle, searching or found. */
export function HandleLookupMessage({ lookup }: { lookup: HandleLookup }): ReactElement | null {
  switch (lookup.status) {
    case 'invalid':
      return <LookupNotice icon={Info} message={HANDLE_FORMAT_MESSAGE} />;
    case 'offline':
      return <OfflineBanner message="You’re offline. Connect to find someone new." />;
    case 'self':
      return <LookupNotice icon={Smile} message={MESSAGE_BY_ERROR_CODE.self_not_allowed} />;
    case 'notFound':
      return (
        <LookupNotice
          icon={UserRoundSearch}
          message={`No one has the handle @${lookup.handle}. It has to match exactly.`}
        />
      );
    case 'failed':
      return <RetryBanner message={describeError(lookup.error)} onRetry={lookup.retry} />;
    default:
      return null;
  }
}
