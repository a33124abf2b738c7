import { textWidth, wrapText } from '@pickleball/core/common/textLayout';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { DrawnLines, LINE_HEIGHT } from '@/components/share/DrawnLines';
import { ShareSheet } from '@/components/share/ShareSheet';
import { THEMES } from '@/constants/theme';
import { pairingLines, standingsLines, type SharedLine } from './sharedLines';
import type { Board } from './useBoard';

const WIDTH = 720;
const MARGIN = 32;
const ROOM = WIDTH - 2 * MARGIN;
const BANNER = { fontSize: 30, padding: 22 } as const;
const ROW = { fontSize: 24, headSize: 18, padding: 5, cellGap: 24 } as const;
const { light } = THEMES;

interface BoardShareProps {
  board: Board;
  subject: 'standings' | 'pairings';
  onClose(): void;
}

interface Table {
  rows: (SharedLine & { lines: string[]; top: number; height: number })[];
  /** The right edge of each column of cells. */
  edges: number[];
  bottom: number;
}

const cellSize = ({ heading }: SharedLine): number => (heading ? ROW.headSize : ROW.fontSize);

/** Each column is as wide as its widest cell, and a row grows to hold its wrapped text. */
function layOut(content: SharedLine[], top: number): Table {
  const widths: number[] = [];
  for (const row of content)
    row.cells?.forEach((cell, column) => {
      widths[column] = Math.max(widths[column] ?? 0, textWidth(cell) * cellSize(row) + ROW.cellGap);
    });
  const widthFrom = (column: number): number => widths.slice(column).reduce((sum, width) => sum + width, 0);
  const table: Table = {
    rows: [],
    edges: widths.map((_, column) => WIDTH - MARGIN - widthFrom(column + 1)),
    bottom: top,
  };
  for (const row of content) {
    const lines = wrapText(row.text, (ROOM - (row.cells?.length ? widthFrom(0) : 0)) / ROW.fontSize);
    const height = Math.ceil(lines.length * ROW.fontSize * LINE_HEIGHT) + 2 * ROW.padding;
    table.rows.push({ ...row, lines, top: table.bottom, height });
    table.bottom += height;
  }
  return table;
}

export function BoardShare({ board, subject, onClose }: BoardShareProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`sessions.${subject}`);
  const banner = `${title} · ${dayjs(board.session.createdAt).format('ll')}`;
  const content = subject === 'standings' ? standingsLines(board) : pairingLines(board);
  const text = [
    banner,
    ...content.map((line) => `${line.heading ? '\n' : ''}${[line.text, ...(line.cells ?? [])].join(' | ')}`),
  ].join('\n');
  const bannerLines = wrapText(banner, ROOM / BANNER.fontSize);
  const bannerHeight = Math.ceil(bannerLines.length * BANNER.fontSize * LINE_HEIGHT) + 2 * BANNER.padding;
  const { rows, edges, bottom } = layOut(content, bannerHeight);
  const height = bottom + MARGIN;
  return (
    <ShareSheet title={title} fileName={subject} text={text} width={WIDTH} height={height} onClose={onClose}>
      <Rect width={WIDTH} height={height} fill={light.card} />
      <Rect width={WIDTH} height={bannerHeight} fill={light.primary} />
      <DrawnLines
        lines={bannerLines}
        x={MARGIN}
        top={BANNER.padding}
        fontSize={BANNER.fontSize}
        fontWeight="bold"
        fill={light.onPrimary}
      />
      {rows.map((row) => {
        const font = { fontWeight: row.heading ? 'bold' : 'normal', fill: light.text };
        return (
          <G key={row.top}>
            <Rect y={row.top} width={WIDTH} height={row.heading ? row.height : 1} fill={light.field} />
            <DrawnLines
              {...font}
              lines={row.lines}
              x={MARGIN}
              top={row.top + ROW.padding}
              fontSize={ROW.fontSize}
            />
            {row.cells?.map((cell, column) => (
              <DrawnLines
                {...font}
                key={column}
                lines={[cell]}
                x={edges[column]!}
                top={row.top + (row.height - cellSize(row) * LINE_HEIGHT) / 2}
                textAnchor="end"
                fontSize={cellSize(row)}
              />
            ))}
          </G>
        );
      })}
    </ShareSheet>
  );
}
