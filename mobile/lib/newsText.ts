import type { News, NewsKind } from '@pickleball/core/notifications/news';
import type { Message } from '@pickleball/core/notifications/notifier';
import { t } from 'i18next';
import type { Address } from '@/app/routes';
import { formatMoment } from './planText';

type Wording = Omit<Message, 'id' | 'path'> & { path: Address };

function aboutPlan(news: News<Extract<NewsKind, `plan_${string}`>>): Wording {
  return {
    title: t(`plans.news_${news.kind}`, { name: news.fromName ?? '' }),
    body: `${news.title} · ${formatMoment(news.startsAt)}`,
    path: `/plan/${news.planId}`,
  };
}

const WORDINGS: { [Kind in NewsKind]: (news: News<Kind>) => Wording } = {
  plan_invited: aboutPlan,
  plan_moved: aboutPlan,
  plan_cancelled: aboutPlan,
  plan_removed: (news) => ({ ...aboutPlan(news), path: '/plans' }),
  venue_approved: ({ name, venueId }) => ({
    title: t('venues.request_approved'),
    body: name,
    path: `/map?venue=${venueId}`,
  }),
  venue_rejected: ({ name }) => ({
    title: t('venues.request_rejected'),
    body: name,
    path: '/venue/requests',
  }),
};

/** A newer server may send kinds that this app cannot word. They wait there for a device that can. */
export function canWord({ kind }: News): boolean {
  return kind in WORDINGS;
}

export function newsText<Kind extends NewsKind>(news: News<Kind>): Message & Wording {
  return { id: news.id, ...WORDINGS[news.kind as Kind](news) };
}
