import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The built server, with a member's `account`. With `samples` it also has the demo's data, and their ids. */
export async function startRealServer({ samples = false } = {}) {
  const child = fork(require.resolve('../../server/testing/forkedServer.ts'), samples ? ['samples'] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const [{ url, ...known }] = await once(child, 'message');

  async function send(path, options, body) {
    const [answer] = await once(http.request(url + path, options).end(body), 'response');
    const bytes = await buffer(answer);
    return new Response(bytes.length > 0 ? bytes : null, {
      status: answer.statusCode,
      headers: answer.headers,
    });
  }

  return {
    ...known,
    send,
    async fetch(request) {
      const { pathname, search } = new URL(request.url);
      const options = { method: request.method, headers: Object.fromEntries(request.headers) };
      return send(pathname + search, options, await request.text());
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
