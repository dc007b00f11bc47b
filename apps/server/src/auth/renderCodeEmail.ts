import { VERIFICATION_CODE_TTL_MINUTES } from '@capsule/contract';

import type { CodePurpose } from '../database/schema.ts';
import type { EmailContent } from '../email/Mailer.ts';
import { PRODUCT_NAME, renderEmail } from '../email/renderEmail.ts';

const IGNORE_NOTICE = 'If you didn’t ask for this code, you can ignore this email.';

const TEXT_BY_PURPOSE: Record<CodePurpose, { heading: string; action: string; footer: string }> = {
  sign_in: { heading: 'Your sign-in code', action: 'sign in', footer: IGNORE_NOTICE },
  email_change: {
    heading: 'Confirm your new email',
    action: 'use this address for your account',
    footer: IGNORE_NOTICE,
  },
  account_deletion: {
    heading: 'Delete your account?',
    action: 'delete your account for good',
    footer: 'If this wasn’t you, open Profile in the app and sign out your other devices.',
  },
};

export function renderCodeEmail(purpose: CodePurpose, code: string): EmailContent {
  const { heading, action, footer } = TEXT_BY_PURPOSE[purpose];
  return renderEmail({
    subject: `${code} is your ${PRODUCT_NAME} code`,
    heading,
    paragraph: `Enter this code in the app to ${action}. It works for ${VERIFICATION_CODE_TTL_MINUTES} minutes.`,
    code,
    footer,
  });
}
