import { hasErrorCode } from '../../../api/ApiError';
import { describeError, MESSAGE_BY_ERROR_CODE } from '../../../api/errorMessages';
import { canRetryUpload, describeUploadFailure } from '../../uploads/uploadFailures';
import type { CreateStep } from '../steps';
import type { SealState } from './useSealing';

export interface SealFailure {
  title: string;
  message: string;
  /** The step on which the user resolves the failure. Null when trying again can resolve it. */
  reviewStep: CreateStep | null;
}

const FAILURE_TITLE = 'Not sealed yet';

/** Returns null for a state that is not a failure. */
export function describeSealFailure(state: SealState): SealFailure | null {
  switch (state.status) {
    case 'upload_failed': {
      const { attachment } = state;
      return {
        title: FAILURE_TITLE,
        message: describeUploadFailure(attachment),
        reviewStep: canRetryUpload(attachment) ? null : 'write',
      };
    }
    case 'changed':
      return {
        title: FAILURE_TITLE,
        message: MESSAGE_BY_ERROR_CODE.draft_changed,
        reviewStep: 'write',
      };
    case 'unconfirmed':
      return {
        title: 'Lost the connection',
        message:
          'We can’t tell yet whether it was sealed. Nothing is lost, and it’s safe to try again.',
        reviewStep: null,
      };
    case 'failed':
      return {
        title: FAILURE_TITLE,
        message: describeError(state.error),
        reviewStep: hasErrorCode(state.error, 'recipient_invalid') ? 'recipients' : null,
      };
    default:
      return null;
  }
}
