import {
  APP_RETURN_URL,
  APP_STATE_PREFIX,
  providerAnswerSchema,
  type ProviderAnswer,
} from '@pickleball/core/account/browserFlow';
import { openAuthSessionAsync } from 'expo-web-browser';

export const STATE_PREFIX: string = APP_STATE_PREFIX;

/** Shows a provider's page, and resolves to its answer for `state`, or to null if the user leaves it. */
export async function askInBrowser(
  url: Promise<string>,
  state: string,
  _signal: AbortSignal,
): Promise<ProviderAnswer | null> {
  const result = await openAuthSessionAsync(await url, APP_RETURN_URL);
  if (result.type !== 'success') return null;
  const answer = providerAnswerSchema.parse(JSON.parse(decodeURIComponent(result.url.split('#')[1] ?? '')));
  if (answer.state !== state) throw new Error('The answer belongs to another sign-in');
  return answer;
}
