import { createHash } from 'node:crypto';
import {
  APP_RETURN_URL,
  APP_STATE_PREFIX,
  providerAnswerSchema,
  RETURN_CHANNEL,
  RETURN_PATH,
} from '@pickleball/core/account/browserFlow';
import type { App } from '../../http/types';

const FORM_BYTES = 64_000;
const SCRIPT = `new BroadcastChannel('${RETURN_CHANNEL}').postMessage(decodeURIComponent(document.body.dataset.answer));close()`;
const POLICY = `default-src 'none'; frame-ancestors 'none'; script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`;

/**
 * Passes a provider's answer to the tab or phone that asked, and trusts none of it: the app checks `state`,
 * then signs in through the same route as any other. The page has no words, since it closes at once.
 */
export async function returnRoutes(app: App): Promise<void> {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: FORM_BYTES },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );

  app.post(RETURN_PATH, { schema: { body: providerAnswerSchema } }, async ({ body }, reply) => {
    const answer = encodeURIComponent(JSON.stringify(body));
    if (body.state.startsWith(APP_STATE_PREFIX)) return reply.redirect(`${APP_RETURN_URL}#${answer}`, 303);
    return reply
      .type('text/html; charset=utf-8')
      .header('Content-Security-Policy', POLICY)
      .send(`<!doctype html><body data-answer="${answer}"><script>${SCRIPT}</script>`);
  });
}
