import {
  providerAnswerSchema,
  RETURN_CHANNEL,
  type ProviderAnswer,
} from '@pickleball/core/account/browserFlow';
import { localFailure } from '@/lib/apiErrors';

export const STATE_PREFIX = 'web.';

/**
 * A second window, so the app's page and its drafts stay as they are. A provider may cut the tie between
 * the two, which makes the window look closed: so the answer comes by channel, and only `signal` ends the wait.
 */
export async function askInBrowser(
  url: Promise<string>,
  state: string,
  signal: AbortSignal,
): Promise<ProviderAnswer | null> {
  const popup = window.open('', '_blank', 'popup,width=480,height=680');
  if (!popup) throw localFailure('popup_blocked');
  const channel = new BroadcastChannel(RETURN_CHANNEL);
  try {
    return await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => resolve(null));
      channel.onmessage = ({ data }: MessageEvent<string>) => {
        const answer = providerAnswerSchema.parse(JSON.parse(data));
        if (answer.state === state) resolve(answer);
      };
      url.then((address) => popup.location.replace(address)).catch(reject);
    });
  } finally {
    channel.close();
    popup.close();
  }
}
