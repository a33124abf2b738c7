import { mergeNews, type HeldNews } from '@pickleball/core/notifications/news';
import type { Message } from '@pickleball/core/notifications/notifier';
import { canWord, newsText } from '@/lib/newsText';
import { notifier } from '@/lib/notifier';
import { showNews } from '@/lib/toast';
import type { AppThunk } from '@/store';
import { HELD_NEWS, notificationsApi } from './notificationsApi';
import { plansApi } from './plansApi';

const { unseenNews, markAnnounced, markSeen } = notificationsApi.endpoints;
const UNTRACKED = { track: false };
/** More would cover a phone's screen, so the rest wait for the next check. */
const MOST_IN_A_TOAST = 3;

const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);

function changeHeldNews(change: (held: HeldNews[]) => HeldNews[]): AppThunk<Promise<void>> {
  // On a full device it lasts until the app closes, and the server still has it.
  return (_dispatch, _getState, { values }) => values.update(HELD_NEWS, change).catch(() => {});
}

function flagNews(ids: string[], flag: 'announced' | 'seen'): AppThunk<Promise<void>> {
  return changeHeldNews((held) =>
    held.map((news) => (ids.includes(news.id) ? { ...news, [flag]: true } : news)),
  );
}

/** Resolves to the messages that were shown. A toast replaces the one before, so they share one. */
async function raise(userId: string, messages: Message[]): Promise<Message[]> {
  const sent: Message[] = [];
  // Chrome on Android grants permission and then throws.
  for (const message of messages)
    if (await notifier.send(userId, message).catch(() => false)) sent.push(message);
  const toasted = messages.filter((message) => !sent.includes(message)).slice(0, MOST_IN_A_TOAST);
  if (toasted.length > 0) showNews(toasted.map(({ title, body }) => `${title}\n${body}`).join('\n\n'));
  return [...sent, ...toasted];
}

/** Rejects when the server cannot be reached, and then the news keeps waiting there. */
export function announceNews(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { values }) => {
    const { owner } = getState();
    const request = dispatch(unseenNews.initiate(undefined, { subscribe: false, forceRefetch: true }));
    const fetched = (await request.unwrap()).filter(canWord);
    const known = idsOf(await values.read(HELD_NEWS));
    if (getState().owner !== owner) return;
    if (fetched.some(({ id }) => !known.includes(id))) dispatch(plansApi.util.invalidateTags(['Plans']));
    await dispatch(changeHeldNews((held) => mergeNews(held, fetched)));

    const held = await values.read(HELD_NEWS);
    const waiting = held.filter(({ announced }) => !announced);
    const raised = idsOf(await raise(owner, waiting.map(newsText)));
    await dispatch(flagNews(raised, 'announced'));

    const seen = idsOf(held.filter((news) => news.seen));
    const isAnnounced = (id: string): boolean => raised.includes(id) || !idsOf(waiting).includes(id);
    const unreported = idsOf(fetched.filter(({ announced }) => !announced)).filter(isAnnounced);
    await Promise.all([
      seen.length > 0 && dispatch(markSeen.initiate(seen, UNTRACKED)),
      ...unreported.map((id) => dispatch(markAnnounced.initiate(id, UNTRACKED))),
    ]);
  };
}

/** Shows at once. If the server does not hear, the next check tells it again. */
export function seeNews(news: HeldNews[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(flagNews(idsOf(news), 'seen'));
    await dispatch(markSeen.initiate(idsOf(news), UNTRACKED));
  };
}
