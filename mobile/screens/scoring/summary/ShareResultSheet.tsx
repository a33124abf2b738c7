import { scoreLine } from '@pickleball/core/replays/snapshot';
import type { Match } from '@pickleball/core/scoring/match';
import { other, TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect, Text } from 'react-native-svg';
import { DRAWING_FONT, ShareSheet } from '@/components/share/ShareSheet';
import { THEMES } from '@/constants/theme';
import { formatText, teamNames } from '../matchText';

const CARD = { width: 400, height: 270, margin: 20, column: 44 } as const;
/** The picture looks the same whichever theme the sender uses. */
const theme = THEMES.dark;

/** SVG text cannot wrap, so long text is set smaller. Sizes are estimated, with wide scripts at a full em. */
function fitted(text: string, room: number, largest: number): { fontSize: number; children: string } {
  const ems = [...text].reduce(
    (sum, letter) => sum + (/[\u1100-\u{10FFFF}MWmw]/u.test(letter) ? 1.05 : 0.68),
    0,
  );
  return { fontSize: Math.min(largest, room / ems), children: text };
}

export function ShareResultSheet({
  match,
  state,
  onClose,
}: {
  match: Match;
  state: MatchState;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { games, winner, ending } = state;
  const day = dayjs(match.createdAt);
  const outcome =
    winner === null ? t('scoring.abandoned') : `${t('scoring.winner')}: ${teamNames(match, winner)}`;
  const retirement =
    ending === 'retired' && winner !== null
      ? t('scoring.retires', { names: teamNames(match, other(winner)) })
      : '';
  const format = formatText(match.setup);
  const text = [
    `${teamNames(match, 0)} – ${teamNames(match, 1)}`,
    scoreLine(games),
    outcome,
    retirement,
    format,
    day.format('LL'),
  ]
    .filter(Boolean)
    .join('\n');
  const room = CARD.width - 2 * CARD.margin;
  const left = { x: CARD.margin, fontFamily: DRAWING_FONT };
  return (
    <ShareSheet
      title={t('common.share')}
      fileName={`pickleball-${day.format('YYYY-MM-DD')}`}
      text={text}
      width={CARD.width}
      height={CARD.height}
      onClose={onClose}
    >
      <Rect width={CARD.width} height={CARD.height} fill={theme.card} />
      <Text
        {...left}
        y={32}
        fill={theme.muted}
        {...fitted(`${t('common.appName')} · ${day.format('LL')}`, room, 13)}
      />
      <Text {...left} y={64} fill={theme.court.ball} fontWeight="bold" {...fitted(outcome, room, 20)} />
      {TEAMS.map((team) => {
        const top = 86 + team * 62;
        const ink = {
          y: top + 35,
          fill: theme.text,
          fontFamily: DRAWING_FONT,
          fontWeight: team === winner ? 'bold' : 'normal',
        };
        return (
          <G key={team}>
            <Rect x={CARD.margin} y={top} width={room} height={54} fill={theme.field} />
            <Rect x={CARD.margin} y={top} width={5} height={54} fill={theme.teams[team].color} />
            <Text
              {...ink}
              x={CARD.margin + 16}
              {...fitted(teamNames(match, team), room - 24 - games.length * CARD.column, 20)}
            />
            {games.map(({ a, b }, index) => (
              <Text
                {...ink}
                key={index}
                x={CARD.margin + room - 4 - (games.length - index - 0.5) * CARD.column}
                fontSize={26}
                textAnchor="middle"
              >
                {String(team === 0 ? a : b)}
              </Text>
            ))}
          </G>
        );
      })}
      <Text {...left} y={228} fill={theme.muted} {...fitted(format, room, 13)} />
      {retirement !== '' && <Text {...left} y={250} fill={theme.muted} {...fitted(retirement, room, 13)} />}
    </ShareSheet>
  );
}
