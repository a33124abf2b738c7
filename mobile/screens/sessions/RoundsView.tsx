import { setScore, substitute, substitutes, withoutPartner } from '@pickleball/core/sessions/boardChanges';
import { isScored } from '@pickleball/core/sessions/gameScores';
import type { SessionGame } from '@pickleball/core/sessions/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { PlayerPicker } from './PlayerPicker';
import { RoundSection } from './RoundSection';
import { ScoreSheet } from './ScoreSheet';
import type { Board } from './useBoard';

export function RoundsView({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const { session, next } = board;
  const [scoring, setScoring] = useState<{ round: number; game: SessionGame }>();
  const [leaver, setLeaver] = useState<string>();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [current, ...earlier] = [...session.rounds].reverse();
  const unpaired = withoutPartner(session).map(({ id }) => board.nameOf(id));

  const scoreButtons = (round: number, game: SessionGame): ReactElement => (
    <Row>
      <Button
        variant="outline"
        label={t(isScored(game) ? 'sessions.editScore' : 'sessions.enterScore')}
        onPress={() => setScoring({ round, game })}
        style={grow}
        testID="enter-score"
      />
      {(board.hasMatch(game) || (round === current?.number && !isScored(game))) && (
        <Button
          variant="soft"
          label={t(board.hasMatch(game) ? 'sessions.openMatch' : 'sessions.scoreLive')}
          onPress={() => board.scoreLive(round, game)}
          style={grow}
          testID="score-live"
        />
      )}
    </Row>
  );
  const replaceButtons = (game: SessionGame): ReactElement[] =>
    isScored(game) || board.hasMatch(game)
      ? []
      : session.roster
          .filter(({ id, active }) => !active && [...game.teamA, ...game.teamB].includes(id))
          .map(({ id }) => (
            <Button
              key={id}
              variant="warning"
              icon="swap-horizontal"
              label={t('sessions.replace', { name: board.nameOf(id) })}
              onPress={() => setLeaver(id)}
              testID="replace"
            />
          ));

  return (
    <>
      {current && (
        <RoundSection
          board={board}
          round={current}
          title={t('sessions.currentRound', { number: current.number })}
          testID="current-round"
          actions={(game) => (
            <>
              {replaceButtons(game)}
              {scoreButtons(current.number, game)}
            </>
          )}
        />
      )}
      {unpaired.length > 0 && <Notice text={`${t('sessions.needsPartner')}: ${unpaired.join(', ')}`} />}
      {next.courts.length > 0 ? (
        <RoundSection
          board={board}
          round={next}
          title={t('sessions.upNext', { number: next.number })}
          testID="upcoming-round"
        />
      ) : (
        <Notice text={t('sessions.notEnoughForNext')} testID="board-not-enough" />
      )}
      {earlier.length > 0 && (
        <Button
          variant="text"
          icon={showsEarlier ? 'chevron-up' : 'chevron-down'}
          label={t('sessions.earlierRounds')}
          onPress={() => setShowsEarlier(!showsEarlier)}
          testID="earlier-rounds"
        />
      )}
      {showsEarlier &&
        earlier.map((round) => (
          <RoundSection
            key={round.number}
            board={board}
            round={round}
            title={t('sessions.round', { number: round.number })}
            actions={(game) => scoreButtons(round.number, game)}
            testID={`round-${round.number}`}
          />
        ))}
      {scoring && (
        <ScoreSheet
          board={board}
          game={scoring.game}
          onClose={() => setScoring(undefined)}
          onSave={(score) =>
            board.change((latest) =>
              setScore(latest, { round: scoring.round, court: scoring.game.court }, score),
            )
          }
        />
      )}
      {leaver !== undefined && (
        <PlayerPicker
          board={board}
          title={t('sessions.replace', { name: board.nameOf(leaver) })}
          players={substitutes(session)}
          onPick={(id) => board.change((latest) => substitute(latest, leaver, id))}
          onClose={() => setLeaver(undefined)}
        />
      )}
    </>
  );
}
