import { isScored, setScore, type GamePlace } from '@pickleball/core/sessions/gameScores';
import { hasMatch } from '@pickleball/core/sessions/liveGames';
import { sittingOut, withoutPartner } from '@pickleball/core/sessions/rosterChanges';
import {
  leaversToReplace,
  substitute,
  substitutes,
  swappables,
} from '@pickleball/core/sessions/roundChanges';
import type { SessionRound } from '@pickleball/core/sessions/session';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { pageContent } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { GameRow } from './GameRow';
import { PlayerPicker } from './PlayerPicker';
import { RoundSection } from './RoundSection';
import { ScoreSheet } from './ScoreSheet';
import { SwapSheet } from './SwapSheet';
import type { Board } from './useBoard';

type Task =
  ({ kind: 'score' } & GamePlace) | { kind: 'swap'; round: number } | { kind: 'replace'; leaver: string };

interface RoundProps {
  board: Board;
  round: SessionRound;
  onTask(task: Task): void;
}

function PlayableGames({ board, round, onTask }: RoundProps): ReactElement[] {
  const isCurrent = round === board.session.rounds.at(-1);
  return round.courts.map((game) => {
    const canReopen = hasMatch(game, board.liveMatches);
    return (
      <GameRow
        key={game.court}
        game={game}
        teamName={board.teamName}
        isCurrent={isCurrent}
        hasMatch={canReopen}
        onScore={() => onTask({ kind: 'score', round: round.number, court: game.court })}
        onLive={
          canReopen || (isCurrent && !isScored(game)) ? () => board.scoreLive(round.number, game) : undefined
        }
      />
    );
  });
}

function NowAndNext({ board, onTask }: Omit<RoundProps, 'round'>): ReactElement {
  const { t } = useTranslation();
  const { session, next, liveMatches, nameOf } = board;
  const current = session.rounds.at(-1)!;
  const unpaired = withoutPartner(session).map(({ id }) => nameOf(id));
  const swapIn = (round: SessionRound): (() => void) | undefined =>
    swappables(session, round, liveMatches).length > 1
      ? () => onTask({ kind: 'swap', round: round.number })
      : undefined;
  return (
    <>
      <RoundSection
        title={t('sessions.currentRound', { number: current.number })}
        isCurrent
        restingNames={sittingOut(session, current).map(nameOf)}
        onSwap={swapIn(current)}
        testID="current-round"
      >
        <PlayableGames board={board} round={current} onTask={onTask} />
      </RoundSection>
      {leaversToReplace(session, liveMatches).map(({ id }) => (
        <Button
          key={id}
          variant="warning"
          icon="swap-horizontal"
          label={t('sessions.replace', { name: nameOf(id) })}
          onPress={() => onTask({ kind: 'replace', leaver: id })}
          testID="replace"
        />
      ))}
      {next.courts.length > 0 ? (
        <RoundSection
          title={t('sessions.upNext', { number: next.number })}
          restingNames={sittingOut(session, next).map(nameOf)}
          onSwap={swapIn(next)}
          testID="upcoming-round"
        >
          {next.courts.map((game) => (
            <GameRow key={game.court} game={game} teamName={board.teamName} />
          ))}
        </RoundSection>
      ) : (
        <Notice text={t('sessions.notEnoughForNext')} testID="board-not-enough" />
      )}
      {unpaired.length > 0 && <Notice text={`${t('sessions.needsPartner')}: ${unpaired.join(', ')}`} />}
    </>
  );
}

/** Looks its game or round up afresh, since another device can change the session while it is open. */
function TaskSheet({
  board,
  task,
  onClose,
}: {
  board: Board;
  task: Task;
  onClose(): void;
}): ReactElement | undefined {
  const { t } = useTranslation();
  const { session, next, change } = board;
  if (task.kind === 'replace')
    return (
      <PlayerPicker
        title={t('sessions.replace', { name: board.nameOf(task.leaver) })}
        choices={substitutes(session).map(({ id }) => ({ id, title: board.nameOf(id) }))}
        onPick={(id) => change((latest) => substitute(latest, task.leaver, id, board.liveMatches))}
        onClose={onClose}
      />
    );
  const round = [...session.rounds, next].find(({ number }) => number === task.round);
  if (task.kind === 'swap') return round && <SwapSheet board={board} round={round} onClose={onClose} />;
  const game = round === next ? undefined : round?.courts.find(({ court }) => court === task.court);
  return (
    game && (
      <ScoreSheet
        board={board}
        game={game}
        onSave={(score) => change((latest) => setScore(latest, task, score))}
        onClose={onClose}
      />
    )
  );
}

function RoundList({ board, onTask }: Omit<RoundProps, 'round'>): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<SessionRound>>(null);
  const current = board.session.rounds.length;
  const [unfoldedIn, setUnfoldedIn] = useState<number>();
  const showsEarlier = unfoldedIn === current;
  // Left where it was, the list could show only "Up next" of a new round.
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [current]);
  const earlier = board.session.rounds.slice(0, -1).reverse();
  return (
    <FlatList
      ref={list}
      data={showsEarlier ? earlier : []}
      keyExtractor={({ number }) => String(number)}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={[pageContent, { gap: SPACE.s, paddingTop: 0 }]}
      ListHeaderComponentStyle={{ gap: SPACE.s }}
      ListHeaderComponent={
        <>
          <NowAndNext board={board} onTask={onTask} />
          {earlier.length > 0 && (
            <Button
              variant="text"
              icon={showsEarlier ? 'chevron-up' : 'chevron-down'}
              label={t('sessions.earlierRounds')}
              onPress={() => setUnfoldedIn(showsEarlier ? undefined : current)}
              testID="earlier-rounds"
            />
          )}
        </>
      }
      renderItem={({ item }) => (
        <RoundSection
          title={t('sessions.round', { number: item.number })}
          restingNames={item.resting.map(board.nameOf)}
          testID={`round-${item.number}`}
        >
          <PlayableGames board={board} round={item} onTask={onTask} />
        </RoundSection>
      )}
    />
  );
}

export function RoundsView({ board }: { board: Board }): ReactElement {
  const [task, setTask] = useState<Task>();
  return (
    <>
      <RoundList board={board} onTask={setTask} />
      {task && <TaskSheet board={board} task={task} onClose={() => setTask(undefined)} />}
    </>
  );
}
