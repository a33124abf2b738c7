import type { FastifyRequest } from 'fastify';
import { LIMITS } from '@pickleball/core/common/limits';
import { ApiError } from '../http/errors';
import { busy, createPhotoEncoder } from './photo';

/** Counted as they arrive, so that a slow sender holds only what it has sent. */
const BYTES_IN_HAND = 3 * LIMITS.bytesPerPhoto;

async function* chunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  let isCut: boolean;
  try {
    const part = await request.file();
    if (!part) throw new Error('it has no file');
    yield* part.file;
    isCut = part.file.truncated;
  } catch (error) {
    const { message } = error as Error;
    throw new ApiError(400, 'invalid_request', `The upload is not one multipart file: ${message}`);
  }
  if (isCut)
    throw new ApiError(413, 'photo_too_large', `A photo holds at most ${LIMITS.bytesPerPhoto} bytes`);
}

/** Its function reads a request's photo and gives the JPEG to store. All requests share one budget of memory. */
export function createPhotoReceiver(): (request: FastifyRequest) => Promise<Buffer> {
  const encode = createPhotoEncoder();
  let bytesInHand = 0;
  return async (request) => {
    let chunks: Buffer[] | null = [];
    let taken = 0;
    function release(): void {
      bytesInHand -= taken;
      [chunks, taken] = [null, 0];
    }
    try {
      // A refused upload is still read to its end, since a sender that is cut off never sees the answer.
      for await (const chunk of chunksOf(request)) {
        if (bytesInHand + chunk.length > BYTES_IN_HAND) release();
        if (!chunks) continue;
        chunks.push(chunk);
        taken += chunk.length;
        bytesInHand += chunk.length;
      }
      if (!chunks) throw busy();
      return await encode(Buffer.concat(chunks.splice(0)));
    } finally {
      release();
    }
  };
}
