import { getFirstName } from '@kavua/common/format-contact';

import type { VerifiedClient } from '@/api/generated/schema';

import type { Draft } from '../draft';

/**
 * Returns the client whom the draft is for, or undefined for a new client. Before the visitor chooses,
 * that is the only client whose full name or first name is the typed name.
 */
export function findRecipient(
  clients: VerifiedClient[],
  { clientId, name }: Pick<Draft, 'clientId' | 'name'>,
): VerifiedClient | undefined {
  if (clientId !== undefined) return clients.find((client) => client.id === clientId);
  const typedName = normalizeName(name);
  if (!typedName) return clients[0];
  const firstNameMatches = clients.filter(
    (client) => getFirstName(normalizeName(client.name)) === typedName,
  );
  const fullNameMatch = clients.find((client) => normalizeName(client.name) === typedName);
  return fullNameMatch ?? (firstNameMatches.length === 1 ? firstNameMatches[0] : undefined);
}

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}
