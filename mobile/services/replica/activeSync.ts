import type { SyncEngine } from '@pickleball/core/replica/engine';
import type { Schedule } from '@pickleball/core/replica/schedule';

export interface MemberSync {
  owner: string;
  engine: SyncEngine;
  schedule: Schedule;
}

/** The signed-in member's sync, or none for a guest. */
export interface ActiveSync {
  current?: MemberSync;
}

export function stopSync(activeSync: ActiveSync): void {
  activeSync.current?.engine.stop();
  activeSync.current?.schedule.stop();
  activeSync.current = undefined;
}
