import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MatchCard } from './MatchCard';
import { NoMatches } from './NoMatches';
import { QuickStart } from './QuickStart';
import { ListStatus } from '@/components/replica/ListStatus';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { goTo } from '@/lib/navigation';
import { useRecentMatches } from './useRecentMatches';

export function ScoreTab(): ReactElement {
  const { t } = useTranslation();
  const { list, live, results, hasMore } = useRecentMatches();
  return (
    <Screen tab title={t('common.tab_score')}>
      <QuickStart />
      <Button
        label={t('scoring.newMatch')}
        icon="add-circle"
        onPress={() => goTo('/match/new')}
        large
        testID="new-match"
      />
      <Row wrap>
        <Button
          variant="soft"
          icon="albums"
          label={t('replays.feedTitle')}
          onPress={() => goTo('/feed')}
          style={styles.shortcut}
          testID="open-feed"
        />
        <Button
          variant="soft"
          icon="qr-code"
          label={t('scoring.joinMatch')}
          onPress={() => goTo('/assist')}
          style={styles.shortcut}
          testID="open-assist"
        />
      </Row>
      <ListStatus list={list} empty={<NoMatches />} />
      {live.length > 0 && (
        <Section title={t('scoring.inProgress')} testID="live-matches">
          {live.map((match) => (
            <MatchCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {results.length > 0 && (
        <Section title={t('scoring.recentResults')} testID="recent-results">
          {results.map((match) => (
            <MatchCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {hasMore && <Button variant="text" label={t('account.history')} onPress={() => goTo('/match')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
