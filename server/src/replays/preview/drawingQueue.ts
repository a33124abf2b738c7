import { createQueue } from '@pickleball/core/common/queue';
import { ApiError } from '../../http/errors';

export const MAX_WAITING_DRAWINGS = 20;

export type DrawingQueue = (key: string, draw: () => Promise<Buffer>) => Promise<Buffer>;

/** Draws one picture at a time, so other requests run between them. Callers with the same key share a drawing. */
export function createDrawingQueue(): DrawingQueue {
  const waiting = new Map<string, Promise<Buffer>>();
  const inTurn = createQueue();
  return async (key, draw) => {
    const shared = waiting.get(key);
    if (shared) return shared;
    if (waiting.size >= MAX_WAITING_DRAWINGS)
      throw new ApiError(
        429,
        'rate_limited',
        `${MAX_WAITING_DRAWINGS} previews are waiting. Try again shortly`,
      );
    const drawing = inTurn(draw).finally(() => waiting.delete(key));
    waiting.set(key, drawing);
    return drawing;
  };
}
