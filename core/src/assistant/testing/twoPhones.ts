import { disputeOf } from '../../analysis/lateMarks';
import { followLog } from '../../analysis/recording';
import { recordOwnMark } from '../../analysis/settle';
import { ralliesOf, unrecordedMatch } from '../../analysis/testing/recordings';
import { joinRoom } from '../../relay/joinRoom';
import { lossyRelay, type Faults } from '../../relay/testing/lossyRelay';
import { stateOf } from '../../scoring/match';
import { assistedRally } from '../board';
import { hostAssistants } from '../hostAssistants';

function fingerOn(device, send) {
  const tap = (spot, kind = 'hit', takesBack?) => {
    const id = device.newId();
    send({ id, kind, ...spot, takesBack });
    return id;
  };
  return {
    cut: device.cut,
    mend: device.mend,
    tap,
    bounce: (spot) => tap(spot, 'bounce'),
    doubleTap: (spot) => tap(spot, 'land', tap(spot)),
    press: (kind, fields = {}) => send({ id: device.newId(), kind, ...fields }),
  };
}

/** A recorder, and an assistant at the far end whose clock is five minutes off, joined by the code that ships. */
export async function twoPhones(match = unrecordedMatch(), faults: Faults = { seed: 1, maxDelayMs: 30 }) {
  const net = lossyRelay(faults);
  const [near, far] = [net.device(), net.device({ clockSkewMs: faults.seed % 2 ? 300_000 : -300_000 })];
  const held = {
    recorded: { match, recording: followLog(undefined, match.log, net.now()) },
    seats: [],
    link: undefined,
  };
  const host = hostAssistants(
    near,
    { key: near.newId(), matchId: match.id, seats: [] },
    {
      read: () => held.recorded,
      write: async ({ match, recording }) => Boolean((held.recorded = { match, recording })),
      seatsChanged: (seats) => (held.seats = seats),
    },
  );
  await net.run(100);
  let joined;
  async function seatAssistant() {
    held.link = undefined;
    await host.invite(1);
    joined = joinRoom(
      far,
      { role: 'assistant', key: far.newId(), code: held.seats[0].code, device: 'ios' },
      undefined,
      { changed: (link) => (held.link = link), heard() {}, ended() {} },
    );
    while (!held.link?.view) await net.run(500);
  }
  await seatAssistant();

  return {
    net,
    held,
    edit: host.edit,
    recorder: fingerOn(near, (mark) => host.edit((recorded, now) => recordOwnMark(recorded, mark, now))),
    assistant: fingerOn(far, (tap) => joined.send(tap)),
    removeAssistant: () => host.remove(1),
    seatAssistant,
    /** Does each step a second after the one before, or waits as many milliseconds as a number says. */
    async play(...steps) {
      for (const [index, step] of steps.entries()) {
        if (typeof step === 'number') continue;
        step();
        await net.run(typeof steps[index + 1] === 'number' ? steps[index + 1] : 1000);
      }
    },
    call: () => stateOf(held.recorded.match).call,
    rallies: () => ralliesOf(held.recorded.match).slice(match.log.length),
    question: () => held.recorded.recording.open.question,
    dispute: () => disputeOf(held.recorded),
    assistantSees: () => assistedRally(held.link.view, held.link.outbox, 1),
  };
}
