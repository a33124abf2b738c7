import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { GUTTER, PANEL_BORDER, type BoardLayout } from './boardLayout';
import { BoardText } from './BoardText';
import { Numerals } from './Numerals';

interface MarkerProps {
  matchId: string;
  layout: BoardLayout;
}

/**
 * The server number and the side, large enough for the baseline. The side's bright tile lies to the right for R
 * and to the left for L, as a player facing the board sees it. One marker moves between the panels.
 */
export function ServeMarker({ matchId, firstTeam, layout }: MarkerProps & { firstTeam: Team }): ReactElement {
  const theme = useTheme();
  const team = useMatchState(matchId, ({ state }) => state.servingTeam);
  const isRight = useMatchState(matchId, ({ state }) => state.serveSide === 'R');
  const place = (layout.landscape ? besidePanel : insidePanel)(layout, team === firstTeam, isRight);
  const { band, servingFill } = theme.teams[team];
  const fill = layout.landscape && { backgroundColor: servingFill, borderColor: band };
  return (
    <View style={[styles.marker, place, fill]} testID="serve-marker">
      <NumberTile matchId={matchId} layout={layout} />
      <SideTile matchId={matchId} layout={layout} />
    </View>
  );
}

function insidePanel(
  { panel, centre, band, serveTile, scale }: BoardLayout,
  isFirst: boolean,
  isRight: boolean,
): ViewStyle {
  const margin = PANEL_BORDER + 8 * scale;
  return {
    top: (isFirst ? 0 : panel.height + centre) + band,
    left: isRight ? panel.width - serveTile.width - margin : margin,
    height: panel.height - band - PANEL_BORDER,
    justifyContent: 'center',
    gap: 2 * scale,
  };
}

/** A tab that grows out of the serving panel into the column between the panels. */
function besidePanel({ panel, centre, scale }: BoardLayout, isFirst: boolean, isRight: boolean): ViewStyle {
  const gap = GUTTER * scale;
  const tucked = 2 * RADIUS.control * scale;
  const padding = gap - PANEL_BORDER;
  return {
    top: 0,
    left: panel.width + (isFirst ? -tucked : gap),
    width: centre - gap + tucked,
    paddingVertical: padding,
    paddingLeft: isFirst ? tucked + padding : padding,
    paddingRight: isFirst ? padding : tucked + padding,
    justifyContent: 'space-between',
    borderWidth: PANEL_BORDER,
    flexDirection: isRight ? 'row' : 'row-reverse',
    borderRadius: RADIUS.control * scale,
  };
}

/** Singles and rally scoring have no server number, and show the ball. */
function NumberTile({ matchId, layout }: MarkerProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().side.fill;
  const number = useMatchState(matchId, ({ state }) => state.serverNumber);
  return (
    <Tile layout={layout} color={color} caption={t(number ? 'scoring.server' : 'scoring.serveMark')}>
      {number ? (
        <Glyph layout={layout} color={color} text={String(number)} testID="server-number" />
      ) : (
        <Icon name="pickleball" size={layout.serveTile.width * 0.85} color={color} />
      )}
    </Tile>
  );
}

/** R and L in every language, over its own word: from the baseline 右 and 左 look alike, as do Ka and Ki. */
function SideTile({ matchId, layout }: MarkerProps): ReactElement {
  const { t } = useTranslation();
  const { fill, text } = useTheme().side;
  const words = { R: t('scoring.side_R'), L: t('scoring.side_L') };
  const side = useMatchState(matchId, ({ state }) => state.serveSide);
  return (
    <Tile layout={layout} color={text} fill={fill} caption={words[side]}>
      <Glyph layout={layout} color={text} text={side} testID="serve-side" />
    </Tile>
  );
}

interface Ink {
  layout: BoardLayout;
  color: string;
}

function Tile({
  layout: { serveTile, scale },
  color,
  fill,
  caption,
  children,
}: Ink & { fill?: string; caption: string; children: ReactNode }): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        serveTile,
        {
          backgroundColor: fill,
          borderColor: fill ?? color,
          borderWidth: scale,
          borderRadius: 9 * scale,
          paddingTop: 2 * scale,
        },
      ]}
    >
      {children}
      <BoardText size={11 * scale} color={color} style={[styles.caption, { marginTop: -scale }]}>
        {caption}
      </BoardText>
    </View>
  );
}

function Glyph({
  layout: { serveTile, scale },
  ...glyph
}: Ink & { text: string; testID: string }): ReactElement {
  const height = Math.max(
    Math.min(serveTile.height - 17 * scale, 109 * scale),
    serveTile.height - 26 * scale,
  );
  return <Numerals {...glyph} width={serveTile.width - 6 * scale} height={height} reserveDigits={1} />;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center' },
  caption: { flexShrink: 0, textTransform: 'uppercase' },
});
