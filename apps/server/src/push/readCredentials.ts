import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { type } from 'arktype';

const ServiceAccount = type({
  project_id: 'string > 0',
  client_email: 'string > 0',
  private_key: 'string > 0',
});
export type ServiceAccount = typeof ServiceAccount.infer;

// Parse errors are not chained as causes in this module, because they can quote the private key.

/** Returns the PEM text of an APNs signing key. Throws if the file is not one. */
export function readApnsKey(keyPath: string): string {
  const pem = readCredentialFile('APNs key', keyPath);
  if (getPrivateKeyType(pem) !== 'ec') {
    throw new Error(`APNs key ${keyPath} must be a .p8 file with an EC private key in PEM format`);
  }
  return pem;
}

/** Throws if the file is not a Google service account key. */
export function readServiceAccount(serviceAccountPath: string): ServiceAccount {
  const json = readCredentialFile('FCM service account', serviceAccountPath);
  const account = type('string.json.parse').to(ServiceAccount)(json);
  if (account instanceof type.errors || getPrivateKeyType(account.private_key) !== 'rsa') {
    throw new Error(
      `FCM service account ${serviceAccountPath} must be a JSON file with project_id, client_email and an RSA private_key`,
    );
  }
  return account;
}

function readCredentialFile(description: string, path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`${description} ${path} is not readable: ${code}`, { cause: error });
  }
}

/** Returns undefined if `pem` is not a private key. */
function getPrivateKeyType(pem: string): string | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}
