import { isUnseenPlanNews, type HeldNews } from '@pickleball/core/notifications/news';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAppDispatch } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { newsText } from '@/lib/newsText';
import { seeNews } from '@/slices/notificationsActions';
import { HELD_NEWS } from '@/slices/notificationsApi';

/** While its screen is in front, takes the news of one plan, or of all, and marks it as seen. */
function useSeenNews(planId?: string): HeldNews[] {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const held = useStoredValue(HELD_NEWS).value;
  const fresh = held.filter(
    (news) => isFocused && isUnseenPlanNews(news) && (!planId || news.subjectId === planId),
  );
  useEffect(() => {
    if (fresh.length > 0) void dispatch(seeNews(fresh));
  }, [dispatch, fresh]);
  return fresh;
}

/** For a screen that shows the plan as the server has it, which says all that its news would. */
export function MarkNewsSeen({ planId }: { planId: string }): null {
  useSeenNews(planId);
  return null;
}

/** What changed, until it is dismissed. An invitation needs no line, since its card awaits an answer. */
export function PlanNews(): ReactElement | null {
  const { t } = useTranslation();
  const [taken, setTaken] = useState<HeldNews[]>([]);
  const arrived = useSeenNews().filter(({ id }) => !taken.some((news) => news.id === id));
  if (arrived.length > 0)
    setTaken([
      ...arrived,
      ...taken.filter((older) => !arrived.some((news) => news.subjectId === older.subjectId)),
    ]);

  const changes = taken.filter(({ kind }) => kind !== 'plan_invited').map(newsText);
  if (changes.length === 0) return null;
  return (
    <Section title={t('plans.news')}>
      {changes.map(({ id, title, body }) => (
        <Notice key={id} text={`${title}\n${body}`} testID="plan-news" />
      ))}
      <Button variant="text" label={t('common.done')} onPress={() => setTaken([])} testID="dismiss-news" />
    </Section>
  );
}
