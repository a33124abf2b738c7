/** A burst of taps travels as one upload. */
const AFTER_CHANGE_MS = 2000;
const POLL_MS = 20_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

export interface ScheduleParts {
  run(): Promise<void>;
  /** Calls back once after the delay, and returns the way to cancel that. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** From 0 to 1. */
  random(): number;
  /** Nothing is polled while the app is out of sight. */
  isVisible(): boolean;
}

export interface Schedule {
  /** Runs shortly, unless a run is already due or a retry is being waited for. */
  soon(): void;
  /** Runs without waiting out a back-off. Resolves to whether the run succeeded. */
  now(): Promise<boolean>;
  stop(): void;
}

/** Decides when sync runs: after changes, on a poll, and with growing waits while the server does not answer. */
export function createSchedule({ run, setTimer, random, isVisible }: ScheduleParts): Schedule {
  let timer: { isPoll: boolean; cancel(): void } | undefined;
  let failures = 0;
  let running = 0;
  let wasAskedDuringRun = false;
  let isStopped = false;

  function clearTimer(): void {
    timer?.cancel();
    timer = undefined;
  }

  function wait(delayMs: number, isPoll = false): void {
    clearTimer();
    if (isStopped) return;
    const onTime = (): void => (isPoll && !isVisible() ? wait(POLL_MS, true) : void now());
    timer = { isPoll, cancel: setTimer(onTime, delayMs) };
  }

  async function now(): Promise<boolean> {
    clearTimer();
    running++;
    const succeeded = await run().then(
      () => true,
      () => false,
    );
    running--;
    failures = succeeded ? 0 : failures + 1;
    // Devices that lost the server together must not all come back together.
    const retryMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + random() / 2);
    if (!succeeded) wait(retryMs);
    else if (wasAskedDuringRun) wait(AFTER_CHANGE_MS);
    else wait(POLL_MS, true);
    wasAskedDuringRun = false;
    return succeeded;
  }

  return {
    now,
    soon() {
      if (running > 0) wasAskedDuringRun = true;
      else if (!timer || timer.isPoll) wait(AFTER_CHANGE_MS);
    },
    stop() {
      isStopped = true;
      clearTimer();
    },
  };
}
