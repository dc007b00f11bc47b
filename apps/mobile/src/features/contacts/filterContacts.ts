import { normalizeHandle, type User } from '@capsule/contract';

function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the contacts whose name or handle contains `text`, ignoring case and accents. */
export function filterContacts(contacts: User[], text: string): User[] {
  const query = foldText(normalizeHandle(text));
  if (query === '') return contacts;
  return contacts.filter(
    ({ displayName, handle }) => handle.includes(query) || foldText(displayName).includes(query),
  );
}
