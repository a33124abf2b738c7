import { randomUUID } from 'node:crypto';
import { createClient, expectOk, type TestMember } from './client';
import type { IdentityProvider } from './identityProvider';

/** Signs in through the real route. The same `subject` gives the same account on another device. */
export async function signIn(
  serverUrl: string,
  provider: IdentityProvider,
  name = 'Member',
  subject: string = randomUUID(),
): Promise<TestMember> {
  const idToken = await provider.mint('google', { sub: subject, name });
  const { token, user } = expectOk(await createClient(serverUrl).post('/auth/google', { idToken }));
  return { ...createClient(serverUrl, token), id: user.id, user, token, subject };
}
