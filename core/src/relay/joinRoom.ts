import { newLink, recorderTime, type Link } from './link';
import type { Cancel, Relay } from './relay';
import { ROLES, type EventOf, type Role } from './roles';
import {
  EVENTS_PER_REPORT,
  HEARTBEAT_MS,
  SILENCE_MS,
  type JoinCredentials,
  type Refusal,
  type Update,
} from './schema';

const CLOCK_SAMPLES = 5;
/** A smaller change in the clocks' difference is jitter, and not worth a redraw or a write. */
const CLOCK_JITTER_MS = 25;

export interface Joined<R extends Role> {
  /** Keeps the event until the recorder has stored it. */
  send(event: EventOf<R>): void;
  /** Gives up the seat, where stopping keeps it. */
  leave(): void;
  stop(): void;
}

export interface JoinListener<R extends Role> {
  changed(link: Link<R>): void;
  heard(isHeard: boolean): void;
  /** The seat was refused or lost, and nothing more will be tried. */
  ended(refusal: Refusal): void;
}

interface ClockSample {
  offset: number;
  /** Ranks the samples: the quickest exchange has the least error. */
  delay: number;
}

/** A second device's end of a link. It resumes `saved`, or takes the seat that the code names. */
export function joinRoom<R extends Role>(
  relay: Relay,
  credentials: JoinCredentials & { role: R },
  saved: Link<R> | undefined,
  listener: JoinListener<R>,
): Joined<R> {
  const role: R = credentials.role;
  const isMute = role === 'display';
  const sender = relay.newId();
  let link = saved;
  let samples: ClockSample[] = [];
  let latest: { sentAt: number; arrivedAt: number; text: string } | undefined;
  let silence: Cancel | undefined;
  let heartbeat = relay.after(HEARTBEAT_MS, beat);

  function beat(): void {
    heartbeat = relay.after(HEARTBEAT_MS, beat);
    report();
  }

  function change(next: Link<R>): void {
    link = next;
    listener.changed(next);
  }

  /** Always from the oldest event on, so that none can arrive ahead of the one before it. */
  function report(): void {
    if (!link || isMute) return;
    const now = relay.now();
    const isWhole = link.outbox.length <= EVENTS_PER_REPORT;
    channel.report({
      stamp: { sender, sentAt: now },
      completeUntil: latest && isWhole ? latest.sentAt + Math.max(0, now - latest.arrivedAt) : undefined,
      events: link.outbox.slice(0, EVENTS_PER_REPORT),
    });
  }

  function clockSampleOf({ sentAt, reply }: Update, now: number): ClockSample[] {
    const back = now - sentAt;
    if (isMute) return [{ offset: -back, delay: back }];
    if (reply?.sender !== sender) return [];
    const outward = reply.heardAt - reply.sentAt;
    return [{ offset: Math.round((outward - back) / 2), delay: outward + back }];
  }

  function noteHeard(): void {
    if (silence) silence();
    else listener.heard(true);
    silence = relay.after(SILENCE_MS, () => {
      silence = undefined;
      listener.heard(false);
    });
  }

  function hear(update: Update): void {
    if (!link) return;
    const now = relay.now();
    // Updates can overtake each other. After a silence any is believed, in case the recorder's clock was set back.
    if (silence && latest && update.sentAt <= latest.sentAt) return;
    samples = [...samples, ...clockSampleOf(update, now)].slice(-CLOCK_SAMPLES);
    const [quickest] = [...samples].sort((first, second) => first.delay - second.delay);
    // Events are timed by the recorder's clock, so there is nothing to tap until that clock has been read.
    if (!quickest) return void (update.reply ?? report());

    const text = JSON.stringify(update.view);
    const view = text === latest?.text ? link.view : ROLES[role].view.safeParse(update.view).data;
    if (view === undefined) return;
    latest = { sentAt: update.sentAt, arrivedAt: now, text };

    const outbox = link.outbox.filter(({ id }) => !update.reply?.savedIds.includes(id));
    const savedCount = link.outbox.length - outbox.length;
    const hasClockMoved = Math.abs(quickest.offset - link.clockOffset) > CLOCK_JITTER_MS;
    if (view !== link.view || savedCount > 0 || hasClockMoved)
      change({ ...link, view, outbox, clockOffset: quickest.offset });
    noteHeard();
    if (update.wantsReport || savedCount === EVENTS_PER_REPORT) report();
  }

  function stop(): void {
    heartbeat();
    silence?.();
    channel.close();
  }

  const channel = relay.join(credentials, {
    seated(seat) {
      if (!link) change(newLink(seat));
      report();
    },
    update: hear,
    refused(refusal) {
      // A link already made outlasts a lost connection. Any other refusal means that its seat is gone.
      if (link && refusal === 'unavailable') return;
      stop();
      listener.ended(link ? 'removed' : refusal);
    },
  });

  return {
    send(event) {
      if (!link) return;
      const sent = { id: relay.newId(), at: recorderTime(link, relay.now()), event };
      link = { ...link, outbox: [...link.outbox, sent] };
      report();
      listener.changed(link);
    },
    leave() {
      channel.leave();
      stop();
    },
    stop,
  };
}
