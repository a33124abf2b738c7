import { newLink, reportOf, withUpdate } from '@pickleball/core/assistant/link';
import {
  MARKS_PER_REPORT,
  type AssistantMark,
  type Device,
  type Link,
  type Refusal,
} from '@pickleball/core/assistant/schema';
import { HEARTBEAT_MS, SILENCE_MS } from './heartbeat';
import type { Relay } from './relay';

export interface Assisting {
  /** Sends a mark, and keeps it until the recorder has stored it. */
  add(mark: AssistantMark): void;
  leave(): void;
  stop(): void;
}

export interface AssistListener {
  changed(link: Link): void;
  recorderHeard(isHeard: boolean): void;
  /** The seat was refused or lost, and nothing more will be tried. */
  ended(refusal: Refusal): void;
}

/** The assistant's end of a link. It resumes `saved`, or takes the seat that the code names. */
export function assist(
  relay: Relay,
  credentials: { key: string; code: string; device: Device },
  saved: Link | undefined,
  listener: AssistListener,
): Assisting {
  let link = saved;
  let silence: ReturnType<typeof setTimeout> | undefined;
  const heartbeat = setInterval(report, HEARTBEAT_MS);

  function change(next: Link): void {
    link = next;
    listener.changed(next);
  }

  function report(): void {
    if (link) channel.report(reportOf(link, Date.now()));
  }

  function stop(): void {
    clearInterval(heartbeat);
    clearTimeout(silence);
    channel.close();
  }

  const channel = relay.join(credentials, {
    seated(side) {
      change(link ?? newLink(credentials.code, side));
      report();
    },
    update(update) {
      if (!link) return;
      const isFirstWord = link.clockSamples.length === 0;
      change(withUpdate(link, update, Date.now()));
      listener.recorderHeard(true);
      clearTimeout(silence);
      silence = setTimeout(() => listener.recorderHeard(false), SILENCE_MS);
      // A recorder that speaks first has just come back, and a full reply means that more marks are waiting.
      const isWaitedFor = update.reply ? update.reply.savedIds.length === MARKS_PER_REPORT : isFirstWord;
      if (isWaitedFor) report();
    },
    refused(refusal) {
      // A link already made outlasts a lost connection. Any other refusal means that its seat is gone.
      if (link && refusal === 'unavailable') return;
      stop();
      listener.ended(link ? 'removed' : refusal);
    },
  });

  return {
    add(mark) {
      if (!link) return;
      change({ ...link, outbox: [...link.outbox, mark] });
      report();
    },
    leave() {
      channel.leave();
      stop();
    },
    stop,
  };
}
