import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchCard } from '@/components/match/MatchCard';
import { NoMatches } from '@/components/match/NoMatches';
import { ListStatus } from '@/components/records/ListStatus';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRecordList } from '@/hooks/useRecordList';
import { matches } from '@/slices/matchesSlice';

const LIVE_SHOWN = 8;
const RESULTS_SHOWN = 3;

export function ScoreTab(): ReactElement {
  const { t } = useTranslation();
  const list = useRecordList(matches);
  const live = list.summaries.filter(({ status }) => status === 'live').slice(0, LIVE_SHOWN);
  const results = list.summaries.filter(({ status }) => status !== 'live').slice(0, RESULTS_SHOWN);
  return (
    <Screen tab title={t('common.tab_score')}>
      <Button
        label={t('score.newMatch')}
        icon="add-circle"
        onPress={() => router.push('/match/new')}
        large
        testID="new-match"
      />
      <ListStatus list={list} empty={<NoMatches />} />
      {live.length > 0 && (
        <Section title={t('score.inProgress')} testID="live-matches">
          {live.map((match) => (
            <MatchCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {results.length > 0 && (
        <Section title={t('score.recentResults')} testID="recent-results">
          {results.map((match) => (
            <MatchCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {list.summaries.length > live.length + results.length && (
        <Button variant="text" label={t('me.history')} onPress={() => router.push('/match')} />
      )}
    </Screen>
  );
}
