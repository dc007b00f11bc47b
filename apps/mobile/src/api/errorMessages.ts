import {
  MAX_ATTACHMENT_COUNT,
  MAX_CONTACT_COUNT,
  MAX_DRAFT_COUNT,
  MAX_REPLY_COUNT_PER_MEMBER,
  MAX_SHARED_SEAL_COUNT_PER_DAY,
  MAX_UNLOCK_DELAY_YEARS,
} from '@capsule/contract';

import { ApiError, type ApiErrorCode } from './ApiError';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

export const MESSAGE_BY_ERROR_CODE: Record<ApiErrorCode, string> = {
  network: 'Couldn’t connect. Check your connection and try again.',
  unexpected_response: 'The server isn’t answering properly. Try again in a moment.',
  invalid_input: 'Something you entered doesn’t look right. Check it and try again.',
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Send a new one.',
  email_rejected: 'We couldn’t deliver to that address. Check it for typos.',
  unlock_too_soon: 'Choose a time at least 1 hour ahead',
  unlock_too_far: `Choose a date within ${MAX_UNLOCK_DELAY_YEARS} years`,
  recipient_invalid: 'Someone you chose no longer has an account. Check who it’s for.',
  self_not_allowed: 'That’s you. Try someone else’s handle.',
  file_empty: 'That file is empty. Choose another.',
  file_damaged: 'That file is damaged. Choose another.',
  duration_too_long: 'That recording is too long. Trim it and add it again.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  forbidden: 'You can’t do that with this capsule.',
  profile_incomplete: 'Choose a name and handle first.',
  account_suspended: 'This account has been suspended.',
  link_expired: 'That link has expired. Try again.',
  not_found: 'That’s no longer here.',
  wrong_status: 'This capsule has changed since you last looked.',
  draft_changed: 'This draft was changed on another phone. Take a look before you seal it.',
  upload_offset_mismatch: 'The upload was interrupted. Try again.',
  handle_taken: 'That handle is taken. Try another.',
  handle_already_set: 'Your handle can’t be changed.',
  email_taken: 'That email belongs to another account. Use a different one.',
  attachments_mismatch: 'The attachments have changed. Check them and seal again.',
  attachment_limit_reached: `A capsule holds up to ${MAX_ATTACHMENT_COUNT} attachments. Remove one to add another.`,
  attachment_kind_duplicate: 'This capsule already has one of those. Remove it first.',
  draft_limit_reached: `You have ${MAX_DRAFT_COUNT} drafts. Seal or delete one first.`,
  contact_limit_reached: `You have ${MAX_CONTACT_COUNT} contacts. Remove one first.`,
  reply_limit_reached: `You’ve left ${MAX_REPLY_COUNT_PER_MEMBER} replies here. Delete one to add another.`,
  body_too_large: 'That’s too much to send at once. Shorten it and try again.',
  file_too_large: 'That file is too large. Choose a smaller one.',
  rate_limited: 'Too many tries.',
  too_many_attempts: 'Too many wrong codes. Send a new one.',
  seal_limit_reached: `You can send ${MAX_SHARED_SEAL_COUNT_PER_DAY} capsules a day. Your draft is safe.`,
  internal_error: GENERIC_MESSAGE,
  database_timeout: 'The server is busy. Try again in a moment.',
  email_unavailable: 'We couldn’t send the email. Try again in a moment.',
  weather_unavailable: 'Weather unavailable',
  quota_exceeded: 'Your storage is full. Remove attachments from your drafts to make room.',
  storage_full: 'The server is out of space. Nothing is lost; try again later.',
};

function describeRetryDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  if (minuteCount <= 1) return 'Try again in a minute.';
  if (minuteCount <= 90) return `Try again in ${minuteCount} minutes.`;
  return `Try again in ${Math.ceil(minuteCount / 60)} hours.`;
}

/** Returns the sentence that the user sees for a failed action. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return GENERIC_MESSAGE;
  const message = MESSAGE_BY_ERROR_CODE[error.code];
  if (error.retryAfterSeconds === null) return message;
  return `${message} ${describeRetryDelay(error.retryAfterSeconds)}`;
}
