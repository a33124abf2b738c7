import { wrapText } from '@pickleball/core/common/textLayout';
import { scoreLine } from '@pickleball/core/replays/snapshot';
import { playerName, type Match } from '@pickleball/core/scoring/match';
import { retiredTeam, wonGame } from '@pickleball/core/scoring/result';
import { byTeam, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchState, Team } from '@pickleball/core/scoring/types';
import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { DrawnLines, LINE_HEIGHT } from '@/components/share/DrawnLines';
import { ShareSheet } from '@/components/share/ShareSheet';
import { BALL } from '@/components/ui/Icon';
import { THEMES } from '@/constants/theme';
import { formatText, teamNames } from '../matchText';
import { standingText } from './ResultBoard';

const CARD = { width: 400, margin: 20, header: 76, gap: 8 } as const;
const ROOM = CARD.width - 2 * CARD.margin;
const PADDING = 14;
const TILE = { width: 46, height: 54, gap: 6 } as const;
const SIZE = { name: 18, score: 26, small: 13 } as const;
/** The picture looks the same whichever theme the sender uses. */
const theme = THEMES.dark;
const { fill: page, border: panel, text: faint } = theme.tints.info;

interface ResultProps {
  match: Match;
  state: MatchState;
}

function resultText({ match, state: { games, winner } }: ResultProps): string {
  const retired = retiredTeam({ setup: match.setup, games, winner });
  return [
    `${teamNames(match, 0)} – ${teamNames(match, 1)}`,
    scoreLine(games),
    winner === null ? t('scoring.abandoned') : `${t('scoring.winner')}: ${teamNames(match, winner)}`,
    retired !== null && t('scoring.retires', { names: teamNames(match, retired) }),
    formatText(match.setup),
    dayjs(match.createdAt).format('LL'),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ShareResultSheet({ match, state, onClose }: ResultProps & { onClose(): void }): ReactElement {
  const day = dayjs(match.createdAt);
  const nameRoom = ROOM - 2 * PADDING - state.games.length * (TILE.width + TILE.gap);
  const names = byTeam((team) =>
    playersOf(match.setup.type, team).flatMap((player) =>
      wrapText(playerName(match, player), nameRoom / SIZE.name),
    ),
  );
  const mostLines = Math.max(names[0].length, names[1].length);
  const rowHeight = Math.ceil((mostLines * SIZE.name + SIZE.small) * LINE_HEIGHT) + 2 * PADDING;
  const footerTop = CARD.header + 2 * (rowHeight + CARD.gap) + CARD.gap;
  const footer = [
    ...(state.winner === null ? [t('scoring.abandoned')] : []),
    ...wrapText(formatText(match.setup), ROOM / SIZE.small),
  ];
  const height = Math.ceil(footerTop + footer.length * SIZE.small * LINE_HEIGHT) + CARD.margin;
  const small = { x: CARD.margin, fontSize: SIZE.small, fill: faint };
  return (
    <ShareSheet
      title={t('common.share')}
      fileName={`pickleball-${day.format('YYYY-MM-DD')}`}
      text={resultText({ match, state })}
      width={CARD.width}
      height={height}
      onClose={onClose}
    >
      <Rect width={CARD.width} height={height} fill={page} />
      <DrawnLines
        lines={[t('common.appName')]}
        x={CARD.margin}
        top={16}
        fontSize={SIZE.name}
        fontWeight="bold"
        fill={theme.text}
      />
      <DrawnLines {...small} lines={[day.format('LL')]} top={42} />
      <Path d={BALL} fillRule="evenodd" fill={theme.court.ball} transform="translate(344 20) scale(1.5)" />
      {TEAMS.map((team) => (
        <TeamRow
          key={team}
          match={match}
          state={state}
          team={team}
          names={names[team]}
          top={CARD.header + team * (rowHeight + CARD.gap)}
          height={rowHeight}
        />
      ))}
      <DrawnLines {...small} lines={footer} top={footerTop} />
    </ShareSheet>
  );
}

function TeamRow({
  match: { setup },
  state: { games, winner },
  team,
  names,
  top,
  height,
}: ResultProps & { team: Team; names: string[]; top: number; height: number }): ReactElement {
  const standing = standingText({ setup, games, winner }, team);
  const middle = top + height / 2;
  const tagHeight = standing ? SIZE.small * LINE_HEIGHT : 0;
  const textTop = middle - (tagHeight + names.length * SIZE.name * LINE_HEIGHT) / 2;
  const left = { x: CARD.margin + PADDING + 2, fontWeight: 'bold' };
  return (
    <G>
      <Rect x={CARD.margin} y={top} width={ROOM} height={height} rx={12} fill={panel} />
      <Rect
        x={CARD.margin}
        y={top + 12}
        width={5}
        height={height - 24}
        rx={2}
        fill={theme.teams[team].color}
      />
      {standing && (
        <DrawnLines
          {...left}
          lines={[standing]}
          top={textTop}
          fontSize={SIZE.small}
          fill={team === winner ? theme.court.ball : faint}
        />
      )}
      <DrawnLines {...left} lines={names} top={textTop + tagHeight} fontSize={SIZE.name} fill={theme.text} />
      {games.map((game, index) => {
        const x = CARD.margin + ROOM - TILE.gap - (games.length - index) * (TILE.width + TILE.gap);
        const won = wonGame(setup, game, team);
        return (
          <G key={index}>
            <Rect
              x={x}
              y={middle - TILE.height / 2}
              width={TILE.width}
              height={TILE.height}
              rx={8}
              fill={won ? theme.court.ball : page}
            />
            <DrawnLines
              lines={[String(team === 0 ? game.a : game.b)]}
              x={x + TILE.width / 2}
              top={middle - (SIZE.score * LINE_HEIGHT) / 2}
              fontSize={SIZE.score}
              fontWeight="bold"
              textAnchor="middle"
              fill={won ? page : theme.text}
            />
          </G>
        );
      })}
    </G>
  );
}
