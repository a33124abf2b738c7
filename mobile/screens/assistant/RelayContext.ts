import { createContext } from 'react';
import { SERVER_URL } from '@/lib/serverAddress';
import type { Relay } from '@/services/assistant/relay';
import { socketRelay } from '@/services/assistant/socketRelay';

/** The app's server, unless a stand-in is provided. */
export const RelayContext = createContext<Relay>(socketRelay(SERVER_URL));
