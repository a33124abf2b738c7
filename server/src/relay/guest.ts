import { HEARTBEAT_MS, REPORT_SCHEMAS } from '@pickleball/core/relay/schema';
import type { App } from '../http/types';
import type { Guest } from './identify';
import { displaysIn, guestsIn, holderOf, recorderIn, sendAway, tellSeats } from './rooms';
import { listSeats, vacatePlace } from './seats';
import type { RelayServer, RelaySocket } from './socketServer';

export async function serveGuest(
  app: App,
  io: RelayServer,
  socket: RelaySocket,
  guest: Guest,
): Promise<void> {
  const { role, room, side, code } = guest;
  if (role !== 'display')
    socket.on('report', (payload) => {
      const report = REPORT_SCHEMAS[role].safeParse(payload).data;
      if (report) io.to(recorderIn(room)).emit('report', report, role === 'follower' ? null : { side, code });
    });

  await socket.join(guestsIn(room));
  const enter = role === 'display' ? watch : sit;
  // Its link may have been ended between the handshake and now, when it could not yet be reached.
  if (role !== 'follower' && !(await enter(app, io, socket, guest))) return void socket.disconnect();
  socket.emit('seated', { side, code });
  if (role === 'display') askRecorder(io, room);
}

async function watch({ db }: App, _io: RelayServer, socket: RelaySocket, guest: Guest): Promise<boolean> {
  await socket.join(displaysIn(guest.room));
  return (await listSeats(db, guest.room)).some(({ pass }) => pass === guest.code);
}

async function sit({ db, log }: App, io: RelayServer, socket: RelaySocket, guest: Guest): Promise<boolean> {
  async function leave(): Promise<void> {
    sendAway(io, await vacatePlace(db, guest));
    await tellSeats(io, db, guest.room);
  }
  // The phone closes as it leaves, and socket.io drops such a last event before it reaches a named listener.
  socket.onAny(function hearLeaving(event: string) {
    if (event !== 'leave') return;
    socket.offAny(hearLeaving);
    leave().catch((err: unknown) => log.error({ err }, 'leaving failed'));
  });
  await socket.join(holderOf(guest.code));
  return (await tellSeats(io, db, guest.room)).some(({ code }) => code === guest.code);
}

function askRecorder(io: RelayServer, room: string): void {
  io.to(recorderIn(room)).emit('report', { events: [] }, null);
}

/**
 * A display can send nothing, so each instance sends one heartbeat for all the displays that it has in a room.
 * A recorder that nobody watches then sends nothing, and one in a hidden tab needs no timer.
 */
export function askForDisplays(io: RelayServer): void {
  const prefix = displaysIn('');
  const timers = new Map<string, NodeJS.Timeout>();
  io.sockets.adapter
    .on('create-room', (name: string) => {
      if (name.startsWith(prefix))
        timers.set(name, setInterval(askRecorder, HEARTBEAT_MS, io, name.slice(prefix.length)).unref());
    })
    .on('delete-room', (name: string) => {
      clearInterval(timers.get(name));
      timers.delete(name);
    });
}
