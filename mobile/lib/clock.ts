/** A record's next `updatedAt`, which never goes backwards even if the clock does. */
export function nextUpdateTime(previous: number): number {
  return Math.max(Date.now(), previous + 1);
}
