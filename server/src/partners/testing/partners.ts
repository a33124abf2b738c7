import { randomBytes } from 'node:crypto';
import { expectOk, type Client } from '../../../testing/client';

export function newToken(): string {
  return randomBytes(16).toString('base64url');
}

/** Resolves to the token. */
export async function sendInvite(sender: Pick<Client, 'post'>): Promise<string> {
  const token = newToken();
  expectOk(await sender.post('/api/invites', { token }));
  return token;
}

/** Through the real routes. */
export async function makePartners(
  sender: Pick<Client, 'post'>,
  invitee: Pick<Client, 'post'>,
): Promise<void> {
  expectOk(await invitee.post(`/api/invites/${await sendInvite(sender)}/accept`));
}
