import { TEAMS } from '@pickleball/core/scoring/teams';
import { isScored } from '@pickleball/core/sessions/gameScores';
import type { SessionGame } from '@pickleball/core/sessions/session';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TeamLine } from './TeamLine';
import type { Board } from './useBoard';

interface GameCardProps {
  board: Board;
  game: SessionGame;
  children?: ReactNode;
}

export function GameCard({ board, game, children }: GameCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID={`game-${game.court}`}>
      <AppText variant="label" muted>
        {t('sessions.court', { number: game.court })}
      </AppText>
      {TEAMS.map((team) => (
        <TeamLine key={team} team={team} name={board.teamName(team ? game.teamB : game.teamA)}>
          {isScored(game) && (
            <AppText variant="title" testID="points">
              {team ? game.scoreB : game.scoreA}
            </AppText>
          )}
        </TeamLine>
      ))}
      {children}
    </Card>
  );
}
