import { GUEST } from '@pickleball/core/replica/device';
import type { Address } from '@/app/routes';
import { AppState } from 'react-native';
import { goTo } from '@/lib/navigation';
import { notifier } from '@/lib/notifier';
import { selectToken } from './accountSlice';
import { selectIsOnline } from './onlineSlice';
import type { Wiring } from '@/store';
import { announceNews } from './notificationsActions';

const POLL_MS = 60_000;

/** Announces a member's news from now on. Call it once, after the first screen is drawn. It asks for no permission. */
export function startNotifier({ dispatch, getState, listen }: Wiring): void {
  let checks = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function checkNow(): Promise<void> {
    clearTimeout(timer);
    if (!selectToken(getState()) || AppState.currentState === 'background') return;
    timer = setTimeout(check, POLL_MS);
    await dispatch(announceNews());
  }

  /** One at a time, or two would announce the same news. One that fails leaves it to the next. */
  function check(): void {
    checks = checks.then(checkNow).catch(() => {});
  }

  check();
  listen({
    predicate: (_action, state, previous) =>
      selectToken(state) !== selectToken(previous) || (selectIsOnline(state) && !selectIsOnline(previous)),
    effect: check,
  });
  // Whoever uses the device next must not read this member's news.
  listen({
    predicate: (_action, state, previous) => previous.owner !== GUEST && state.owner !== previous.owner,
    effect: () => notifier.clear(),
  });
  AppState.addEventListener('change', check);
  void notifier.onOpen((userId, path) => userId === getState().owner && goTo(path as Address));
}
