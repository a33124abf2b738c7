import { setUp } from './lib/setUp.mjs';

await setUp();
const { register } = await import('tsx/esm/api');
register();
const { startBuiltServer } = await import('../server/testing/builtServer.ts');
const { addSamples } = await import('../server/testing/demo/samples.ts');

const stopped = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});
// A new port each time gives the browser fresh storage, apart from that of a real server.
const server = await startBuiltServer({ PORT: process.env.PORT || '0' });
try {
  const { organizer, moderator } = await addSamples(server);
  console.log(`
The demo is at ${server.url}
Everything in it is a sample, and is erased when you press Ctrl-C.

Open Me, sign in with Google, and choose a member on the stand-in page:
  ${organizer.user.displayName} has partners, a practice plan, a review and a published replay.
  ${moderator.user.displayName} has a venue request and a report to decide.
A private window acts as a second phone. The map has no streets, since the demo contacts no tile server.`);
  await stopped;
} finally {
  await server.stop();
}
