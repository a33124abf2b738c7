import type { SessionGame, SessionRound } from '@pickleball/core/sessions/session';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { GameCard } from './GameCard';
import type { Board } from './useBoard';

interface RoundSectionProps {
  board: Board;
  round: SessionRound;
  title: string;
  actions?(game: SessionGame): ReactNode;
  testID: string;
}

export function RoundSection({ board, round, title, actions, testID }: RoundSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={title} testID={testID}>
      {round.courts.map((game) => (
        <GameCard key={game.court} board={board} game={game}>
          {actions?.(game)}
        </GameCard>
      ))}
      {round.resting.length > 0 && (
        <Row wrap>
          <Badge icon="cafe-outline" label={t('sessions.resting')} />
          <AppText userText style={{ flexShrink: 1 }} testID="resting">
            {round.resting.map(board.nameOf).join(', ')}
          </AppText>
        </Row>
      )}
    </Section>
  );
}
