import { baseApi } from '@/slices/baseApi';

const { setTimeout: realTimeout } = globalThis;

/** Ends the server cache's timers and lets the store's last frame run, which would both outlive a test. */
export async function releaseStore(store) {
  store.dispatch(baseApi.util.resetApiState());
  await new Promise((resolve) => realTimeout(resolve, 20));
}
