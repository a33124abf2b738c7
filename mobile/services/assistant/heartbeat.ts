/** An assistant reports this often even with nothing to say. That repeats lost marks and keeps the clocks compared. */
export const HEARTBEAT_MS = 2000;
/** A phone that has been silent this long is shown as away. */
export const SILENCE_MS = 3 * HEARTBEAT_MS;
