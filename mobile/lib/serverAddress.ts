import { mediaPath } from '@pickleball/core/media/schema';
import { SERVER_URL } from './serverOrigin';

export { SERVER_URL };

/** The full address of a path on our server, such as an `avatarUrl`. */
export function serverUrl(path: string): string {
  return SERVER_URL + path;
}

export function mediaUrl(key: string): string {
  return serverUrl(mediaPath(key));
}
