import type { SyncEngine } from '@pickleball/core/replica/engine';
import type { Schedule } from '@pickleball/core/replica/schedule';

export interface MemberSync {
  owner: string;
  engine: SyncEngine;
  schedule: Schedule;
}

/** The signed-in member's sync, or none for a guest. */
export const activeSync: { current?: MemberSync } = {};

export function stopSync(): void {
  activeSync.current?.engine.stop();
  activeSync.current?.schedule.stop();
  activeSync.current = undefined;
}
