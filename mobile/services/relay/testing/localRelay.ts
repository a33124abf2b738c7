import type { Relay } from '@pickleball/core/relay/relay';
import { localTransport } from '@pickleball/core/relay/testing/localTransport';
import { surroundings } from '../surroundings';

/** Joins the screens of one component test, with no server. */
export function localRelay(): Relay {
  return { ...surroundings, ...localTransport(surroundings) };
}
