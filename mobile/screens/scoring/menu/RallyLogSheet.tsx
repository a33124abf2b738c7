import { playerName, type Match } from '@pickleball/core/scoring/match';
import { timeline, type Step } from '@pickleball/core/scoring/timeline';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/useTheme';
import { teamNames } from '../matchText';

/** A screenful opens at once, and the rest follow below it. */
const FIRST_ROWS = 20;

/** The rallies that stand, typed scores and time-outs, latest first. */
export function RallyLogSheet({ match, onClose }: { match: Match; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const latestFirst = timeline(match.setup, match.log).reverse();
  const rowsShown = useDeferredValue(Infinity, FIRST_ROWS);
  const steps = latestFirst.slice(0, rowsShown);
  return (
    <Sheet title={t('scoring.log')} onClose={onClose} testID="rally-log">
      {steps.length === 0 && <EmptyState icon="list" title={t('scoring.logEmpty')} />}
      {[...new Set(steps.map((step) => step.gameIndex))].map((game) => (
        <Section key={game} title={t('scoring.game', { number: game + 1 })}>
          {steps
            .filter((step) => step.gameIndex === game)
            .map((step, index) => (
              <LogRow key={index} match={match} step={step} />
            ))}
        </Section>
      ))}
    </Sheet>
  );
}

function LogRow({
  match,
  step: { event, before, after, score },
}: {
  match: Match;
  step: Step;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const team = event.kind === 'rally' ? event.winnerTeam : event.kind === 'timeout' ? event.team : null;
  const happened =
    event.kind === 'timeout'
      ? t('scoring.timeout')
      : event.kind === 'result'
        ? t('scoring.scoreEntered')
        : t(`scoring.outcome_${after.lastOutcome ?? 'correction'}`);
  const serve = `${before.call} · ${playerName(match, before.serverPlayer)} · ${t(`scoring.sideLetter_${before.serveSide}`)}`;
  return (
    <Row testID="log-row">
      <View
        style={[styles.stripe, { backgroundColor: team === null ? theme.muted : theme.teams[team].color }]}
      />
      <View style={grow}>
        <AppText variant="strong" numberOfLines={1}>
          {team === null ? happened : `${happened} · ${teamNames(match, team)}`}
        </AppText>
        {event.kind === 'rally' && (
          <AppText variant="caption" muted numberOfLines={1}>
            {serve}
          </AppText>
        )}
      </View>
      <AppText variant="heading">{`${score.a}–${score.b}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ stripe: { width: 4, alignSelf: 'stretch', borderRadius: 2 } });
