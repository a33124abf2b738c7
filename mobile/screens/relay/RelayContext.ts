import type { Relay } from '@pickleball/core/relay/relay';
import { createContext } from 'react';
import { SERVER_URL } from '@/lib/serverAddress';
import { socketRelay } from '@/services/relay/socketRelay';

/** The app's server, unless a stand-in is provided. It brings socket.io, so only lazily loaded screens import it. */
export const RelayContext = createContext<Relay>(socketRelay(SERVER_URL));
