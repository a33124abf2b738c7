import { authorizeQuery, isCancelled, nameInAnswer, RETURN_PATH } from '@pickleball/core/account/browserFlow';
import type { Provider } from '@pickleball/core/account/schema';
import { newId } from '@/lib/ids';
import { serverUrl } from '@/lib/serverAddress';
import { askInBrowser, STATE_PREFIX } from './browserWindow';
import type { IdentityFlow } from './types';

export function browserFlow(provider: Provider, authorizeUrl: string, clientId: string): IdentityFlow {
  return async ({ hashedNonce, signal }) => {
    const state = STATE_PREFIX + newId();
    const redirectUri = serverUrl(RETURN_PATH);
    const url = hashedNonce.then(
      (nonce) => `${authorizeUrl}?${authorizeQuery(provider, { clientId, redirectUri, state, nonce })}`,
    );
    const answer = await askInBrowser(url, state, signal);
    if (!answer || isCancelled(answer)) return null;
    if (!answer.id_token) throw new Error(`${provider} answered ${answer.error}`);
    return { idToken: answer.id_token, code: answer.code, name: nameInAnswer(answer), redirectUri };
  };
}
