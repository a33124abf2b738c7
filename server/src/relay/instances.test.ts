import { once } from 'node:events';
import net from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LIMITS } from '@pickleball/core/common/limits';
import { postgresBin, startPostgresCluster } from '../../testing/postgresCluster';
import { startTestServer } from '../../testing/testServer';
import {
  matchUpdate,
  connectGuest,
  connectRecorder,
  tapReport,
  invite,
  nextEvent,
  openRoom,
} from './testing/phones';

/** Taps until the recorder's acknowledgement comes back, as a guest would. */
async function bothWaysWork({ guest }) {
  const report = tapReport();
  const saved = [];
  guest.on('update', ({ reply }) => saved.push(...(reply?.savedIds ?? [])));
  await vi.waitFor(
    () => {
      guest.emit('report', report);
      expect(saved).toContain(report.events[0].id);
    },
    { timeout: 60_000, interval: 200 },
  );
}

test.skipIf(!postgresBin())(
  'a room split across two instances works, also after PostgreSQL restarts',
  async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(() => cluster.remove());
    const settings = { DATABASE_URL: cluster.url, DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' };
    const servers = [await startTestServer(settings), await startTestServer(settings)];
    const room = await openRoom(servers[0].url, servers[1].url);
    onTestFinished(room.close);
    await bothWaysWork(room);

    // Too large for NOTIFY, so it travels through the attachments table.
    const long = matchUpdate(LIMITS.eventsPerMatch);
    const arrived = new Promise((resolve) =>
      room.guest.on('update', (update) => !update.reply && resolve(update)),
    );
    room.recorder.emit('update', long);
    expect(await arrived).toEqual(long);

    const watched = await connectRecorder(servers[0].url, undefined, 'display');
    watched.on('report', () => watched.emit('update', long));
    const display = await connectGuest(servers[1].url, await invite(watched, 0), undefined, {
      role: 'display',
    });
    expect(await nextEvent(display, 'update')).toEqual(long);
    for (const socket of [watched, display]) socket.close();

    // As often as the pool has connections, since a leak of one each time would stop it.
    for (let restart = 0; restart < 2; restart++) {
      await cluster.restart();
      await bothWaysWork(room);
    }

    const cutOff = nextEvent(room.guest, 'disconnect');
    await room.recorder.emitWithAck('seats', { action: 'remove', side: 1 });
    expect(await cutOff).toBe('io server disconnect');
    await Promise.all(servers.map((server) => server.close()));
  },
);

test('invitations are limited, and open sockets do not hold up shutdown even when a phone has gone silent', async () => {
  const server = await startTestServer({ REQUESTS_PER_MINUTE: '20' });
  const recorder = await connectRecorder(server.url);
  onTestFinished(() => void recorder.close());
  await invite(recorder);
  await invite(recorder);
  await expect(invite(recorder)).rejects.toThrow('tooManyTries');

  const silent = net.connect({
    host: '127.0.0.1',
    port: Number(new URL(server.url).port),
    allowHalfOpen: true,
  });
  onTestFinished(() => void silent.destroy());
  silent.on('error', () => {});
  silent.write(
    'GET /api/assist/?EIO=4&transport=websocket HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\n' +
      'Upgrade: websocket\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n',
  );
  expect(String(await once(silent, 'data'))).toContain('101 Switching Protocols');

  const dropped = nextEvent(recorder, 'disconnect');
  const closed = server.close().then(() => 'closed');
  // The silent phone would otherwise be waited for until its ping ran out and its goodbye timed out, 45 s in all.
  await expect.poll(() => Promise.race([closed, 'open']), { timeout: 14_000 }).toBe('closed');
  // The reason after which a phone reconnects by itself.
  expect(await dropped).toBe('transport close');
});
