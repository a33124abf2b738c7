/** A frame is still being drawn for a moment after its callback. */
const DRAWING_MS = 40;

/** Runs work that can wait until the next frame is on screen. Returns a function that cancels it. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, DRAWING_MS)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
