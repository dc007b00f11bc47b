import type { Account } from '@capsule/contract';

import {
  redeemCode,
  sendCode,
  type CodeDependencies,
  type CodeScope,
} from '../auth/codeService.ts';
import { deleteOtherSessions } from '../auth/sessionRepository.ts';
import type { Dependencies } from '../dependencies.ts';
import type { EmailContent } from '../email/Mailer.ts';
import { PRODUCT_NAME, renderEmail } from '../email/renderEmail.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Session } from '../http/environment.ts';
import { findAccountByEmail, updateUser } from '../users/userRepository.ts';

function getCodeScope(session: Session, newEmail: string): CodeScope {
  return { email: newEmail, purpose: 'email_change', userId: session.user.id };
}

function renderChangeNotice(newEmail: string): EmailContent {
  return renderEmail({
    subject: `Your ${PRODUCT_NAME} email has changed`,
    heading: 'Your email has changed',
    paragraph: `You now sign in with ${newEmail}. Your other devices have been signed out.`,
    footer: 'If this wasn’t you, reply to this email straight away.',
  });
}

/** Succeeds for a taken address too: only its owner, who has the code, learns that it is taken. */
export function requestEmailChange(
  dependencies: CodeDependencies,
  session: Session,
  newEmail: string,
  clientAddress: string,
): Promise<void> {
  return sendCode(dependencies, getCodeScope(session, newEmail), clientAddress);
}

export async function changeEmail(
  dependencies: CodeDependencies & Pick<Dependencies, 'domainEvents'>,
  session: Session,
  newEmail: string,
  code: string,
): Promise<Account> {
  const { mailer, logger, domainEvents } = dependencies;
  const { id: userId, email: oldEmail } = session.user;
  if (newEmail === oldEmail) return session.user;

  const scope = getCodeScope(session, newEmail);
  const account = await redeemCode(dependencies, scope, code, async (transaction) => {
    if (await findAccountByEmail(transaction, newEmail)) {
      throw new ApiError('email_taken', 'email belongs to another account');
    }
    await deleteOtherSessions(transaction, userId, session.id);
    return updateUser(transaction, userId, { email: newEmail });
  });
  domainEvents.emit('accessChanged', { userId });

  // A dead old mailbox is a common reason for the change, so a failure must not undo it.
  await mailer.sendEmail(oldEmail, renderChangeNotice(newEmail)).catch((error: unknown) => {
    logger.warn({ err: error, userId }, 'Notifying the previous email address failed');
  });
  return account;
}
