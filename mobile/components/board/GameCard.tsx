import { isScored } from '@pickleball/core/sessions/gameScores';
import type { SessionGame } from '@pickleball/core/sessions/session';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import type { Board } from './useBoard';

interface GameCardProps {
  board: Board;
  game: SessionGame;
  children?: ReactNode;
}

export function GameCard({ board, game, children }: GameCardProps): ReactElement {
  const { t } = useTranslation();
  const { teams } = useTheme();
  const sides = [
    { ids: game.teamA, points: game.scoreA, color: teams[0].color },
    { ids: game.teamB, points: game.scoreB, color: teams[1].color },
  ];
  return (
    <Card testID={`game-${game.court}`}>
      <AppText variant="label" muted>
        {t('board.court', { number: game.court })}
      </AppText>
      {sides.map(({ ids, points, color }, side) => (
        <Row key={side}>
          <View style={[styles.stripe, { backgroundColor: color }]} />
          <AppText variant="heading" userText style={grow} testID="team">
            {board.teamName(ids)}
          </AppText>
          {isScored(game) && (
            <AppText variant="title" testID="points">
              {points}
            </AppText>
          )}
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ stripe: { width: 4, alignSelf: 'stretch', borderRadius: 2 } });
