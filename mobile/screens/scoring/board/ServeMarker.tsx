import type { Team } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { GUTTER, PANEL_BORDER, type BoardLayout } from './boardLayout';
import { BoardText } from './BoardText';
import { Box, type BoxStyle } from './Box';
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
  const { serveTile, scale } = layout;
  const tile: BoxStyle = {
    ...serveTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: theme.side.fill,
    borderWidth: scale,
    borderRadius: 9 * scale,
    paddingTop: 2 * scale,
  };
  return (
    <Box style={{ position: 'absolute', pointerEvents: 'none', ...place, ...fill }} testID="serve-marker">
      <Box style={tile}>
        <ServerNumber matchId={matchId} layout={layout} />
      </Box>
      <Box style={{ ...tile, backgroundColor: theme.side.fill }}>
        <ServeSide matchId={matchId} layout={layout} />
      </Box>
    </Box>
  );
}

function insidePanel(
  { panel, centre, band, serveTile, scale }: BoardLayout,
  isFirst: boolean,
  isRight: boolean,
): BoxStyle {
  const margin = PANEL_BORDER + 6 * scale;
  return {
    top: (isFirst ? 0 : panel.height + centre) + band,
    left: isRight ? panel.width - serveTile.width - margin : margin,
    height: panel.height - band - PANEL_BORDER,
    justifyContent: 'center',
    gap: 2 * scale,
  };
}

/** A tab that grows out of the serving panel into the column between the panels. */
function besidePanel({ panel, centre, scale }: BoardLayout, isFirst: boolean, isRight: boolean): BoxStyle {
  const gap = GUTTER * scale;
  const tucked = 2 * RADIUS.control * scale;
  const padding = gap - PANEL_BORDER;
  return {
    top: 0,
    left: panel.width + (isFirst ? -tucked : gap),
    width: centre - gap + tucked,
    paddingBlock: padding,
    paddingLeft: isFirst ? tucked + padding : padding,
    paddingRight: isFirst ? padding : tucked + padding,
    justifyContent: 'space-between',
    borderWidth: PANEL_BORDER,
    flexDirection: isRight ? 'row' : 'row-reverse',
    borderRadius: RADIUS.control * scale,
  };
}

/** Singles and rally scoring have no server number, and show the ball. */
function ServerNumber({ matchId, layout }: MarkerProps): ReactElement {
  const color = useTheme().side.fill;
  const number = useMatchState(matchId, ({ state }) => state.serverNumber);
  const caption = t(number ? 'scoring.server' : 'scoring.serveMark');
  return (
    <Glyph layout={layout} color={color} text={number?.toString()} caption={caption} testID="server-number" />
  );
}

/** R and L in every language, over its own word: from the baseline 右 and 左 look alike, as do Ka and Ki. */
function ServeSide({ matchId, layout }: MarkerProps): ReactElement {
  const color = useTheme().side.text;
  const words = { R: t('scoring.side_R'), L: t('scoring.side_L') };
  const side = useMatchState(matchId, ({ state }) => state.serveSide);
  return <Glyph layout={layout} color={color} text={side} caption={words[side]} testID="serve-side" />;
}

interface GlyphProps {
  layout: BoardLayout;
  color: string;
  text: string | undefined;
  caption: string;
  testID: string;
}

function Glyph({ layout: { serveTile, scale }, color, text, caption, testID }: GlyphProps): ReactElement {
  const width = serveTile.width - 6 * scale;
  // A tile that has height to spare gives it to the margins first.
  const height = Math.max(
    Math.min(serveTile.height - 17 * scale, 109 * scale),
    serveTile.height - 26 * scale,
  );
  return (
    <>
      {text ? (
        <Numerals text={text} width={width} height={height} reserveDigits={1} color={color} testID={testID} />
      ) : (
        <Icon name="pickleball" size={width * 0.9} color={color} />
      )}
      <BoardText size={11 * scale} color={color} style={[styles.caption, { marginTop: -scale }]}>
        {caption}
      </BoardText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0, textTransform: 'uppercase' },
});
