import { type } from 'arktype';

import { VERIFICATION_CODE_LENGTH } from './limits.ts';
import { Id } from './primitives.ts';
import { DisplayName, Handle } from './users.ts';

const CODE_PATTERN = new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`);

/** Unlike arktype's `string.email`, it admits international addresses. */
const EMAIL_PATTERN =
  /^[^\s\p{Cc}@<>()[\],;:"\\]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** Pasted addresses often carry invisible format characters, such as a zero-width space. */
function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

export const Email = type('string').pipe(
  normalizeEmail,
  type('string <= 254').narrow(
    (text, context) => EMAIL_PATTERN.test(text) || context.mustBe('an email address'),
  ),
);

export function normalizeVerificationCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

const VerificationCode = type('string').pipe(normalizeVerificationCode, type(CODE_PATTERN));

/** The signed-in user. `handle` and `displayName` are null until sign-up is finished. */
export const Account = type({
  id: 'string',
  email: 'string',
  handle: 'string | null',
  displayName: 'string | null',
});
export type Account = typeof Account.infer;

export const AccountResponse = type({ user: Account });

/** Body of `POST /auth/request-code` and `POST /me/email/request-code`. */
export const CodeRequest = type({ email: Email });

/** Body of `POST /auth/verify-code` and `PUT /me/email`. */
export const CodeSubmission = type({ email: Email, code: VerificationCode });

export const SignInResponse = type({ token: 'string', user: Account });
export type SignInResponse = typeof SignInResponse.infer;

/** Body of `PATCH /me`. A handle can be set once. */
export const ProfileUpdate = type({ 'handle?': Handle, 'displayName?': DisplayName });
export type ProfileUpdate = typeof ProfileUpdate.infer;

/** Body of `POST /me/deletion`, with the code from `POST /me/deletion/request-code`. */
export const AccountDeletion = type({
  code: VerificationCode,
  sharedCapsules: "'keep' | 'erase'",
});
export type AccountDeletion = typeof AccountDeletion.infer;

/** Body of `POST /me/export`. Without `capsuleId`, every unlocked capsule is exported. */
export const ExportRequest = type({
  'capsuleId?': Id,
  /** The IANA zone of the dates in the pages. UTC when it is absent or unknown. */
  'timeZone?': 'string <= 64',
});
export const ExportResponse = type({ url: 'string' });
